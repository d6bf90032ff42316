import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { TONE_FILL_CLASSES, type Tone } from './tones';

interface Props {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

export function Badge({
  label,
  tone = 'muted-foreground',
  icon,
}: Props): ReactElement {
  return (
    <View
      className={clsx(
        'max-w-full flex-row items-center gap-1 self-start rounded-2xl px-2.5 py-1',
        TONE_FILL_CLASSES[tone]
      )}
    >
      {icon && <Icon name={icon} size={14} color={tone} />}
      <Text variant="tag" color={tone} className="shrink">
        {label}
      </Text>
    </View>
  );
}
