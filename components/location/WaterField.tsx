import { useState, type ReactElement } from 'react';

import { Icon } from '@/components/ui/Icon';
import { SelectField } from '@/components/ui/SelectField';
import { useWaterName } from '@/hooks/useWaters';
import type { Position } from '@/lib/domain/position';

import { WaterPickerSheet } from './WaterPickerSheet';

interface Props {
  waterBodyId: string | null;
  position: Position | null;
  onChange: (waterBodyId: string | null) => void;
}

export function WaterField({
  waterBodyId,
  position,
  onChange,
}: Props): ReactElement {
  const waterName = useWaterName(waterBodyId);
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  function selectWater(selectedId: string | null): void {
    setIsPickerOpen(false);
    onChange(selectedId);
  }

  return (
    <>
      <SelectField
        label="Water"
        value={waterName ?? null}
        placeholder="Choose a water"
        leading={
          <Icon
            name="waves"
            color={waterName ? 'primary' : 'muted-foreground'}
          />
        }
        onPress={() => setIsPickerOpen(true)}
      />
      {isPickerOpen && (
        <WaterPickerSheet
          selectedId={waterName ? waterBodyId : null}
          position={position}
          onSelect={selectWater}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
