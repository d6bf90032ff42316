import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { Platform, View } from 'react-native';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { TextButton, type Action } from './TextButton';
import { TONE_FILL_CLASSES, type Tone } from './tones';
import { useAnnouncement } from './useAnnouncement';

interface Props {
  icon: IconName;
  title: string;
  message?: string;
  tone?: Tone;
  action?: Action;
}

export function Banner({
  icon,
  title,
  message,
  tone = 'primary',
  action,
}: Props): ReactElement {
  // iOS ignores `aria-live`.
  useAnnouncement(
    Platform.OS === 'ios' && tone === 'danger' ? title : undefined
  );
  return (
    <View
      aria-live="polite"
      className={clsx(
        'flex-row items-center gap-3 rounded-button px-4',
        TONE_FILL_CLASSES[tone]
      )}
    >
      <Icon name={icon} color={tone} />
      {/* An action wider than a third of the row wraps below the text. */}
      <View className="flex-1 flex-row flex-wrap items-center gap-x-3 gap-y-2 py-3">
        <View className="grow basis-2/3 gap-0.5">
          <Text variant="label" color={tone}>
            {title}
          </Text>
          {message !== undefined && <Text variant="detail">{message}</Text>}
        </View>
        {action && (
          <View className="-my-3">
            <TextButton {...action} color={tone} />
          </View>
        )}
      </View>
    </View>
  );
}
