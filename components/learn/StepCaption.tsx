import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { Text } from '@/components/ui/Text';
import { clamp } from '@/lib/domain/clamp';
import type { PlaybackPosition } from '@/lib/learn/playback';

interface Props extends PlaybackPosition {
  steps: string[];
  isPreview: boolean;
}

export function StepCaption({
  steps,
  stepIndex,
  progress,
  isPreview,
}: Props): ReactElement {
  const title = `Step ${stepIndex + 1} of ${steps.length}`;
  const getFillPercent = (index: number): number =>
    100 * clamp(stepIndex + progress - index, 0, 1);

  return (
    <View
      accessible
      aria-label={`${title}. ${steps[stepIndex]}`}
      className="min-h-32 gap-2"
    >
      <View className="mb-1 flex-row gap-1.5">
        {steps.map((_, index) => (
          <View
            key={index}
            className="h-1.5 flex-1 overflow-hidden rounded-full bg-border"
          >
            <View
              className="h-full bg-highlight"
              style={{ width: `${getFillPercent(index)}%` }}
            />
          </View>
        ))}
      </View>
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <Text variant="heading">{title}</Text>
        {isPreview && <Badge label="Preview" icon="lock" tone="accent" />}
      </View>
      <Text>{steps[stepIndex]}</Text>
    </View>
  );
}
