import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';

import { RISE_ILLUSTRATIONS } from '@/assets/illustrations/rises';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { Illustration } from '@/components/ui/Illustration';
import { Text } from '@/components/ui/Text';
import { useEntitlement } from '@/hooks/useEntitlement';
import { PRESENTATION_LABELS, RISE_LABELS } from '@/lib/domain/angling';
import type { FlyInventory } from '@/lib/domain/flyBox/flyInventory';
import { formatAtOffset } from '@/lib/domain/time';
import type { RecordFields } from '@/lib/storage/recordChanges';

import { MatchFlyTile } from './MatchFlyTile';

interface Props {
  match: RecordFields<'matches'>;
  inventory: FlyInventory;
  hasLatestBadge: boolean;
}

export function MatchCard({
  match,
  inventory,
  hasLatestBadge,
}: Props): ReactElement {
  const canSeeSlots = useEntitlement().canUse('slots');

  return (
    <Card className="gap-3 py-3">
      <View className="flex-row items-center gap-3 px-3">
        <Illustration
          source={RISE_ILLUSTRATIONS[match.riseType]}
          contentFit="cover"
          className="h-[60px] w-[76px]"
        />
        <View className="flex-1 gap-0.5">
          <View className="flex-row flex-wrap items-center justify-between gap-x-2">
            <Text role="heading" variant="subheading" className="shrink">
              {RISE_LABELS[match.riseType]}
            </Text>
            {hasLatestBadge && <Badge label="Latest" tone="accent" />}
          </View>
          <Text variant="detail">
            {PRESENTATION_LABELS[match.presentation]}
          </Text>
          <Text variant="caption" color="muted-foreground">
            {formatAtOffset(
              match.createdAt,
              match.utcOffsetMinutes,
              'MMM d, yyyy · h:mm a'
            )}
          </Text>
        </View>
      </View>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerClassName="gap-2.5 px-3"
      >
        {match.flySnapshots.map((snapshot, index) => {
          const flyId = match.flyIds[index];
          const slot = inventory.stockedSlotsByFlyId.get(flyId) ?? null;
          return (
            <MatchFlyTile
              key={index}
              snapshot={snapshot}
              fly={inventory.fliesById.get(flyId)}
              slot={canSeeSlots ? slot : null}
            />
          );
        })}
      </ScrollView>
    </Card>
  );
}
