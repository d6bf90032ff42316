import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, {
  type ToastConfig,
  type ToastConfigParams,
} from 'react-native-toast-message';

import { SHADOWS } from '@/lib/theme/tokens';
import type { ToastOptions } from '@/lib/toast';

import { Banner } from './Banner';

/** A toast appears below the header, so that it does not cover Back. */
const HEADER_HEIGHT = 64;

const ICONS = {
  success: 'check-circle',
  danger: 'alert-circle',
  primary: 'information',
} as const;

function renderToast({
  isVisible,
  props,
  hide,
}: ToastConfigParams<ToastOptions>): ReactElement | null {
  if (!isVisible) return null;
  const { tone = 'success', title, message, action } = props;
  return (
    <View className="w-[92%] rounded-button" style={SHADOWS.raised}>
      <Banner
        tone={tone}
        icon={ICONS[tone]}
        title={title}
        message={message}
        action={
          action && {
            label: action.label,
            onPress: () => {
              hide();
              action.onPress();
            },
          }
        }
      />
    </View>
  );
}

// `success` is the library's default type, and `tone` selects the appearance.
const TOAST_CONFIG: ToastConfig = { success: renderToast };

export function ToastHost(): ReactElement {
  const insets = useSafeAreaInsets();
  return <Toast config={TOAST_CONFIG} topOffset={insets.top + HEADER_HEIGHT} />;
}
