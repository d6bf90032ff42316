import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { useTabBarInset } from '@/components/navigation/tabBarLayout';
import { LockedCard } from '@/components/subscription/LockedCard';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { StateView } from '@/components/ui/StateView';
import { useEntitlement } from '@/hooks/useEntitlement';

export function EmptyHatchLog(): ReactElement {
  const isUnlocked = useEntitlement().canUse('hatchLog');
  const tabBarInset = useTabBarInset();

  return (
    <ScrollContent bottomInset={tabBarInset}>
      <StateView
        scene="empty-hatch-log"
        title="No hatches yet"
        message="Save what you identify, and next season you'll know what to tie on."
        action={
          isUnlocked
            ? {
                label: 'Identify an insect',
                onPress: () => router.push('/identify'),
              }
            : undefined
        }
      />
      {!isUnlocked && <LockedCard feature="hatchLog" />}
    </ScrollContent>
  );
}
