import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { PhotoStage } from '@/components/photos/PhotoStage';
import { ZoomControls } from '@/components/photos/ZoomControls';
import { Button } from '@/components/ui/Button';
import { useClassification, useProposedCrop } from '@/hooks/useClassifier';
import { useIdentifyState, useIdentifyStore } from '@/hooks/useIdentifyFlow';
import { navigateBack } from '@/lib/navigation';
import { getCenterSquare, scaleCrop } from '@/lib/photos/cropAdjustments';
import type { CropRect, ImageFile } from '@/lib/services/imageEditor';

import { CropEditor } from './CropEditor';

const ZOOM_FACTOR = 1.25;

export function CropStep({ image }: { image: ImageFile }): ReactElement {
  const store = useIdentifyStore();
  const { crop } = useIdentifyState();
  const proposal = useProposedCrop(image);
  const defaultCrop = proposal.data ?? getCenterSquare(image);
  // Most anglers accept the proposal, so its result is ready before they tap.
  useClassification(image, proposal.data);

  function handleAdjust(adjustCrop: (current: CropRect) => CropRect): void {
    store.setState((state) => ({
      crop: adjustCrop(state.crop ?? defaultCrop),
    }));
  }

  return (
    <PhotoStage title="Frame the insect" onBack={navigateBack}>
      <CropEditor
        image={image}
        crop={crop ?? defaultCrop}
        onAdjust={handleAdjust}
      />
      <ZoomControls
        hint={
          proposal.isPending
            ? 'Looking for the insect…'
            : 'Drag or tap to move the frame.'
        }
        onZoomOut={() =>
          handleAdjust((current) => scaleCrop(current, ZOOM_FACTOR, image))
        }
        onZoomIn={() =>
          handleAdjust((current) => scaleCrop(current, 1 / ZOOM_FACTOR, image))
        }
      />
      <Button
        label="Identify this"
        variant="accent"
        icon="magnify"
        onPress={() => router.navigate('/identify/candidates')}
      />
    </PhotoStage>
  );
}
