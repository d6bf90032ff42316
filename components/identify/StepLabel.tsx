import type { ReactElement } from 'react';

import { Text } from '@/components/ui/Text';
import { MAX_TITLE_FONT_SCALE } from '@/lib/theme/tokens';

export function StepLabel({ step }: { step: 1 | 2 }): ReactElement {
  return (
    <Text
      variant="detail"
      color="muted-foreground"
      maxFontSizeMultiplier={MAX_TITLE_FONT_SCALE}
    >
      {step} of 3
    </Text>
  );
}
