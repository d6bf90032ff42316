import { openSettings } from 'expo-linking';
import type { ReactElement } from 'react';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import type { LocateOutcome } from '@/hooks/useRegion';

/** Explains why the position gave no region. */
export function LocateNotice({
  outcome,
}: {
  outcome: LocateOutcome;
}): ReactElement | null {
  switch (outcome) {
    case 'located':
      return null;
    case 'outside':
      return (
        <Banner
          icon="map-marker-off-outline"
          title="No hatch calendar where you are"
          message="It covers five North American regions. Pick the one most like your water."
        />
      );
    case 'unavailable':
      return (
        <Banner
          tone="warning"
          icon="crosshairs-question"
          title="GPS can't find you"
          message="Check that location is on, or pick your region."
        />
      );
    case 'denied':
      return (
        <>
          <Banner
            tone="warning"
            icon="crosshairs-off"
            title="Location is off for Riseform"
            message="Turn it on, or pick your region."
          />
          <Button
            label="Open Settings"
            icon="cog-outline"
            variant="secondary"
            onPress={openSettings}
          />
        </>
      );
  }
}
