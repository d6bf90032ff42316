import { Image } from 'expo-image';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { Gradient } from '@/components/ui/Gradient';
import { Sheet } from '@/components/ui/Sheet';
import { Touchable } from '@/components/ui/Touchable';
import { usePhotoUri } from '@/hooks/usePhotoUri';

interface Props {
  photoRemoteKey: string | null;
  illustration: number;
}

/** The photo, which opens uncropped, or `illustration` while this device has no photo. */
export function RecordPicture({
  photoRemoteKey,
  illustration,
}: Props): ReactElement {
  const { uri, status } = usePhotoUri(photoRemoteKey);
  const [isExpanded, setIsExpanded] = useState(false);

  if (uri === null) {
    return (
      <View className="h-48 overflow-hidden rounded-t-card">
        <Gradient name="illustration" />
        <Image
          source={illustration}
          accessibilityLabel=""
          contentFit="contain"
          style={{ flex: 1, margin: 8 }}
        />
        {status === 'unavailable' && (
          <View className="absolute inset-x-2 bottom-2">
            <Badge
              label="Photo not on this phone yet"
              icon="cloud-download-outline"
              tone="primary"
            />
          </View>
        )}
      </View>
    );
  }

  return (
    <>
      <Touchable
        label="View photo"
        onPress={() => setIsExpanded(true)}
        className="h-60 overflow-hidden rounded-t-card"
      >
        <Image source={{ uri }} accessibilityLabel="" style={{ flex: 1 }} />
      </Touchable>
      {isExpanded && (
        <Sheet
          title="Your photo"
          isScrollable={false}
          onClose={() => setIsExpanded(false)}
        >
          <Image
            source={{ uri }}
            accessibilityLabel=""
            contentFit="contain"
            style={{ flex: 1 }}
          />
        </Sheet>
      )}
    </>
  );
}
