import { clsx } from 'clsx';
import { Image, type ImageProps } from 'expo-image';
import type { ReactElement } from 'react';
import { View } from 'react-native';

interface Props {
  source: ImageProps['source'];
  /** Sets the size, such as `h-16 w-20`. */
  className: string;
  /** Omit it when adjacent text names the picture. */
  label?: string;
  contentFit?: 'contain' | 'cover';
}

/** A picture on the cream tile that both themes share. */
export function Illustration({
  source,
  className,
  label = '',
  contentFit = 'contain',
}: Props): ReactElement {
  return (
    <View
      className={clsx(
        'overflow-hidden rounded-xl bg-illustration-background',
        className
      )}
    >
      <Image
        source={source}
        recyclingKey={JSON.stringify(source)}
        accessible={label !== ''}
        accessibilityLabel={label}
        contentFit={contentFit}
        style={{ flex: 1 }}
      />
    </View>
  );
}
