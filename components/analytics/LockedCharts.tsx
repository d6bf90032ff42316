import type { ReactElement } from 'react';

import { FISH_ILLUSTRATIONS } from '@/assets/illustrations/fish';
import { FLY_THUMBNAILS } from '@/assets/illustrations/flies';
import { SCENE_ILLUSTRATIONS } from '@/assets/illustrations/scenes';
import { LockedCard } from '@/components/subscription/LockedCard';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Illustration } from '@/components/ui/Illustration';
import { ListRow } from '@/components/ui/ListRow';

const TOPICS = [
  {
    title: 'Which fly works best?',
    subtitle: 'Fish landed on each pattern',
    picture: FLY_THUMBNAILS['parachute-adams-gray'],
  },
  {
    title: 'When do they feed?',
    subtitle: 'Hour, water temp and moon',
    picture: SCENE_ILLUSTRATIONS['empty-water'],
  },
  {
    title: "What's your biggest?",
    subtitle: 'A record for each species',
    picture: FISH_ILLUSTRATIONS['brown-trout'],
  },
];

/** The link to the paywall, above a summary of the charts that it unlocks. */
export function LockedCharts(): ReactElement {
  return (
    <>
      <LockedCard feature="analytics" />
      <Card className="px-3 py-1">
        {TOPICS.map(({ title, subtitle, picture }) => (
          <ListRow
            key={title}
            title={title}
            subtitle={subtitle}
            leading={
              <Illustration source={picture} className="h-[54px] w-[72px]" />
            }
            trailing={
              <Icon name="lock-outline" size={18} color="muted-foreground" />
            }
          />
        ))}
      </Card>
    </>
  );
}
