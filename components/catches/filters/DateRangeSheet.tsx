import { useMemo, useState, type ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { IconDisc } from '@/components/ui/IconDisc';
import { OptionSheet } from '@/components/ui/OptionSheet';
import { useNow } from '@/hooks/useNow';
import { useRecords } from '@/hooks/useRecords';
import { listDateRanges, type DateRange } from '@/lib/domain/catches/dateRange';

import { CustomDatesForm } from './CustomDatesForm';

interface Props {
  range: DateRange | null;
  onSelect: (range: DateRange | null) => void;
  onClose: () => void;
}

export function DateRangeSheet({
  range,
  onSelect,
  onClose,
}: Props): ReactElement {
  const catches = useRecords('catches');
  const now = useNow();
  const ranges = useMemo(() => listDateRanges(catches, now), [catches, now]);
  const [isCustom, setIsCustom] = useState(false);
  const options = [
    { value: null, label: 'All time', picture: <IconDisc icon="infinity" /> },
    ...ranges.map(({ label }) => ({
      value: label,
      label,
      picture: <IconDisc icon="calendar-blank-outline" />,
    })),
  ];

  function selectCustomRange(customRange: DateRange): void {
    onClose();
    onSelect(customRange);
  }

  return (
    <OptionSheet
      title="Which dates?"
      options={isCustom ? [] : options}
      value={range?.label ?? null}
      header={
        isCustom && (
          <CustomDatesForm
            initialRange={range ?? ranges[0]}
            onSubmit={selectCustomRange}
          />
        )
      }
      footer={
        !isCustom && (
          <Button
            label="Pick exact dates"
            variant="secondary"
            onPress={() => setIsCustom(true)}
          />
        )
      }
      onSelect={(selectedLabel) =>
        onSelect(ranges.find(({ label }) => label === selectedLabel) ?? null)
      }
      onClose={onClose}
    />
  );
}
