import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { INSECT_THUMBNAILS } from '@/assets/illustrations/insects';
import { ChoiceCard } from '@/components/ui/ChoiceCard';
import { Illustration } from '@/components/ui/Illustration';
import { SelectField } from '@/components/ui/SelectField';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useCatalog } from '@/hooks/useCatalog';
import {
  formatSpecimen,
  getStageGuide,
} from '@/lib/domain/catalog/insectLookup';
import {
  ALL_SPECIMENS,
  getSpecimenKey,
  isSameSpecimen,
  type Specimen,
} from '@/lib/domain/specimen';

interface Props {
  value: Specimen | null;
  error?: string;
  onChange: (specimen: Specimen) => void;
}

/** Chooses an insect and its stage from pictures. */
export function SpecimenField({ value, error, onChange }: Props): ReactElement {
  const catalog = useCatalog();
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  function selectSpecimen(specimen: Specimen): void {
    setIsPickerOpen(false);
    onChange(specimen);
  }

  return (
    <>
      <SelectField
        label="Insect"
        value={value && formatSpecimen(catalog, value)}
        placeholder="Choose an insect"
        error={error}
        leading={
          value && (
            <Illustration
              source={INSECT_THUMBNAILS[getSpecimenKey(value)]}
              className="h-12 w-16"
            />
          )
        }
        onPress={() => setIsPickerOpen(true)}
      />
      {isPickerOpen && (
        <Sheet title="Which insect?" onClose={() => setIsPickerOpen(false)}>
          <View role="radiogroup" aria-label="Insect" className="gap-2">
            {ALL_SPECIMENS.map((specimen) => (
              <ChoiceCard
                key={getSpecimenKey(specimen)}
                label={formatSpecimen(catalog, specimen)}
                picture={
                  <Illustration
                    source={INSECT_THUMBNAILS[getSpecimenKey(specimen)]}
                    className="h-[60px] w-20"
                  />
                }
                isSelected={value !== null && isSameSpecimen(value, specimen)}
                onSelect={() => selectSpecimen(specimen)}
              >
                <Text variant="label">{formatSpecimen(catalog, specimen)}</Text>
                <Text variant="detail" color="muted-foreground">
                  {getStageGuide(catalog, specimen).features[0]}
                </Text>
              </ChoiceCard>
            ))}
          </View>
        </Sheet>
      )}
    </>
  );
}
