import { format } from 'date-fns/format';
import { Image } from 'expo-image';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SCENE_ILLUSTRATIONS } from '@/assets/illustrations/scenes';
import { SyncBadge } from '@/components/sync/SyncBadge';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { useNow } from '@/hooks/useNow';
import { getMoonPhase, MOON_PHASE_LABELS } from '@/lib/domain/moonPhase';

function getDayPart(hour: number): string {
  if (hour < 12) return 'morning';
  if (hour < 17) return 'afternoon';
  return hour < 21 ? 'evening' : 'night';
}

export function HomeHeader(): ReactElement {
  const now = useNow();
  const dayPart = getDayPart(new Date(now).getHours());
  const moonPhase = MOON_PHASE_LABELS[getMoonPhase(now)].toLowerCase();

  return (
    <View className="bg-navy px-4 pb-48 pt-1">
      <Image
        source={SCENE_ILLUSTRATIONS['home-hero']}
        accessibilityLabel=""
        contentFit="cover"
        contentPosition="bottom"
        style={StyleSheet.absoluteFill}
      />
      <View className="flex-row flex-wrap items-center justify-between gap-x-2">
        <Text role="heading" variant="title" color="white">
          Riseform
        </Text>
        <View className="flex-row items-center gap-2">
          <SyncBadge />
          <IconButton
            label="Account"
            icon="account-circle-outline"
            variant="overlay"
            onPress={() => router.push('/account')}
          />
        </View>
      </View>
      <Text variant="detail" color="white">
        {format(now, 'EEEE')} {dayPart} · {moonPhase}
      </Text>
    </View>
  );
}
