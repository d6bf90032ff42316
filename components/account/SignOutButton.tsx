import { useState, type ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { useSignOut } from '@/hooks/useAccountActions';
import { useSyncStatus } from '@/hooks/useSync';
import { formatCount } from '@/lib/domain/formatCount';

function getSignOutMessage(pendingCount: number): string {
  if (pendingCount === 0)
    return 'Your journal comes back when you sign in again.';
  const subject = formatCount(pendingCount, "record hasn't", "records haven't");
  return `${subject} synced yet. Unsynced records stay on this phone, and sync when you sign in to this account here again.`;
}

export function SignOutButton(): ReactElement {
  const [isConfirming, setIsConfirming] = useState(false);
  const { pendingCount } = useSyncStatus();
  const signOut = useSignOut();

  return (
    <>
      <Button
        label="Sign out"
        icon="logout"
        variant="secondary"
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmDialog
          title="Sign out?"
          message={getSignOutMessage(pendingCount)}
          confirmLabel="Yes, sign out"
          icon="logout"
          tone="primary"
          onConfirm={signOut}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
