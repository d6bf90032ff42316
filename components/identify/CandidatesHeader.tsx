import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui/Text';
import type { CropRect, ImageFile } from '@/lib/services/imageEditor';

import { CroppedPhoto } from './CroppedPhoto';

interface Props {
  image: ImageFile;
  crop: CropRect;
  title: string;
  message: string;
}

export function CandidatesHeader({
  image,
  crop,
  title,
  message,
}: Props): ReactElement {
  return (
    <View className="flex-row items-center gap-4">
      <CroppedPhoto image={image} crop={crop} />
      <View aria-live="polite" className="flex-1 gap-1">
        <Text role="heading" variant="title">
          {title}
        </Text>
        <Text variant="detail" color="muted-foreground">
          {message}
        </Text>
      </View>
    </View>
  );
}
