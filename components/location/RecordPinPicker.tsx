import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { useStores } from '@/hooks/useAppContext';
import { useRecordActions, useRecords } from '@/hooks/useRecords';
import { movePin, type Pin } from '@/lib/domain/journal/pin';
import { updateHatch } from '@/lib/hatches/updateHatch';
import type { LocatedCollection } from '@/lib/location/attachLocationFix';
import type { PinPrompt } from '@/lib/location/pinPrompt';
import { getSaveErrorMessage } from '@/lib/storage/saveErrorMessage';
import type { StoredRecord } from '@/lib/storage/storedValues';

import { PinPickerSheet } from './PinPickerSheet';

export interface LocatedRecordProps {
  collection: LocatedCollection;
  record: StoredRecord<LocatedCollection>;
}

interface Props extends LocatedRecordProps {
  prompt?: PinPrompt;
  onClose: () => void;
}

/** Sets the missing pin of a saved record. */
export function RecordPinPicker({
  collection,
  record,
  prompt,
  onClose,
}: Props): ReactElement {
  const waters = useRecords('waterBodies');
  const { records } = useStores();
  const { saveRecord } = useRecordActions();
  const saving = useMutation({
    mutationFn(pin: Pin) {
      const location = movePin(record, pin, waters);
      return 'identificationId' in record
        ? updateHatch(records, record, { location })
        : saveRecord(collection, { ...record, ...location });
    },
    onSuccess: onClose,
  });

  return (
    <PinPickerSheet
      position={null}
      prompt={prompt}
      errorMessage={
        saving.isError ? getSaveErrorMessage(saving.error) : undefined
      }
      onSelect={(pin) => (pin ? saving.mutate(pin) : onClose())}
      onClose={onClose}
    />
  );
}
