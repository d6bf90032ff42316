import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import { useColors } from '@/hooks/useColors';

export function LocatingIndicator(): ReactElement {
  return <ActivityIndicator aria-hidden color={useColors().primary} />;
}
