import { clsx } from 'clsx';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import useLatestCallback from 'use-latest-callback';

import { Icon } from '@/components/ui/Icon';
import { useServices } from '@/hooks/useAppContext';
import { useIsOnline } from '@/hooks/useConnection';
import { useMapViewport } from '@/hooks/useMapViewport';
import { getBoundsAround } from '@/lib/domain/feeds/gridCell';
import { containsPosition } from '@/lib/domain/map/bounds';
import type { Position } from '@/lib/domain/position';
import type { MapService } from '@/lib/services/map';

import { StatusPill } from './StatusPill';

const PIN_RADIUS_KM = 1.5;

interface Props {
  position: Position | null;
  /** Receives a tapped position. Without it, the map ignores touches. */
  onChange?: (position: Position) => void;
}

function PinMapView({
  map,
  position,
  onChange,
}: Props & { map: MapService }): ReactElement {
  const pinBounds = position
    ? getBoundsAround(position, PIN_RADIUS_KM)
    : undefined;
  const viewport = useMapViewport(pinBounds);

  const showPin = useLatestCallback(() => {
    // A tap must not move the map under the finger.
    const shouldStay =
      onChange &&
      position &&
      containsPosition(viewport.visibleBounds, position);
    if (pinBounds && !shouldStay) viewport.showBounds(pinBounds);
  });
  useEffect(() => showPin(), [position?.lat, position?.lon, showPin]);

  return (
    <View
      className={clsx(
        'overflow-hidden rounded-xl bg-surface-muted p-2',
        onChange ? 'h-56' : 'h-36'
      )}
      style={{ pointerEvents: onChange ? 'auto' : 'none' }}
    >
      <map.View
        targetBounds={viewport.targetBounds}
        onBoundsChange={viewport.setVisibleBounds}
        onPress={onChange}
      >
        {position && (
          <map.Marker position={position} label="Pin" anchorY={0.92}>
            <Icon name="map-marker" size={44} color="accent" />
          </map.Marker>
        )}
      </map.View>
      {onChange && (
        <StatusPill icon="gesture-tap" label="Tap the map to place the pin" />
      )}
    </View>
  );
}

/** A small map with one pin. Offline or without a Maps key, it renders `fallback`. */
export function PinMap({
  fallback = null,
  ...props
}: Props & { fallback?: ReactNode }): ReactNode {
  const { map } = useServices();
  return useIsOnline() && map ? <PinMapView map={map} {...props} /> : fallback;
}
