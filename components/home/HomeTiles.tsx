import type { ReactElement } from 'react';
import { View } from 'react-native';

import { FISH_ILLUSTRATIONS } from '@/assets/illustrations/fish';
import { FLY_ILLUSTRATIONS } from '@/assets/illustrations/flies';
import { INSECT_THUMBNAILS } from '@/assets/illustrations/insects';
import { SCENE_ILLUSTRATIONS } from '@/assets/illustrations/scenes';
import { useCatalog } from '@/hooks/useCatalog';
import { useFlyInventory } from '@/hooks/useFlyInventory';
import { useRecords } from '@/hooks/useRecords';
import { formatCount } from '@/lib/domain/formatCount';

import { HomeTile } from './HomeTile';

export function HomeTiles(): ReactElement {
  const catalog = useCatalog();
  const flyCount = useFlyInventory().stockedSlotsByFlyId.size;
  const hatchCount = useRecords('hatches').length;
  const catchCount = useRecords('catches').length;

  return (
    <View className="flex-row flex-wrap gap-3">
      <HomeTile
        title="Fly Box"
        subtitle={
          flyCount > 0
            ? formatCount(flyCount, 'fly', 'flies')
            : `Browse ${catalog.flyPatterns.length} patterns`
        }
        picture={FLY_ILLUSTRATIONS['elk-hair-caddis-tan']}
        href="/fly-box"
      />
      <HomeTile
        title="Hatch Log"
        subtitle={
          hatchCount > 0
            ? formatCount(hatchCount, 'hatch', 'hatches')
            : 'Your hatch history'
        }
        picture={INSECT_THUMBNAILS['mayfly-dun']}
        href="/journal?section=hatches"
      />
      <HomeTile
        title="Catch Log"
        subtitle={
          catchCount > 0
            ? formatCount(catchCount, 'catch', 'catches')
            : 'Every fish you land'
        }
        picture={FISH_ILLUSTRATIONS['brown-trout']}
        href="/journal?section=catches"
      />
      <HomeTile
        title="Map"
        subtitle="Flows and reports"
        picture={SCENE_ILLUSTRATIONS['tile-map']}
        contentFit="cover"
        href="/map"
      />
      <HomeTile
        title="Learn"
        subtitle="Knots, rigs, seasons"
        picture={SCENE_ILLUSTRATIONS['tile-learn']}
        contentFit="cover"
        href="/learn"
      />
      <HomeTile
        title="Bug Guide"
        subtitle="Know what trout eat"
        picture={INSECT_THUMBNAILS['stonefly-nymph']}
        href="/insects"
      />
    </View>
  );
}
