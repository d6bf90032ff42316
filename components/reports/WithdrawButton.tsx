import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { useIsOnline } from '@/hooks/useConnection';
import { useUpdateReportQueue } from '@/hooks/useReportQueue';
import { addWithdrawal } from '@/lib/domain/reports/reportQueue';
import { showSaveError, showToast } from '@/lib/toast';

export function WithdrawButton({
  reportId,
}: {
  reportId: string;
}): ReactElement {
  const isOnline = useIsOnline();
  const updateQueue = useUpdateReportQueue();
  const [isConfirming, setIsConfirming] = useState(false);
  const withdrawal = useMutation({
    mutationFn: () => updateQueue((queue) => addWithdrawal(queue, reportId)),
    onMutate: () => setIsConfirming(false),
    onSuccess: () =>
      showToast({
        title: 'Report withdrawn',
        message: isOnline
          ? undefined
          : "It leaves other anglers' maps when you have signal.",
      }),
    onError: showSaveError,
  });

  return (
    <>
      <Button
        label="Withdraw report"
        variant="danger"
        isLoading={withdrawal.isPending}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmDialog
          icon="map-marker-remove-outline"
          title="Withdraw this report?"
          message="Anglers will no longer see it on the map."
          confirmLabel="Withdraw"
          onConfirm={withdrawal.mutate}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
