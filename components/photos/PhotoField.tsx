import { useIsFocused } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { Modal, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { SCENE_ILLUSTRATIONS } from '@/assets/illustrations/scenes';
import { Button } from '@/components/ui/Button';
import { Field } from '@/components/ui/Field';
import { IconButton } from '@/components/ui/IconButton';
import { MODAL_DISMISSAL_MS } from '@/components/ui/Overlay';
import { useServices } from '@/hooks/useAppContext';
import { useModalRegistration } from '@/hooks/useOpenModals';
import { usePhotoImport } from '@/hooks/usePhotoImport';
import type { PhotoMetadata } from '@/lib/domain/photoMetadata';
import { NO_PHOTO, type PhotoFields } from '@/lib/domain/records/fields';
import type { ImportedPhoto } from '@/lib/photos/importPhoto';
import { storePhoto } from '@/lib/photos/storePhoto';
import { showSaveError } from '@/lib/toast';

import { CameraScreen } from './CameraScreen';
import { RecordPhoto } from './RecordPhoto';

interface Props {
  photoRemoteKey: string | null;
  /** `metadata` is null unless the photo came from the gallery. */
  onChange: (fields: PhotoFields, metadata: PhotoMetadata | null) => void;
}

/** A form's photo. It is stored when chosen, so that a draft can refer to it. */
export function PhotoField({ photoRemoteKey, onChange }: Props): ReactElement {
  const services = useServices();
  const isFocused = useIsFocused();
  const [isCameraOpen, setIsCameraOpen] = useState(false);
  const closeCamera = (): void => setIsCameraOpen(false);

  const storage = useMutation({
    mutationFn: (photo: ImportedPhoto) => storePhoto(services, photo.image),
    onMutate({ metadata }) {
      // The iOS gallery returns its photo while it is still closing above the camera.
      if (isCameraOpen && metadata) setTimeout(closeCamera, MODAL_DISMISSAL_MS);
      else closeCamera();
    },
    onSuccess: (fields, photo) => onChange(fields, photo.metadata),
    onError: showSaveError,
  });
  const photoImport = usePhotoImport(storage.mutate);
  // The system's gallery is a modal too.
  useModalRegistration(isCameraOpen || photoImport.isImporting);

  return (
    <Field label="Photo" error={photoImport.errorMessage}>
      {photoRemoteKey === null ? (
        <View className="flex-row flex-wrap gap-2">
          <Button
            label="Camera"
            icon="camera-outline"
            variant="secondary"
            className="grow"
            onPress={() => setIsCameraOpen(true)}
          />
          <Button
            label="Gallery"
            icon="image-outline"
            variant="secondary"
            className="grow"
            isLoading={photoImport.isImporting || storage.isPending}
            onPress={photoImport.pickFromGallery}
          />
        </View>
      ) : (
        <View>
          <RecordPhoto
            photoRemoteKey={photoRemoteKey}
            placeholder={SCENE_ILLUSTRATIONS.camera}
            label="Your photo"
            className="h-48"
          />
          <View className="absolute right-2 top-2">
            <IconButton
              label="Remove photo"
              icon="trash-can-outline"
              onPress={() => onChange(NO_PHOTO, null)}
            />
          </View>
        </View>
      )}
      {isCameraOpen && isFocused && (
        <Modal
          statusBarTranslucent
          navigationBarTranslucent
          animationType="slide"
          onRequestClose={closeCamera}
        >
          <GestureHandlerRootView style={{ flex: 1 }}>
            <CameraScreen
              title="Take a photo"
              photoImport={photoImport}
              onBack={closeCamera}
            />
          </GestureHandlerRootView>
        </Modal>
      )}
    </Field>
  );
}
