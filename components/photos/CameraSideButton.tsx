import type { ReactElement } from 'react';

import { Icon, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import type { Action } from '@/components/ui/TextButton';
import { Touchable } from '@/components/ui/Touchable';

export function CameraSideButton({
  label,
  icon,
  isDisabled,
  onPress,
}: Action & { icon: IconName; isDisabled?: boolean }): ReactElement {
  return (
    <Touchable
      label={label}
      disabled={isDisabled}
      onPress={onPress}
      className="items-center gap-1 py-2"
    >
      <Icon name={icon} size={28} color="white" />
      <Text variant="tag" color="white" className="text-center">
        {label}
      </Text>
    </Touchable>
  );
}
