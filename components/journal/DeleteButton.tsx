import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { getSaveErrorMessage } from '@/lib/storage/saveErrorMessage';
import { showToast } from '@/lib/toast';

interface Props {
  label: string;
  /** The question of the confirmation dialog. */
  title: string;
  message: string;
  onDelete: () => Promise<void>;
}

/** Asks before calling `onDelete`, and reports its rejection. */
export function DeleteButton({
  label,
  title,
  message,
  onDelete,
}: Props): ReactElement {
  const [isConfirming, setIsConfirming] = useState(false);
  const deletion = useMutation({
    mutationFn: onDelete,
    onMutate: () => setIsConfirming(false),
    onError: (error) =>
      showToast({
        tone: 'danger',
        title: 'Not deleted',
        message: getSaveErrorMessage(error),
      }),
  });

  return (
    <>
      <Button
        label={label}
        icon="trash-can-outline"
        variant="danger"
        isLoading={deletion.isPending}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmDialog
          title={title}
          message={message}
          confirmLabel="Delete"
          onConfirm={deletion.mutate}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
