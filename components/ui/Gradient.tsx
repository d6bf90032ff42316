import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { GRADIENTS } from '@/lib/theme/tokens';

interface Props {
  name: keyof typeof GRADIENTS;
  borderRadius?: number;
}

/** A diagonal gradient that fills its parent. Render it as the first child. */
export function Gradient({ name, borderRadius }: Props): ReactElement {
  return (
    <LinearGradient
      colors={GRADIENTS[name]}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={[StyleSheet.absoluteFill, { borderRadius }]}
    />
  );
}
