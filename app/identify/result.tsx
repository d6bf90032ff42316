import { Redirect } from 'expo-router';
import type { ReactElement } from 'react';

import { IdentifyGate } from '@/components/identify/IdentifyGate';
import { MatchScreen } from '@/components/match/MatchScreen';
import { useIdentifyParams, useIdentifyState } from '@/hooks/useIdentifyFlow';
import { getIdentificationKey } from '@/lib/store/identifyStore';

export default function MatchResultScreen(): ReactElement {
  const { observation, riseType } = useIdentifyParams();
  const { photo, identificationIds } = useIdentifyState();
  if (!observation || !riseType) return <Redirect href="/identify/manual" />;

  const key = getIdentificationKey(photo, observation.specimen);
  return (
    <IdentifyGate isCounted={key in identificationIds}>
      <MatchScreen initialQuery={{ ...observation, riseType }} />
    </IdentifyGate>
  );
}
