import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui/Text';

/** Its right padding leaves room for the Close button of `MapSheet`. */
export function SheetTitle({
  title,
  subtitle,
}: {
  title: string;
  subtitle: string;
}): ReactElement {
  return (
    <View className="min-h-12 justify-center pr-10">
      <Text role="heading" variant="heading">
        {title}
      </Text>
      <Text variant="detail" color="muted-foreground">
        {subtitle}
      </Text>
    </View>
  );
}
