import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { TextButton } from '@/components/ui/TextButton';
import {
  useBillingAction,
  useOffer,
  type BillingAction,
} from '@/hooks/useBilling';
import { useIsOnline } from '@/hooks/useConnection';
import { useHasValidSession } from '@/hooks/useSession';
import { navigateBack } from '@/lib/navigation';

import { PAYWALL_NOTICES, type PaywallNotice } from './paywallNotices';

const KIT_CODE_ACTION = {
  label: 'I have a kit code',
  onPress: (): void => router.push('/kit-code'),
};

/** The price, the result of the last attempt, and the ways to unlock. */
export function PaywallActions(): ReactElement {
  const isOnline = useIsOnline();
  const isSignedIn = useHasValidSession();
  const offer = useOffer();
  const billing = useBillingAction();
  const runningAction = billing.isPending ? billing.variables : null;
  const isUnavailable = isOnline && offer.data === null;

  function startAction(action: BillingAction): void {
    if (!isSignedIn) router.push('/welcome');
    else if (runningAction === null) billing.mutate(action);
  }

  function getNotice(): PaywallNotice | null {
    if (!isOnline) return 'offline';
    if (billing.data && billing.data !== 'purchased') return billing.data;
    if (offer.isError) return 'offerFailed';
    return isUnavailable ? 'unavailable' : null;
  }

  function renderMainButton(): ReactElement {
    if (!isOnline || billing.data === 'pending') {
      return <Button label="Keep fishing" onPress={navigateBack} />;
    }
    if (isUnavailable) return <Button {...KIT_CODE_ACTION} variant="accent" />;
    if (offer.isError)
      return <Button label="Try again" onPress={() => void offer.refetch()} />;
    return (
      <Button
        label={isSignedIn ? 'Subscribe' : 'Sign in to subscribe'}
        variant="accent"
        isLoading={offer.isPending || runningAction === 'purchase'}
        onPress={() => startAction('purchase')}
      />
    );
  }

  const notice = getNotice();
  return (
    <View className="gap-2.5">
      {notice && <Banner {...PAYWALL_NOTICES[notice]} />}
      {offer.data && (
        <View className="flex-row flex-wrap items-baseline justify-between gap-x-3 px-1">
          <Text variant="heading">
            {offer.data.price} a {offer.data.period}
          </Text>
          <Text variant="detail" color="muted-foreground">
            Renews until you cancel
          </Text>
        </View>
      )}
      <View>
        {renderMainButton()}
        <View className="flex-row flex-wrap justify-evenly gap-x-4">
          {!isUnavailable && <TextButton {...KIT_CODE_ACTION} />}
          {isOnline && (
            <TextButton
              label={
                runningAction === 'restore' ? 'Restoring…' : 'Restore purchase'
              }
              onPress={() => startAction('restore')}
            />
          )}
        </View>
      </View>
    </View>
  );
}
