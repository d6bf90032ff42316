import { useMutation } from '@tanstack/react-query';

import { createExport } from '@/lib/account/createExport';
import { signOut } from '@/lib/auth/signOut';
import type { DisplayUnits } from '@/lib/domain/user';
import { showSaveError, showToast } from '@/lib/toast';

import { useServices, useStores } from './useAppContext';

/** The units apply at once. The next sync pushes them. */
export function useSetDisplayUnits(): (displayUnits: DisplayUnits) => void {
  const { session, sync } = useStores();
  return (displayUnits) => {
    session
      .saveState({ pendingDisplayUnits: displayUnits })
      .then(sync.getState().syncNow, showSaveError);
  };
}

export function useSignOut(): () => void {
  const { auth } = useServices().firebase;
  const { session } = useStores();
  return () => {
    signOut(auth, session).then(
      () => showToast({ title: 'Signed out' }),
      showSaveError
    );
  };
}

export function useRecordExport(): {
  exportRecords: () => void;
  isExporting: boolean;
} {
  const { clock, sharing } = useServices();
  const { records, session } = useStores();

  async function shareExport(): Promise<void> {
    // Waits for a load in progress, and repeats a failed one.
    await records.getState().openOwner(records.getState().partition.ownerId);
    const { status, partition } = records.getState();
    if (status !== 'ready') throw new Error(`Record store status is ${status}`);

    const { fileName, json } = createExport(
      partition,
      session.getState(),
      clock.getNow()
    );
    await sharing.shareJsonFile(fileName, json);
  }

  const { mutate, isPending } = useMutation({
    mutationFn: shareExport,
    onError: () =>
      showToast({
        tone: 'danger',
        title: "Couldn't export your journal",
        message: 'Check that your phone has free space, then try again.',
      }),
  });

  return { exportRecords: () => mutate(), isExporting: isPending };
}
