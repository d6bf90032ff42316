import type { ComponentProps, ReactElement } from 'react';

import { Banner } from '@/components/ui/Banner';
import type { SignInFailure } from '@/lib/auth/signInFailure';

type Cause = SignInFailure | 'offline';

const NOTICES: Record<Cause, ComponentProps<typeof Banner>> = {
  offline: {
    icon: 'cloud-off-outline',
    title: "You're offline",
    message:
      'Signing in needs a signal. Skip for now, and what you log joins your account later.',
  },
  canceled: {
    icon: 'information-outline',
    title: 'Sign-in canceled',
    message: 'Try again, or skip for now and sign in later from Account.',
  },
  refused: {
    icon: 'account-cancel-outline',
    tone: 'danger',
    title: 'Sign-in was refused',
    message:
      'Try another account, or skip for now. What you log stays on this phone.',
  },
  unreachable: {
    icon: 'cloud-alert-outline',
    title: "Can't reach Riseform",
    message:
      'The signal may be too weak. Try again, or skip for now and keep fishing.',
  },
};

export function SignInNotice({ cause }: { cause: Cause }): ReactElement {
  return <Banner tone="warning" {...NOTICES[cause]} />;
}
