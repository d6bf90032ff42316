import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const ROW_CLASS = 'min-h-14 flex-row items-center gap-3 py-2';

interface Props {
  title: string;
  subtitle?: string;
  leading?: ReactNode;
  /** Replaces the chevron of a row that has `onPress`. */
  trailing?: ReactNode;
  onPress?: () => void;
}

/** One row inside a card or sheet, which supplies the horizontal padding. */
export function ListRow({
  title,
  subtitle,
  leading,
  trailing,
  onPress,
}: Props): ReactElement {
  const content = (
    <>
      {leading}
      <View className="flex-1 gap-0.5">
        <Text variant="label">{title}</Text>
        {subtitle !== undefined && (
          <Text variant="detail" color="muted-foreground">
            {subtitle}
          </Text>
        )}
      </View>
      {trailing ??
        (onPress && <Icon name="chevron-right" color="muted-foreground" />)}
    </>
  );

  if (!onPress) return <View className={ROW_CLASS}>{content}</View>;
  return (
    <Touchable
      label={subtitle ? `${title}, ${subtitle}` : title}
      onPress={onPress}
      className={ROW_CLASS}
    >
      {content}
    </Touchable>
  );
}
