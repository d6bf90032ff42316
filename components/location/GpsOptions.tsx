import { openSettings } from 'expo-linking';
import { useState, type ReactElement } from 'react';

import { Card } from '@/components/ui/Card';
import { IconDisc } from '@/components/ui/IconDisc';
import { ListRow } from '@/components/ui/ListRow';
import { useServices } from '@/hooks/useAppContext';
import { useForeground } from '@/hooks/useForeground';
import { useLocationFix } from '@/hooks/useLocationFix';
import { useDisplayUnits } from '@/hooks/useSession';
import { formatAccuracy } from '@/lib/domain/journal/distance';
import type { PinPrompt } from '@/lib/location/pinPrompt';
import type { LocationFix } from '@/lib/services/location';

import { LocatingIndicator } from './LocatingIndicator';
import { PinPromptNotice } from './PinPromptNotice';

interface Props {
  initialPrompt: PinPrompt | undefined;
  onSelect: (fix: LocationFix) => void;
}

/** What GPS last reported, and the actions that it leaves. */
export function GpsOptions({ initialPrompt, onSelect }: Props): ReactElement {
  const { location } = useServices();
  const units = useDisplayUnits();
  const [prompt, setPrompt] = useState(initialPrompt);
  const [isLocating, setIsLocating] = useState(false);
  const isDenied = prompt?.status === 'denied';
  const isRetry =
    prompt?.status === 'coarse' || prompt?.status === 'unavailable';
  const gpsLabel = isRetry ? 'Try GPS again' : 'Use where I am now';

  useLocationFix(isLocating, (result) => {
    setIsLocating(false);
    if (result.status === 'accurate') onSelect(result.fix);
    else setPrompt(result);
  });

  // The angler may have granted permission in Settings.
  useForeground(async () => {
    if (isDenied && (await location.hasPermission())) {
      setPrompt(undefined);
      setIsLocating(true);
    }
  });

  return (
    <>
      {prompt && <PinPromptNotice prompt={prompt} />}
      <Card className="px-3 py-1">
        {prompt?.status === 'coarse' && (
          <ListRow
            title="Use this rough position"
            subtitle={formatAccuracy(prompt.fix.accuracyM, units)}
            leading={
              <IconDisc icon="map-marker-radius-outline" tone="accent" />
            }
            onPress={() => onSelect(prompt.fix)}
          />
        )}
        {isDenied ? (
          <ListRow
            title="Open Settings"
            leading={<IconDisc icon="cog-outline" />}
            onPress={openSettings}
          />
        ) : (
          <ListRow
            title={isLocating ? 'Finding you…' : gpsLabel}
            leading={<IconDisc icon="crosshairs-gps" />}
            trailing={isLocating ? <LocatingIndicator /> : undefined}
            onPress={() => setIsLocating(true)}
          />
        )}
      </Card>
    </>
  );
}
