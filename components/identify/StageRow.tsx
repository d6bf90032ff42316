import type { ReactElement } from 'react';

import { INSECT_THUMBNAILS } from '@/assets/illustrations/insects';
import { Icon } from '@/components/ui/Icon';
import { Illustration } from '@/components/ui/Illustration';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useCatalog } from '@/hooks/useCatalog';
import { getStageGuide } from '@/lib/domain/catalog/insectLookup';
import { getSpecimenKey, type Specimen } from '@/lib/domain/specimen';

interface Props {
  specimen: Specimen;
  onPress: () => void;
}

export function StageRow({ specimen, onPress }: Props): ReactElement {
  const { cue } = getStageGuide(useCatalog(), specimen);
  return (
    <Touchable
      label={cue}
      onPress={onPress}
      className="flex-row items-center gap-3 rounded-button bg-surface-muted py-1 pl-1 pr-3"
    >
      <Illustration
        source={INSECT_THUMBNAILS[getSpecimenKey(specimen)]}
        className="h-[42px] w-14"
      />
      <Text variant="detail" className="flex-1">
        {cue}
      </Text>
      <Icon name="swap-horizontal" size={20} color="primary" />
    </Touchable>
  );
}
