import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AccountNotice } from '@/components/account/AccountNotice';
import { LikelyHatches } from '@/components/guide/LikelyHatches';
import { HomeHeader } from '@/components/home/HomeHeader';
import { HomeTiles } from '@/components/home/HomeTiles';
import { IdentifyCard } from '@/components/home/IdentifyCard';
import { useTabBarInset } from '@/components/navigation/tabBarLayout';
import { Button } from '@/components/ui/Button';
import { LightStatusBar } from '@/components/ui/LightStatusBar';
import { SCREEN_PADDING } from '@/lib/theme/tokens';

export default function HomeScreen(): ReactElement {
  const insets = useSafeAreaInsets();
  const tabBarInset = useTabBarInset();

  return (
    <View className="flex-1 bg-background">
      <LightStatusBar />
      <View className="bg-navy" style={{ height: insets.top }} />
      <ScrollView
        bounces={false}
        showsVerticalScrollIndicator={false}
        contentContainerStyle={{ paddingBottom: tabBarInset + SCREEN_PADDING }}
      >
        <HomeHeader />
        <View className="-mt-14 gap-4 px-4">
          <IdentifyCard />
          <AccountNotice />
          <Button
            label="Log a catch"
            icon="fish"
            variant="secondary"
            onPress={() => router.push('/catches/new')}
          />
          <LikelyHatches />
          <HomeTiles />
        </View>
      </ScrollView>
    </View>
  );
}
