import { Redirect } from 'expo-router';
import type { ReactElement } from 'react';

import { IdentifyGate } from '@/components/identify/IdentifyGate';
import { MatchScreen } from '@/components/match/MatchScreen';
import { useIdentifyParams, useIdentifyState } from '@/hooks/useIdentifyFlow';

export default function MatchResultScreen(): ReactElement {
  const { observation, riseType } = useIdentifyParams();
  const { identificationIds } = useIdentifyState();
  if (!observation || !riseType) return <Redirect href="/identify/manual" />;

  return (
    <IdentifyGate
      isCounted={observation.specimen.insectId in identificationIds}
    >
      <MatchScreen initialQuery={{ ...observation, riseType }} />
    </IdentifyGate>
  );
}
