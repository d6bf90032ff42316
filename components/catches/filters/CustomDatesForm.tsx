import { millisecondsInDay } from 'date-fns/constants';
import { useState, type ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { DateTimeField } from '@/components/ui/DateTimeField';
import {
  createCustomRange,
  type DateRange,
} from '@/lib/domain/catches/dateRange';
import { getDayIndex } from '@/lib/domain/journal/journalRows';

const LIMITS = [
  { name: 'firstDayIndex', label: 'From' },
  { name: 'lastDayIndex', label: 'To' },
] as const;

interface Props {
  initialRange: DateRange;
  onSubmit: (range: DateRange) => void;
}

export function CustomDatesForm({
  initialRange,
  onSubmit,
}: Props): ReactElement {
  const [range, setRange] = useState(initialRange);
  return (
    <Card className="gap-3 p-4">
      {LIMITS.map(({ name, label }) => (
        <DateTimeField
          key={name}
          isDateOnly
          label={label}
          instant={range[name] * millisecondsInDay}
          utcOffsetMinutes={0}
          onChange={(instant) =>
            setRange({ ...range, [name]: getDayIndex(instant, 0) })
          }
        />
      ))}
      <Button
        label="Show these dates"
        onPress={() =>
          onSubmit(createCustomRange([range.firstDayIndex, range.lastDayIndex]))
        }
      />
    </Card>
  );
}
