import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { useTabBarInset } from '@/components/navigation/tabBarLayout';
import { FEATURE_DESCRIPTIONS } from '@/components/subscription/featureDescriptions';
import { openPaywall } from '@/components/subscription/openPaywall';
import { Button } from '@/components/ui/Button';
import { RecordsGate } from '@/components/ui/RecordsGate';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { StateView } from '@/components/ui/StateView';
import { useEntitlement } from '@/hooks/useEntitlement';

/** Also covers loading and a failed load, during which there are no records. */
export function EmptyHatchLog(): ReactElement {
  const isUnlocked = useEntitlement().canUse('hatchLog');
  const tabBarInset = useTabBarInset();

  return (
    <ScrollContent bottomInset={tabBarInset}>
      <RecordsGate subject="your hatches">
        <StateView
          scene="empty-hatch-log"
          title={isUnlocked ? 'No hatches yet' : 'Keep every hatch'}
          message="Save what you identify, and next season you'll know what to tie on."
        >
          {isUnlocked ? (
            <Button
              label="Identify an insect"
              onPress={() => router.push('/identify')}
            />
          ) : (
            <Button
              label={FEATURE_DESCRIPTIONS.hatchLog.unlockLabel}
              icon="lock-open-variant-outline"
              variant="accent"
              onPress={() => openPaywall('hatchLog')}
            />
          )}
        </StateView>
      </RecordsGate>
    </ScrollContent>
  );
}
