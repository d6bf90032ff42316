import { useState, type ReactElement } from 'react';

import { Icon } from '@/components/ui/Icon';
import { SelectField } from '@/components/ui/SelectField';
import type { FlowStationChoice } from '@/lib/domain/feeds/flowStation';
import type { Position } from '@/lib/domain/position';

import { FlowStationSheet } from './FlowStationSheet';

interface Props {
  /** The position around which stations are listed. */
  position: Position | null;
  /** Null selects the station nearest to each catch. */
  value: FlowStationChoice | null;
  onChange: (station: FlowStationChoice | null) => void;
}

export function FlowStationField({
  position,
  value,
  onChange,
}: Props): ReactElement {
  const [isOpen, setIsOpen] = useState(false);

  function selectStation(station: FlowStationChoice | null): void {
    setIsOpen(false);
    onChange(station);
  }

  return (
    <>
      <SelectField
        label="Flow gauge"
        value={value?.name ?? null}
        placeholder="Nearest gauge"
        hint="Fills in flow and water temperature for your catches here. The nearest gauge can be on another river."
        leading={<Icon name="waves" color="primary" />}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <FlowStationSheet
          position={position}
          selectedId={value?.id}
          onSelect={selectStation}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
