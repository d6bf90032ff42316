import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { SpecimenThumbnail } from '@/components/guide/SpecimenThumbnail';
import { Button } from '@/components/ui/Button';
import { SelectField } from '@/components/ui/SelectField';
import { Sheet } from '@/components/ui/Sheet';
import { useCatalog } from '@/hooks/useCatalog';
import { formatSpecimen } from '@/lib/domain/catalog/insectLookup';
import {
  ALL_SPECIMENS,
  getSpecimenKey,
  isSameSpecimen,
  type Specimen,
} from '@/lib/domain/specimen';

import { InsectOption } from './InsectOption';

interface Props {
  value: readonly Specimen[];
  onChange: (specimens: Specimen[]) => void;
}

export function InsectsField({ value, onChange }: Props): ReactElement {
  const catalog = useCatalog();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const closePicker = (): void => setIsPickerOpen(false);
  const names = value.map((specimen) => formatSpecimen(catalog, specimen));

  function isSelected(specimen: Specimen): boolean {
    return value.some((other) => isSameSpecimen(other, specimen));
  }

  function toggleSpecimen(specimen: Specimen): void {
    onChange(
      isSelected(specimen)
        ? value.filter((other) => !isSameSpecimen(other, specimen))
        : [...value, specimen]
    );
  }

  return (
    <>
      <SelectField
        label="Imitates"
        value={value.length > 0 ? names.join(', ') : null}
        placeholder="Choose insects"
        hint="It shows up in matches only for the insects you choose."
        leading={
          value.length > 0 && (
            <SpecimenThumbnail specimen={value[0]} className="h-12 w-16" />
          )
        }
        onPress={() => setIsPickerOpen(true)}
      />
      {isPickerOpen && (
        <Sheet
          title="What does it imitate?"
          footer={<Button label="Done" onPress={closePicker} />}
          onClose={closePicker}
        >
          <View className="gap-2">
            {ALL_SPECIMENS.map((specimen) => (
              <InsectOption
                key={getSpecimenKey(specimen)}
                specimen={specimen}
                isSelected={isSelected(specimen)}
                onPress={() => toggleSpecimen(specimen)}
              />
            ))}
          </View>
        </Sheet>
      )}
    </>
  );
}
