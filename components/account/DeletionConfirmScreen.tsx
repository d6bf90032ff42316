import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { openStoreSubscriptions } from '@/components/subscription/openStoreSubscriptions';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useProfile } from '@/hooks/useSession';
import type { Account } from '@/lib/domain/user';

import { DeletionSummary } from './DeletionSummary';
import { ExportRow } from './ExportRow';

interface Props {
  account: Account;
  onConfirm: () => void;
}

export function DeletionConfirmScreen({
  account,
  onConfirm,
}: Props): ReactElement {
  const [isConfirming, setIsConfirming] = useState(false);
  const { kitId, subWillRenew } = useProfile();

  return (
    <Screen title="Delete account">
      <View className="gap-1">
        <Text role="heading" variant="title">
          Before you go
        </Text>
        <Text color="muted-foreground">
          This erases your journal, fly boxes, photos and hatch reports from
          Riseform and all your phones.
        </Text>
      </View>
      <DeletionSummary />
      <Card className="px-3 py-1">
        <ExportRow />
      </Card>
      <Banner
        icon="credit-card-outline"
        tone={subWillRenew ? 'warning' : 'primary'}
        title={
          subWillRenew
            ? 'Your subscription will keep billing'
            : "Deleting doesn't stop store billing"
        }
        message="Cancel a subscription in the App Store or Google Play, wherever you bought it."
        action={
          subWillRenew
            ? { label: 'Manage', onPress: openStoreSubscriptions }
            : undefined
        }
      />
      {kitId !== null && (
        <Banner
          icon="ticket-confirmation-outline"
          tone="warning"
          title="Your kit code won't work again"
          message="The kit's layout and any time left on it go with this account."
        />
      )}
      {/* Not a fixed footer, so that every warning scrolls into view first. */}
      <Button
        label="Delete my account"
        icon="trash-can-outline"
        variant="danger"
        className="mt-auto"
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmDialog
          title="Delete for good?"
          message={`Everything in ${account.email ?? 'this account'} will be erased. This can't be undone.`}
          confirmLabel="Delete everything"
          onConfirm={onConfirm}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </Screen>
  );
}
