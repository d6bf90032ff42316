import { useMutation } from '@tanstack/react-query';

import { signIn } from '@/lib/auth/signIn';
import {
  classifySignInFailure,
  type SignInFailure,
} from '@/lib/auth/signInFailure';
import type { ProviderId } from '@/lib/domain/signIn';

import { useServices, useStores } from './useAppContext';

interface SignIn {
  /** The provider of the sign-in in progress. */
  activeProviderId: ProviderId | null;
  failure: SignInFailure | null;
  startSignIn(providerId: ProviderId): void;
  skipSignIn(): void;
}

/** Calls `onDone` after a sign-in or a skip, unless the component has unmounted. */
export function useSignIn(onDone: () => void): SignIn {
  const services = useServices();
  const { session, sync } = useStores();

  const { mutate, isPending, variables, error } = useMutation({
    mutationFn: (providerId: ProviderId) =>
      signIn(services, session, providerId),
    // Renewing a revoked session changes no owner, so nothing else starts a sync.
    onSuccess: () => void sync.getState().syncNow(),
  });

  function skipSignIn(): void {
    // After a failed write, the next launch shows the welcome screen again.
    session.saveState({ hasSkippedSignIn: true }).catch(() => undefined);
    onDone();
  }

  return {
    activeProviderId: isPending ? variables : null,
    failure: error && classifySignInFailure(error),
    startSignIn: (providerId) => mutate(providerId, { onSuccess: onDone }),
    skipSignIn,
  };
}
