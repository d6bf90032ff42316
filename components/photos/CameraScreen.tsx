import { useIsFocused } from '@react-navigation/native';
import { openSettings } from 'expo-linking';
import { useState, type ReactElement, type ReactNode } from 'react';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { StateView } from '@/components/ui/StateView';
import { TextButton, type Action } from '@/components/ui/TextButton';
import { useCameraPermission } from '@/hooks/useCameraPermission';
import type { PhotoImport } from '@/hooks/usePhotoImport';

import { PhotoStage } from './PhotoStage';
import { Viewfinder } from './Viewfinder';

interface Props {
  title: string;
  photoImport: PhotoImport;
  onBack: () => void;
  notice?: ReactNode;
  /** An alternative to supplying a photo. */
  alternative?: Action;
}

/** The full-screen camera, or the gallery and `alternative` when the camera cannot be used. */
export function CameraScreen({
  title,
  photoImport,
  onBack,
  notice,
  alternative,
}: Props): ReactElement {
  const isGranted = useCameraPermission();
  // Android's preview stays black after it was mounted on an unfocused screen.
  const isFocused = useIsFocused();
  const [hasFailed, setHasFailed] = useState(false);
  const [isTorchOn, setIsTorchOn] = useState(false);

  if (isGranted === false || hasFailed) {
    const { errorMessage, isImporting, pickFromGallery } = photoImport;
    const footer = (
      <>
        <Button
          label="Choose from gallery"
          icon="image-outline"
          isLoading={isImporting}
          onPress={pickFromGallery}
        />
        {alternative && <Button {...alternative} variant="secondary" />}
      </>
    );
    return (
      <Screen title={title} onBack={onBack} footer={footer}>
        {notice}
        {errorMessage !== undefined && (
          <Banner
            tone="danger"
            icon="image-broken-variant"
            title={errorMessage}
          />
        )}
        {hasFailed ? (
          <StateView
            scene="error"
            title="The camera didn't start"
            message="Another app may be using it. You can still use a photo from your gallery."
          >
            <TextButton label="Try again" onPress={() => setHasFailed(false)} />
          </StateView>
        ) : (
          <StateView
            scene="camera"
            title="Camera access is off"
            message="Turn it on in Settings, or use a photo from your gallery."
          >
            <TextButton label="Open Settings" onPress={openSettings} />
          </StateView>
        )}
      </Screen>
    );
  }

  const torchButton = (
    <IconButton
      label={isTorchOn ? 'Turn light off' : 'Turn light on'}
      icon={isTorchOn ? 'flashlight' : 'flashlight-off'}
      variant="overlay"
      onPress={() => setIsTorchOn(!isTorchOn)}
    />
  );
  return (
    <PhotoStage title={title} onBack={onBack} trailing={torchButton}>
      {isGranted && isFocused && (
        <Viewfinder
          photoImport={photoImport}
          isTorchOn={isTorchOn}
          onError={() => setHasFailed(true)}
          notice={notice}
          alternative={alternative}
        />
      )}
    </PhotoStage>
  );
}
