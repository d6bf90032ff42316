import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';

import { Card } from './Card';
import { Text } from './Text';

interface Props extends PropsWithChildren {
  title: string;
}

/** A card of fields under an upper-case heading. */
export function FormSection({ title, children }: Props): ReactElement {
  return (
    <View className="gap-2">
      <Text
        role="heading"
        variant="tag"
        color="muted-foreground"
        className="px-1 uppercase tracking-wider"
      >
        {title}
      </Text>
      <Card className="gap-4 p-4">{children}</Card>
    </View>
  );
}
