import { NavigationContext } from '@react-navigation/native';
import { clsx } from 'clsx';
import { selectionAsync } from 'expo-haptics';
import { useContext, type ReactElement } from 'react';
import {
  Pressable,
  type PressableProps,
  type Role,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

const SELECTION_ROLES: Role[] = ['radio', 'checkbox', 'switch', 'tab'];

export interface TouchableProps extends Omit<PressableProps, 'style'> {
  /** What a screen reader announces. */
  label: string;
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: a role, a label, pressed feedback, and haptics on selection. */
export function Touchable({
  label,
  role = 'button',
  onPress,
  className,
  ...props
}: TouchableProps): ReactElement {
  // Undefined on the launch error screen, which has no navigator.
  const navigation = useContext(NavigationContext);

  function handlePress(): void {
    // The second press of a double tap can arrive after the first has navigated.
    if (navigation && !navigation.isFocused()) return;
    if (SELECTION_ROLES.includes(role)) void selectionAsync();
    onPress();
  }

  return (
    <Pressable
      role={role}
      aria-label={label}
      onPress={handlePress}
      className={clsx('active:opacity-70', className)}
      {...props}
    />
  );
}
