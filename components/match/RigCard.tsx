import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { TutorialRow } from '@/components/learn/TutorialRow';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { useCatalog } from '@/hooks/useCatalog';
import { PRESENTATION_LABELS, type Presentation } from '@/lib/domain/angling';
import { getKnotTutorialId } from '@/lib/domain/catalog/flyLookup';
import { getRig } from '@/lib/domain/matching/rig';
import type { Fly } from '@/lib/domain/records/flyBox';

interface Props {
  fly: Fly;
  presentation: Presentation;
}

/** Leader, tippet and depth for `fly`, with links to its rig and knot tutorials. */
export const RigCard = memo(function RigCard({
  fly,
  presentation,
}: Props): ReactElement {
  const catalog = useCatalog();
  const rig = getRig(catalog, presentation, fly.hookSize);
  const figures = { Leader: rig.leader, Tippet: rig.tippet, Depth: rig.depth };

  return (
    <Card className="gap-3 px-3 pb-1 pt-3">
      <Badge label={PRESENTATION_LABELS[presentation]} tone="primary" />
      <View className="flex-row flex-wrap gap-2">
        {Object.entries(figures).map(([label, value]) => (
          <View
            key={label}
            accessible
            className="grow rounded-xl bg-surface-muted px-3 py-2"
          >
            <Text variant="caption" color="muted-foreground">
              {label}
            </Text>
            <Text variant="subheading">{value}</Text>
          </View>
        ))}
      </View>
      <Text variant="detail">{rig.castingTip}</Text>
      <View className="border-t border-border pt-1">
        <TutorialRow tutorialId={rig.tutorialId} subtitle="Watch the rig" />
        <TutorialRow
          tutorialId={getKnotTutorialId(catalog, fly)}
          subtitle="Watch the knot"
        />
      </View>
    </Card>
  );
});
