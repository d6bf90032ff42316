import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { IconDisc } from '@/components/ui/IconDisc';
import { ListRow } from '@/components/ui/ListRow';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useEntitlement, useTrustedNow } from '@/hooks/useEntitlement';
import { useFlyInventory } from '@/hooks/useFlyInventory';
import { useProfile } from '@/hooks/useSession';
import { formatCount } from '@/lib/domain/formatCount';
import { navigateBack } from '@/lib/navigation';

import { describeSubscription } from './describeSubscription';
import { KitBoxPicture } from './KitBoxPicture';

export function KitLinkedScreen(): ReactElement {
  const { detail } = describeSubscription(
    useProfile(),
    useEntitlement(),
    useTrustedNow()
  );
  const flyCount = useFlyInventory().stockedSlotsByFlyId.size;
  const checkMark = <IconDisc icon="check-bold" tone="success" />;

  return (
    <Screen
      title="Kit code"
      footer={<Button label="Continue" onPress={navigateBack} />}
    >
      <KitBoxPicture />
      <View aria-live="polite" className="gap-1">
        <Text role="heading" variant="title">
          Your kit is linked
        </Text>
        <Text color="muted-foreground">Go find a rising fish.</Text>
      </View>
      <Card className="px-4 py-2">
        <ListRow
          leading={checkMark}
          title="Subscription active"
          subtitle={detail}
        />
        <ListRow
          leading={checkMark}
          title={`${formatCount(flyCount, 'fly', 'flies')} in your Fly Box`}
          subtitle="Each match now names its slot"
        />
      </Card>
    </Screen>
  );
}
