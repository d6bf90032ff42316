import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { NoWatersView } from '@/components/waters/NoWatersView';
import { WaterList } from '@/components/waters/WaterList';
import { useRecords } from '@/hooks/useRecords';
import type { Position } from '@/lib/domain/position';

import { NewWaterForm } from './NewWaterForm';
import { WaterOption } from './WaterOption';

interface Props {
  selectedId: string | null;
  /** The pin of the record, which orders the list and positions a new water. */
  position: Position | null;
  onSelect: (waterBodyId: string | null) => void;
  onClose: () => void;
}

export function WaterPickerSheet({
  selectedId,
  position,
  onSelect,
  onClose,
}: Props): ReactElement {
  const waters = useRecords('waterBodies');
  const [isCreating, setIsCreating] = useState(false);

  if (isCreating) {
    return (
      <Sheet title="New water" onClose={onClose}>
        <NewWaterForm
          position={position}
          onSaved={onSelect}
          onCancel={() => setIsCreating(false)}
        />
      </Sheet>
    );
  }

  const footer = (
    <View className="flex-row flex-wrap gap-2">
      {selectedId !== null && (
        <Button
          label="No water"
          variant="secondary"
          className="grow"
          onPress={() => onSelect(null)}
        />
      )}
      <Button
        label="New water"
        icon="plus"
        className="grow"
        onPress={() => setIsCreating(true)}
      />
    </View>
  );

  return (
    <Sheet
      title="Which water?"
      isScrollable={waters.length === 0}
      footer={footer}
      onClose={onClose}
    >
      {waters.length === 0 ? (
        <NoWatersView />
      ) : (
        <WaterList
          waters={waters}
          origin={position}
          renderWater={(water) => (
            <WaterOption
              water={water}
              origin={position}
              isSelected={water.id === selectedId}
              onPress={() => onSelect(water.id)}
            />
          )}
        />
      )}
    </Sheet>
  );
}
