import type { ComponentProps, ReactElement } from 'react';

import { Banner } from '@/components/ui/Banner';
import type { Action } from '@/components/ui/TextButton';
import type { AutoFillStatus } from '@/hooks/useConditions';

const BANNERS: Record<
  Exclude<AutoFillStatus, 'complete'>,
  ComponentProps<typeof Banner>
> = {
  noPin: {
    icon: 'map-marker-question-outline',
    title: 'Waiting for a pin',
    message: 'The weather and the river fill in once this catch has one.',
  },
  signedOut: {
    icon: 'account-outline',
    title: 'Not signed in',
    message:
      'The weather and the river fill in after you sign in, as they were at the time.',
  },
  offline: {
    icon: 'cloud-off-outline',
    title: 'No signal, no problem',
    message:
      "The weather and the river fill in when you're back online, as they were at the time.",
  },
  incomplete: {
    icon: 'timer-sand',
    title: 'Waiting for readings',
    message: 'Empty fields fill in when the stations answer.',
  },
};

interface Props {
  status: AutoFillStatus;
  onRetry: () => void;
  onSignIn?: () => void;
}

/** Says why some conditions are unavailable, and when they will fill in. */
export function AutoFillBanner({
  status,
  onRetry,
  onSignIn,
}: Props): ReactElement | null {
  if (status === 'complete') return null;
  const actions: Partial<Record<AutoFillStatus, Action>> = {
    incomplete: { label: 'Try again', onPress: onRetry },
    signedOut: onSignIn && { label: 'Sign in', onPress: onSignIn },
  };
  return <Banner {...BANNERS[status]} action={actions[status]} />;
}
