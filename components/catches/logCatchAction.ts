import { router } from 'expo-router';

import type { Action } from '@/components/ui/TextButton';

export const LOG_CATCH_ACTION: Action = {
  label: 'Log a catch',
  onPress: () => router.push('/catches/new'),
};
