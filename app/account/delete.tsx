import { Redirect } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { DeletionConfirmScreen } from '@/components/account/DeletionConfirmScreen';
import { DeletionStatusScreen } from '@/components/account/DeletionStatusScreen';
import { useAccountDeletion } from '@/hooks/useAccountDeletion';
import { useAccount } from '@/hooks/useSession';

export default function DeleteAccountScreen(): ReactElement {
  const account = useAccount();
  const { status, deleteAccount } = useAccountDeletion();
  const [hadNothingToDelete] = useState(!account && status === 'complete');

  if (hadNothingToDelete) return <Redirect href="/account" />;
  return account ? (
    <DeletionConfirmScreen account={account} onConfirm={deleteAccount} />
  ) : (
    <DeletionStatusScreen status={status} onRetry={deleteAccount} />
  );
}
