import { useState, type PropsWithChildren, type ReactNode } from 'react';

import { PaywallScreen } from '@/components/subscription/PaywallScreen';
import { useEntitlement } from '@/hooks/useEntitlement';

interface Props extends PropsWithChildren {
  /** True for an identification that has already been counted. */
  isCounted?: boolean;
}

/** Shows the paywall until identifying is allowed. It stays open once the last free identification is counted. */
export function IdentifyGate({
  isCounted = false,
  children,
}: Props): ReactNode {
  const isAllowed = useEntitlement().canUse('identify') || isCounted;
  const [wasAllowed, setWasAllowed] = useState(isAllowed);
  if (isAllowed && !wasAllowed) setWasAllowed(true);

  return wasAllowed ? children : <PaywallScreen feature="identify" />;
}
