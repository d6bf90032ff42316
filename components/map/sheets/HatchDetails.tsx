import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { useHatchInsect } from '@/hooks/useHatchInsect';
import { useWaterName } from '@/hooks/useWaters';
import type { Hatch } from '@/lib/domain/records/hatch';
import { formatAtOffset } from '@/lib/domain/time';

import { FigureCard } from './FigureCard';
import { SheetTitle } from './SheetTitle';

export function HatchDetails({ hatch }: { hatch: Hatch }): ReactElement {
  const { observedAt, utcOffsetMinutes } = hatch;
  const { name, illustration, photoRemoteKey } = useHatchInsect(hatch);
  const waterName = useWaterName(hatch.waterBodyId);

  return (
    <>
      <SheetTitle title={name} subtitle={waterName ?? 'From your Hatch Log'} />
      <FigureCard
        figure={formatAtOffset(observedAt, utcOffsetMinutes, 'MMM d')}
        caption={formatAtOffset(observedAt, utcOffsetMinutes, 'yyyy · h:mm a')}
        illustration={illustration}
        photoRemoteKey={photoRemoteKey}
      />
      <Button
        label="Open hatch"
        onPress={() => router.push(`/hatches/${hatch.id}`)}
      />
    </>
  );
}
