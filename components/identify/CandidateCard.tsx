import type { ReactElement } from 'react';
import { View } from 'react-native';

import { INSECT_THUMBNAILS } from '@/assets/illustrations/insects';
import { Badge } from '@/components/ui/Badge';
import { ChoiceCard } from '@/components/ui/ChoiceCard';
import { Illustration } from '@/components/ui/Illustration';
import { Text } from '@/components/ui/Text';
import { useCatalog } from '@/hooks/useCatalog';
import { CONFIDENCE_THRESHOLD } from '@/lib/classifier/candidates';
import {
  formatSpecimen,
  getStageGuide,
} from '@/lib/domain/catalog/insectLookup';
import {
  getSpecimenKey,
  STAGES_BY_INSECT,
  type Candidate,
  type Stage,
} from '@/lib/domain/specimen';

import { StageRow } from './StageRow';

interface Props {
  candidate: Candidate;
  /** The stage that the angler chose on this card, or null when another card is selected. */
  selectedStage: Stage | null;
  onSelect: (stage: Stage) => void;
}

/** Rounds down, so that a value under the threshold never reads as reaching it. */
function formatConfidence(confidence: number): string {
  const percent = Math.min(99, Math.floor(confidence * 100));
  return percent === 0 ? 'Under 1%' : `${percent}% likely`;
}

export function CandidateCard({
  candidate,
  selectedStage,
  onSelect,
}: Props): ReactElement {
  const catalog = useCatalog();
  const { insectId, confidence } = candidate;
  const specimen = { insectId, stage: selectedStage ?? candidate.stage };
  const name = formatSpecimen(catalog, specimen);
  const { features } = getStageGuide(catalog, specimen);
  const otherStages = STAGES_BY_INSECT[insectId].filter(
    (stage) => stage !== specimen.stage
  );

  const stagePicker = selectedStage !== null && otherStages.length > 0 && (
    <View className="mx-2 gap-1.5 border-t border-border py-2">
      <Text variant="tag" color="muted-foreground">
        Or is it another stage?
      </Text>
      {otherStages.map((stage) => (
        <StageRow
          key={stage}
          specimen={{ insectId, stage }}
          onPress={() => onSelect(stage)}
        />
      ))}
    </View>
  );

  return (
    <ChoiceCard
      label={[name, formatConfidence(confidence), ...features].join(', ')}
      picture={
        <View className="w-[104px] items-center gap-1">
          <Illustration
            source={INSECT_THUMBNAILS[getSpecimenKey(specimen)]}
            className="h-[78px] w-full"
          />
          <View className="max-w-full">
            <Badge
              label={formatConfidence(confidence)}
              tone={
                confidence >= CONFIDENCE_THRESHOLD
                  ? 'success'
                  : 'muted-foreground'
              }
            />
          </View>
        </View>
      }
      isSelected={selectedStage !== null}
      onSelect={() => onSelect(specimen.stage)}
      footer={stagePicker}
    >
      <Text variant="subheading">{name}</Text>
      {features.map((feature) => (
        <View key={feature} className="flex-row gap-1.5">
          <Text variant="detail" color="muted-foreground">
            •
          </Text>
          <Text variant="detail" color="muted-foreground" className="flex-1">
            {feature}
          </Text>
        </View>
      ))}
    </ChoiceCard>
  );
}
