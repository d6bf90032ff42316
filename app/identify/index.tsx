import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { CameraScreen } from '@/components/photos/CameraScreen';
import { FreeIdentificationsBadge } from '@/components/subscription/FreeIdentificationsBadge';
import { openPaywall } from '@/components/subscription/openPaywall';
import { useClassifierLoader } from '@/hooks/useClassifier';
import { useEntitlement } from '@/hooks/useEntitlement';
import { useIdentifyStore } from '@/hooks/useIdentifyFlow';
import { usePhotoImport } from '@/hooks/usePhotoImport';
import { navigateBack } from '@/lib/navigation';
import type { ImportedPhoto } from '@/lib/photos/importPhoto';

export default function CaptureScreen(): ReactElement {
  const store = useIdentifyStore();
  const canIdentify = useEntitlement().canUse('identify');
  // The model loads while the angler frames the photo.
  useClassifierLoader();

  function startIdentification(photo: ImportedPhoto | null): void {
    if (!canIdentify) return openPaywall('identify');
    store.setState({ ...store.getInitialState(), photo });
    router.push(photo ? '/identify/crop' : '/identify/manual');
  }

  const photoImport = usePhotoImport(startIdentification);

  return (
    <CameraScreen
      title="Identify"
      photoImport={photoImport}
      onBack={navigateBack}
      notice={<FreeIdentificationsBadge />}
      alternative={{
        label: 'Manual Selection',
        onPress: () => startIdentification(null),
      }}
    />
  );
}
