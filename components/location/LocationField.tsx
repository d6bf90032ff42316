import { useEffect, useState, type ReactElement } from 'react';
import useLatestCallback from 'use-latest-callback';

import { useServices } from '@/hooks/useAppContext';
import { useLocationFix } from '@/hooks/useLocationFix';
import { useRecords } from '@/hooks/useRecords';
import { useDisplayUnits } from '@/hooks/useSession';
import { formatAccuracy } from '@/lib/domain/journal/distance';
import {
  canUseCurrentPosition,
  movePin,
  type Pin,
} from '@/lib/domain/journal/pin';
import type { PhotoMetadata } from '@/lib/domain/photoMetadata';
import { getPosition } from '@/lib/domain/position';
import type { LocationFields } from '@/lib/domain/records/fields';
import { PAST_RECORD_PROMPT, type PinPrompt } from '@/lib/location/pinPrompt';

import { DeferredModal } from './DeferredModal';
import { PinField } from './PinField';
import { PinPickerSheet } from './PinPickerSheet';
import { WaterField } from './WaterField';

interface Props {
  value: LocationFields;
  onChange: (location: LocationFields) => void;
  /** True for a new record that is made here and now. While it has no pin, GPS supplies one. */
  shouldLocate?: boolean;
  /** Receives the value from `shouldLocate` in place of `onChange`. */
  onFix?: (location: LocationFields) => void;
  onLocatingChange?: (isLocating: boolean) => void;
  /** The gallery photo that was just chosen, whose position replaces the pin. */
  photoMetadata?: PhotoMetadata | null;
}

/** The pin and the water of a hatch or catch. */
export function LocationField({
  value,
  onChange,
  shouldLocate = false,
  onFix = onChange,
  onLocatingChange,
  photoMetadata = null,
}: Props): ReactElement {
  const { clock } = useServices();
  const units = useDisplayUnits();
  const waters = useRecords('waterBodies');
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const [prompt, setPrompt] = useState<PinPrompt>();
  const [isGpsDisabled, setIsGpsDisabled] = useState(false);
  const [isPinFromPhoto, setIsPinFromPhoto] = useState(false);
  const position = getPosition(value);
  const isLocating =
    shouldLocate && !position && !isGpsDisabled && !isPickerOpen;

  function closePicker(): void {
    setIsPickerOpen(false);
    setPrompt(undefined);
  }

  function promptForPin(reason: PinPrompt): void {
    setIsGpsDisabled(true);
    setPrompt(reason);
  }

  function selectPin(pin: Pin | null): void {
    setIsGpsDisabled(true);
    setIsPinFromPhoto(false);
    closePicker();
    onChange(movePin(value, pin, waters));
  }

  useLocationFix(isLocating, (result) => {
    if (result.status === 'accurate') onFix(movePin(value, result.fix, waters));
    else promptForPin(result);
  });

  const applyPhotoMetadata = useLatestCallback(
    (metadata: PhotoMetadata): void => {
      const hasManualPin = position !== null && value.accuracyM === null;
      if (metadata.position) {
        selectPin(metadata.position);
        setIsPinFromPhoto(true);
      } else if (
        isPinFromPhoto ||
        (!hasManualPin && !canUseCurrentPosition(metadata, clock.getNow()))
      ) {
        selectPin(null);
        promptForPin(PAST_RECORD_PROMPT);
      }
    }
  );

  useEffect(() => {
    if (photoMetadata) applyPhotoMetadata(photoMetadata);
  }, [applyPhotoMetadata, photoMetadata]);

  useEffect(() => {
    onLocatingChange?.(isLocating);
  }, [isLocating, onLocatingChange]);

  const picker = (
    <PinPickerSheet
      position={position}
      prompt={prompt}
      onSelect={selectPin}
      onClose={closePicker}
    />
  );

  return (
    <>
      <PinField
        position={position}
        hint={
          isLocating
            ? 'No need to wait. The pin follows after you save.'
            : formatAccuracy(value.accuracyM, units)
        }
        isLocating={isLocating}
        onPress={() => setIsPickerOpen(true)}
      />
      <WaterField
        waterBodyId={value.waterBodyId}
        position={position}
        onChange={(waterBodyId) => onChange({ ...value, waterBodyId })}
      />
      {isPickerOpen
        ? picker
        : prompt && <DeferredModal>{picker}</DeferredModal>}
    </>
  );
}
