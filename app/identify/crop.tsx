import { Redirect, Stack } from 'expo-router';
import type { ReactElement } from 'react';

import { CropStep } from '@/components/identify/CropStep';
import { useIdentifyState } from '@/hooks/useIdentifyFlow';

export default function CropScreen(): ReactElement {
  const { photo } = useIdentifyState();
  if (!photo) return <Redirect href="/identify" />;
  return (
    <>
      {/* On iOS, the back swipe would compete with dragging the frame. */}
      <Stack.Screen options={{ gestureEnabled: false }} />
      <CropStep image={photo.image} />
    </>
  );
}
