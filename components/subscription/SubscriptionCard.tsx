import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { SCENE_ILLUSTRATIONS } from '@/assets/illustrations/scenes';
import { Badge } from '@/components/ui/Badge';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Illustration } from '@/components/ui/Illustration';
import { Text } from '@/components/ui/Text';
import { useEntitlement, useTrustedNow } from '@/hooks/useEntitlement';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { useProfile } from '@/hooks/useSession';

import { describeSubscription } from './describeSubscription';
import { openStoreSubscriptions } from './openStoreSubscriptions';

/** The status, source and expiry of the subscription, with the actions that change them. */
export function SubscriptionCard(): ReactElement {
  const isLargeText = useIsLargeText();
  const profile = useProfile();
  const entitlement = useEntitlement();
  const { title, statusLabel, detail, warning } = describeSubscription(
    profile,
    entitlement,
    useTrustedNow()
  );
  const { isSubscriber } = entitlement;
  const isBilledByStore = profile.subSource === 'store' || profile.subWillRenew;

  return (
    <Card className="gap-3 p-3">
      <View className="flex-row items-center gap-3">
        {!isLargeText && (
          <Illustration
            source={
              SCENE_ILLUSTRATIONS[
                profile.subSource === 'kit' ? 'kit' : 'paywall'
              ]
            }
            contentFit="cover"
            className="h-[84px] w-28"
          />
        )}
        <View className="flex-1 gap-1">
          <Text role="heading" variant="heading">
            {title}
          </Text>
          <Text variant="detail" color="muted-foreground">
            {detail}
          </Text>
          {statusLabel && (
            <Badge
              label={statusLabel}
              tone={isSubscriber ? 'success' : 'warning'}
            />
          )}
        </View>
      </View>
      {warning && (
        <Banner icon="clock-alert-outline" tone="warning" {...warning} />
      )}
      <View className="gap-2">
        {!isSubscriber && (
          <Button
            label="Unlock everything"
            variant="accent"
            onPress={() => router.push('/paywall')}
          />
        )}
        {isSubscriber && isBilledByStore && (
          <Button
            label="Manage subscription"
            onPress={openStoreSubscriptions}
          />
        )}
        <Button
          label="Enter a kit code"
          variant="secondary"
          onPress={() => router.push('/kit-code')}
        />
      </View>
    </Card>
  );
}
