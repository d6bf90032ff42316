import { Redirect } from 'expo-router';
import type { ReactElement } from 'react';

import { CandidatesStep } from '@/components/identify/CandidatesStep';
import { useIdentifyState } from '@/hooks/useIdentifyFlow';

export default function CandidatesScreen(): ReactElement {
  const { photo } = useIdentifyState();
  return photo ? (
    <CandidatesStep image={photo.image} />
  ) : (
    <Redirect href="/identify" />
  );
}
