import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Gradient } from '@/components/ui/Gradient';
import { Text } from '@/components/ui/Text';
import { usePhotoUri } from '@/hooks/usePhotoUri';

interface Props {
  figure: string;
  caption: string;
  illustration: number;
  /** Its photo replaces `illustration`. */
  photoRemoteKey?: string | null;
}

/** One large figure beside a picture. */
export function FigureCard({
  figure,
  caption,
  illustration,
  photoRemoteKey = null,
}: Props): ReactElement {
  const { uri } = usePhotoUri(photoRemoteKey);
  return (
    <View className="min-h-32 flex-row overflow-hidden rounded-card">
      <Gradient name="illustration" />
      <View className="max-w-[76%] justify-center py-3 pl-4 pr-2">
        <Text variant="display" color="illustration-foreground">
          {figure}
        </Text>
        <Text variant="label" color="illustration-foreground">
          {caption}
        </Text>
      </View>
      <Image
        source={uri === null ? illustration : { uri }}
        accessible={uri !== null}
        accessibilityLabel={uri === null ? '' : 'Your photo'}
        contentFit={uri === null ? 'contain' : 'cover'}
        style={{ flex: 1, margin: 6, borderRadius: 12 }}
      />
    </View>
  );
}
