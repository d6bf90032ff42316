import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { TouchableCard } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import type { Insect } from '@/lib/domain/catalog/insect';
import type { Stage } from '@/lib/domain/specimen';
import { MAX_TITLE_FONT_SCALE } from '@/lib/theme/tokens';

import { SpecimenThumbnail } from '../SpecimenThumbnail';

interface Props {
  insect: Insect;
  value: Stage;
  onChange: (stage: Stage) => void;
}

export function StageTabs({ insect, value, onChange }: Props): ReactElement {
  return (
    <View role="tablist" aria-label="Stage" className="flex-row gap-2">
      {insect.stageGuides.map(({ stage, label }) => {
        const isSelected = stage === value;
        return (
          <TouchableCard
            key={stage}
            role="tab"
            label={label}
            aria-selected={isSelected}
            onPress={() => onChange(stage)}
            className={clsx(
              'flex-1 border-2 pb-1',
              isSelected ? 'border-primary' : 'border-transparent'
            )}
          >
            <SpecimenThumbnail
              specimen={{ insectId: insect.id, stage }}
              className="m-1 h-11"
            />
            <Text
              variant="caption"
              maxFontSizeMultiplier={MAX_TITLE_FONT_SCALE}
              color={isSelected ? 'primary' : 'muted-foreground'}
              className="text-center"
            >
              {label}
            </Text>
          </TouchableCard>
        );
      })}
    </View>
  );
}
