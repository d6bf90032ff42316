import type { ReactElement } from 'react';
import { View } from 'react-native';

import { FlyPicture } from '@/components/flies/FlyPicture';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { useCatchCountsByFly } from '@/hooks/useCatchCounts';
import { formatFishCount } from '@/lib/domain/catches/formatCatch';
import { formatFlyTraits } from '@/lib/domain/flyBox/formatFly';
import type { Fly } from '@/lib/domain/records/flyBox';

export function FlyHero({ fly }: { fly: Fly }): ReactElement {
  const catchCount = useCatchCountsByFly().get(fly.id);
  return (
    <Card className="p-2">
      <FlyPicture fly={fly} isFullSize className="h-52" />
      <View className="gap-2 p-2 pt-3">
        <Text role="heading" variant="title">
          {fly.name}
        </Text>
        <View className="flex-row flex-wrap gap-1.5">
          <Badge
            label={`${formatFlyTraits(fly)} · #${fly.hookSize}`}
            tone="primary"
          />
          {catchCount === undefined ? (
            <Badge label="No catches yet" icon="fish" />
          ) : (
            <Badge
              label={`${formatFishCount(catchCount)} caught`}
              icon="fish"
              tone="success"
            />
          )}
        </View>
        {fly.patternDescription !== '' && (
          <Text color="muted-foreground">{fly.patternDescription}</Text>
        )}
      </View>
    </Card>
  );
}
