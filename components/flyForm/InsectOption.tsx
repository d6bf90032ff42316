import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { SpecimenThumbnail } from '@/components/guide/SpecimenThumbnail';
import { TouchableCard } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useCatalog } from '@/hooks/useCatalog';
import { formatSpecimen } from '@/lib/domain/catalog/insectLookup';
import type { Specimen } from '@/lib/domain/specimen';

interface Props {
  specimen: Specimen;
  isSelected: boolean;
  onPress: () => void;
}

export function InsectOption({
  specimen,
  isSelected,
  onPress,
}: Props): ReactElement {
  const name = formatSpecimen(useCatalog(), specimen);
  return (
    <TouchableCard
      role="checkbox"
      label={name}
      aria-checked={isSelected}
      onPress={onPress}
      className={clsx(
        'flex-row items-center gap-3 border-2 p-1.5 pr-3',
        isSelected ? 'border-primary' : 'border-transparent'
      )}
    >
      <SpecimenThumbnail specimen={specimen} className="h-[54px] w-[72px]" />
      <View className="flex-1">
        <Text variant="label">{name}</Text>
      </View>
      <Icon
        name={isSelected ? 'checkbox-marked' : 'checkbox-blank-outline'}
        size={24}
        color={isSelected ? 'primary' : 'muted-foreground'}
      />
    </TouchableCard>
  );
}
