import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Card } from '@/components/ui/Card';
import { IconDisc } from '@/components/ui/IconDisc';
import { ListRow } from '@/components/ui/ListRow';

export function InsectKeyCard(): ReactElement {
  return (
    <Card className="px-3 py-1">
      <ListRow
        title="Help me identify it"
        subtitle="A few quick questions, with pictures"
        leading={<IconDisc icon="help" tone="accent" />}
        onPress={() => router.push('/identify/key')}
      />
    </Card>
  );
}
