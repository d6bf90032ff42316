import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon, type IconName } from './Icon';
import { TONE_FILL_CLASSES, type Tone } from './tones';

interface Props {
  icon: IconName;
  tone?: Tone;
}

export function IconDisc({ icon, tone = 'primary' }: Props): ReactElement {
  return (
    <View
      className={clsx(
        'h-10 w-10 items-center justify-center rounded-full',
        TONE_FILL_CLASSES[tone]
      )}
    >
      <Icon name={icon} size={20} color={tone} />
    </View>
  );
}
