import { useIsFocused } from '@react-navigation/native';
import { useEffect, type ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import useLatestCallback from 'use-latest-callback';

import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { LightStatusBar } from '@/components/ui/LightStatusBar';
import { Text } from '@/components/ui/Text';
import { useEntitlement } from '@/hooks/useEntitlement';
import {
  paidFeatureSchema,
  type PaidFeature,
} from '@/lib/domain/subscription/paidFeature';
import { navigateBack } from '@/lib/navigation';
import { SHADOWS } from '@/lib/theme/tokens';

import { FeatureRow } from './FeatureRow';
import { PaywallActions } from './PaywallActions';
import { PaywallHero } from './PaywallHero';

interface Props {
  /** The locked feature that led here, which is listed first. */
  feature?: PaidFeature;
  /** Called when `feature` is unlocked and this screen is focused. */
  onUnlocked?: () => void;
}

export function PaywallScreen({ feature, onUnlocked }: Props): ReactElement {
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const { isSubscriber, canUse } = useEntitlement();
  const isUnlocked = feature ? canUse(feature) : isSubscriber;
  const otherFeatures = paidFeatureSchema.options.filter(
    (option) => option !== feature
  );
  const handleUnlocked = useLatestCallback(() => onUnlocked?.());

  useEffect(() => {
    if (isUnlocked && isFocused) handleUnlocked();
  }, [isUnlocked, isFocused, handleUnlocked]);

  return (
    <View className="flex-1 bg-background">
      <LightStatusBar />
      <View className="bg-navy" style={{ height: insets.top }} />
      <View className="absolute left-4 z-10" style={{ top: insets.top + 8 }}>
        <IconButton label="Close" icon="close" onPress={navigateBack} />
      </View>
      <ScrollView bounces={false} tabIndex={0}>
        <PaywallHero feature={feature} />
        <View className="-mt-6 gap-4 px-4 pb-5">
          <Card className="px-3 py-1">
            {feature && <FeatureRow feature={feature} />}
            {otherFeatures.map((otherFeature) => (
              <FeatureRow key={otherFeature} feature={otherFeature} />
            ))}
          </Card>
          <Text
            variant="detail"
            color="muted-foreground"
            className="px-4 text-center"
          >
            The Fly Box, Bug Guide and Catch Log are always free. Whatever you
            save stays yours.
          </Text>
        </View>
      </ScrollView>
      <View
        className="max-h-[60%] rounded-t-3xl border-t border-border bg-surface px-4 pt-4"
        style={[SHADOWS.raised, { paddingBottom: insets.bottom }]}
      >
        <ScrollView bounces={false}>
          <PaywallActions />
        </ScrollView>
      </View>
    </View>
  );
}
