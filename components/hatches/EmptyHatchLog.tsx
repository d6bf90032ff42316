import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { useTabBarInset } from '@/components/navigation/tabBarLayout';
import { LockedCard } from '@/components/subscription/LockedCard';
import { RecordsGate } from '@/components/ui/RecordsGate';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { StateView } from '@/components/ui/StateView';
import { useEntitlement } from '@/hooks/useEntitlement';

import { ExampleHatch } from './ExampleHatch';

/** Also covers loading and a failed load, during which there are no records. */
export function EmptyHatchLog(): ReactElement {
  const isUnlocked = useEntitlement().canUse('hatchLog');
  const tabBarInset = useTabBarInset();

  return (
    <ScrollContent bottomInset={tabBarInset}>
      <RecordsGate subject="your hatches">
        {isUnlocked ? (
          <StateView
            scene="empty-hatch-log"
            title="No hatches yet"
            message="Save what you identify, and next season you'll know what to tie on."
            action={{
              label: 'Identify an insect',
              onPress: () => router.push('/identify'),
            }}
          />
        ) : (
          <>
            <LockedCard feature="hatchLog" />
            <ExampleHatch />
          </>
        )}
      </RecordsGate>
    </ScrollContent>
  );
}
