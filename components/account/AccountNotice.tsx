import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Banner } from '@/components/ui/Banner';
import { usePendingDeletionStatus } from '@/hooks/useAccountDeletion';
import { useAccount, useIsSessionRevoked } from '@/hooks/useSession';

/** Reports a revoked session or an unsent deletion request. Otherwise renders nothing. */
export function AccountNotice(): ReactElement | null {
  const account = useAccount();
  const isSessionRevoked = useIsSessionRevoked();
  const pendingDeletionStatus = usePendingDeletionStatus();

  if (isSessionRevoked) {
    return (
      <Banner
        icon="account-alert-outline"
        tone="warning"
        title="Your sign-in has expired"
        message="Your records are safe on this phone. Sign in to keep syncing."
        action={{ label: 'Sign in', onPress: () => router.push('/welcome') }}
      />
    );
  }
  if (account || !pendingDeletionStatus) return null;
  return (
    <Banner
      icon="delete-clock-outline"
      tone="warning"
      title="Account deletion isn't finished"
      message={
        pendingDeletionStatus === 'signInRequired'
          ? 'It needs one last sign-in.'
          : 'It finishes when you have a signal.'
      }
      action={{
        label: 'Details',
        onPress: () => router.push('/account/delete'),
      }}
    />
  );
}
