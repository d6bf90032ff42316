import type { ReactElement } from 'react';

import { Text } from '@/components/ui/Text';

export function StepLabel({ step }: { step: 1 | 2 }): ReactElement {
  return (
    <Text variant="detail" color="muted-foreground">
      {step} of 3
    </Text>
  );
}
