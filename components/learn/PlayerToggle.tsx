import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';

/** Five controls share one row, as the tabs of a tab bar do. */
const MAX_LABEL_SCALE = 1.4;

interface Props {
  label: string;
  icon: IconName;
  isOn: boolean;
  onPress: () => void;
}

export function PlayerToggle({
  label,
  icon,
  isOn,
  onPress,
}: Props): ReactElement {
  const iconColor = isOn ? 'primary-foreground' : 'muted-foreground';
  return (
    <Touchable
      role="switch"
      label={label}
      aria-checked={isOn}
      onPress={onPress}
      className="min-h-12 flex-1 items-center gap-0.5"
    >
      <View
        className={clsx(
          'h-8 w-14 flex-row items-center justify-center gap-0.5 rounded-full',
          isOn ? 'bg-primary' : 'bg-surface-muted'
        )}
      >
        {isOn && <Icon name="check" size={14} color={iconColor} />}
        <Icon name={icon} size={20} color={iconColor} />
      </View>
      <Text
        variant="caption"
        color={isOn ? 'primary' : 'muted-foreground'}
        maxFontSizeMultiplier={MAX_LABEL_SCALE}
        className="text-center"
      >
        {label}
      </Text>
    </Touchable>
  );
}
