import { router } from 'expo-router';
import type { ComponentProps, ReactElement } from 'react';
import { View } from 'react-native';

import { LockedCard } from '@/components/subscription/LockedCard';
import { Banner } from '@/components/ui/Banner';
import type { LayerStatus } from '@/hooks/useMapItems';
import { SHADOWS } from '@/lib/theme/tokens';

import { StatusPill } from './StatusPill';

function FloatingBanner(props: ComponentProps<typeof Banner>): ReactElement {
  return (
    <View className="rounded-button" style={SHADOWS.card}>
      <Banner {...props} />
    </View>
  );
}

interface Props {
  status: LayerStatus;
  onRetry: () => void;
}

export function LayerNotice({ status, onRetry }: Props): ReactElement {
  const failureProps = {
    tone: 'warning',
    icon: 'alert-outline',
    action: { label: 'Try again', onPress: onRetry },
  } as const;

  switch (status) {
    case 'offline':
      return (
        <FloatingBanner
          tone="warning"
          icon="cloud-off-outline"
          title="Map needs connection"
          message="Your catches and hatches are still here."
        />
      );
    case 'guideLocked':
      return <LockedCard feature="guideLayer" />;
    case 'signedOut':
      return (
        <FloatingBanner
          icon="waves"
          title="See live river flows"
          message="Free with an account."
          action={{ label: 'Sign in', onPress: () => router.push('/welcome') }}
        />
      );
    case 'areaTooLarge':
      return (
        <StatusPill
          icon="magnify-plus-outline"
          label="Zoom in to see flow stations"
        />
      );
    case 'loading':
      return <StatusPill label="Checking the rivers…" />;
    case 'reportsFailed':
      return (
        <FloatingBanner {...failureProps} title="Couldn't load guide reports" />
      );
    case 'stationsFailed':
      return (
        <FloatingBanner {...failureProps} title="Couldn't load flow stations" />
      );
    case 'stationsStale':
      return (
        <FloatingBanner
          {...failureProps}
          title="Flows aren't updating"
          message="These are the last readings."
        />
      );
  }
}
