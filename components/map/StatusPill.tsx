import type { ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { Icon, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useColors } from '@/hooks/useColors';
import { SHADOWS } from '@/lib/theme/tokens';

interface Props {
  label: string;
  /** Without it, the pill shows a spinner. */
  icon?: IconName;
}

/** One line of status that floats over the map. */
export function StatusPill({ label, icon }: Props): ReactElement {
  const colors = useColors();
  return (
    <View
      aria-live="polite"
      className="min-h-9 max-w-full flex-row items-center gap-2 self-center rounded-card bg-surface px-3.5 py-1"
      style={[SHADOWS.card, { pointerEvents: 'none' }]}
    >
      {icon ? (
        <Icon name={icon} size={18} color="primary" />
      ) : (
        <ActivityIndicator aria-hidden color={colors.primary} />
      )}
      <Text variant="tag" className="shrink">
        {label}
      </Text>
    </View>
  );
}
