import type { ReactElement } from 'react';

import { SceneThumbnail } from '@/components/account/SceneThumbnail';
import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { useRegion } from '@/hooks/useRegion';

const UNKNOWN_REGION_TEXT = {
  title: 'Where are you fishing?',
  subtitle: 'Pick a region to see its likely hatches.',
};
const OUTSIDE_REGIONS_TEXT = {
  title: 'No hatch calendar here',
  subtitle: 'You are outside its five regions. Pick one to browse.',
};

export function NoRegionCard({
  onPress,
}: {
  onPress: () => void;
}): ReactElement {
  const { isOutsideRegions } = useRegion();
  return (
    <Card className="px-3 py-1">
      <ListRow
        {...(isOutsideRegions ? OUTSIDE_REGIONS_TEXT : UNKNOWN_REGION_TEXT)}
        leading={<SceneThumbnail scene="location" />}
        onPress={onPress}
      />
    </Card>
  );
}
