import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { formatCount } from '@/lib/domain/formatCount';

export function RestockButton({
  flyCount,
}: {
  flyCount: number;
}): ReactElement {
  return (
    <View>
      <IconButton
        label={`Restock list, ${formatCount(flyCount, 'fly', 'flies')}`}
        icon="cart-outline"
        onPress={() => router.push('/flies/restock')}
      />
      {flyCount > 0 && (
        <View
          aria-hidden
          className="pointer-events-none absolute -right-1 -top-1 min-w-5 items-center rounded-full bg-orange px-1 py-0.5"
        >
          <Text variant="caption" color="white" maxFontSizeMultiplier={1.3}>
            {flyCount}
          </Text>
        </View>
      )}
    </View>
  );
}
