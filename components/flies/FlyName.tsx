import type { ReactElement } from 'react';

import { Text } from '@/components/ui/Text';

interface Props {
  fly: { name: string; hookSize: number };
  variant?: 'label' | 'subheading';
}

export function FlyName({ fly, variant = 'label' }: Props): ReactElement {
  return (
    <Text variant={variant}>
      {fly.name}{' '}
      <Text variant="detail" color="muted-foreground">
        #{fly.hookSize}
      </Text>
    </Text>
  );
}
