import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { SCENE_ILLUSTRATIONS } from '@/assets/illustrations/scenes';
import { Card } from '@/components/ui/Card';
import { Illustration } from '@/components/ui/Illustration';
import { ListRow } from '@/components/ui/ListRow';

export function InsectKeyCard(): ReactElement {
  return (
    <Card className="px-2">
      <ListRow
        title="Help me identify it"
        subtitle="A few quick questions, with pictures"
        leading={
          <Illustration
            source={SCENE_ILLUSTRATIONS['empty-search']}
            className="h-[54px] w-[72px]"
          />
        }
        onPress={() => router.push('/identify/key')}
      />
    </Card>
  );
}
