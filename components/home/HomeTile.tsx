import { router, type Href } from 'expo-router';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { TouchableCard } from '@/components/ui/Card';
import { Illustration } from '@/components/ui/Illustration';
import { Text } from '@/components/ui/Text';

interface Props {
  title: string;
  subtitle: string;
  picture: number;
  contentFit?: 'contain' | 'cover';
  href: Href;
}

/** Memoized, because Home stays mounted and each save changes at most one tile. */
export const HomeTile = memo(function HomeTile({
  title,
  subtitle,
  picture,
  contentFit,
  href,
}: Props): ReactElement {
  return (
    <TouchableCard
      label={`${title}, ${subtitle}`}
      onPress={() => router.navigate(href)}
      className="grow basis-2/5 gap-2 p-2.5"
    >
      <Illustration
        source={picture}
        contentFit={contentFit}
        className="h-[72px]"
      />
      <View className="px-0.5">
        <Text variant="label">{title}</Text>
        <Text variant="detail" color="muted-foreground">
          {subtitle}
        </Text>
      </View>
    </TouchableCard>
  );
});
