import { router } from 'expo-router';
import type { ComponentProps, ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { StateView } from '@/components/ui/StateView';
import type { Action } from '@/components/ui/TextButton';
import type { DeletionStatus } from '@/hooks/useAccountDeletion';

const STATES: Record<DeletionStatus, ComponentProps<typeof StateView>> = {
  wiping: {
    scene: 'empty-water',
    title: 'Erasing your journal',
    message: 'Removing your records and photos from this phone.',
  },
  wipeFailed: {
    scene: 'error',
    title: "Couldn't erase everything",
    message:
      "Some of your journal is still on this phone, because its storage didn't respond.",
  },
  offline: {
    scene: 'offline',
    title: 'Erased from this phone',
    message:
      "You're offline, so your request is saved. Keep Riseform installed and open it with a signal to delete the rest.",
  },
  sending: {
    scene: 'empty-water',
    title: 'Erased from this phone',
    message:
      "Now deleting your backup. If the signal is weak, we'll keep trying, so keep Riseform installed for now.",
  },
  signInRequired: {
    scene: 'locked',
    title: 'Sign in to finish',
    message:
      'Your journal is erased from this phone. Sign in to the same account one last time to delete the rest.',
  },
  complete: {
    scene: 'synced',
    title: 'Your account is deleted',
    message: 'Tight lines. You can keep using Riseform without an account.',
  },
};

interface Props {
  status: DeletionStatus;
  onRetry: () => void;
}

function getMainAction(status: DeletionStatus, onRetry: () => void): Action {
  switch (status) {
    case 'wipeFailed':
      return { label: 'Try again', onPress: onRetry };
    case 'signInRequired':
      return { label: 'Sign in', onPress: () => router.push('/welcome') };
    default:
      return {
        label: status === 'wiping' ? 'Erasing…' : 'Done',
        onPress: () => router.dismissTo('/'),
      };
  }
}

export function DeletionStatusScreen({ status, onRetry }: Props): ReactElement {
  return (
    <Screen
      title="Delete account"
      footer={
        <Button
          {...getMainAction(status, onRetry)}
          isLoading={status === 'wiping'}
        />
      }
    >
      <StateView {...STATES[status]} />
    </Screen>
  );
}
