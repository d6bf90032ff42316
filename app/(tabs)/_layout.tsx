import { Redirect, router, Tabs } from 'expo-router';
import type { ReactElement } from 'react';

import { TabBar } from '@/components/navigation/TabBar';
import { useIsFirstLaunch } from '@/hooks/useSession';

export default function TabsLayout(): ReactElement {
  if (useIsFirstLaunch()) return <Redirect href="/welcome" />;

  return (
    <Tabs
      screenOptions={{ headerShown: false }}
      tabBar={(props) => (
        <TabBar {...props} onIdentify={() => router.push('/identify')} />
      )}
    />
  );
}
