import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { useIsLargeText } from '@/hooks/useIsLargeText';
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
  const isLargeText = useIsLargeText();
  return (
    <View className={clsx('gap-4', !isLargeText && 'flex-row items-center')}>
      <CroppedPhoto image={image} crop={crop} />
      <View aria-live="polite" className="shrink gap-1">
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
