import type { ReactElement } from 'react';

import { Chip } from '@/components/ui/Chip';
import { ChipRow } from '@/components/ui/ChipRow';
import { useEntitlement } from '@/hooks/useEntitlement';
import type { LayerVisibility, MapLayer } from '@/lib/domain/map/mapItem';

const CHIPS: { layer: MapLayer; label: string }[] = [
  { layer: 'guide', label: 'Guide' },
  { layer: 'catches', label: 'My Catches' },
  { layer: 'stations', label: 'Flow Stations' },
];

interface Props {
  layers: LayerVisibility;
  onToggle: (layer: MapLayer) => void;
}

export function LayerChips({ layers, onToggle }: Props): ReactElement {
  const isGuideLocked = !useEntitlement().canUse('guideLayer');
  return (
    <ChipRow>
      {CHIPS.map(({ layer, label }) => (
        <Chip
          key={layer}
          role="checkbox"
          isCompact
          label={label}
          trailingIcon={
            layer === 'guide' && isGuideLocked ? 'lock-outline' : undefined
          }
          isSelected={layers[layer]}
          onPress={() => onToggle(layer)}
        />
      ))}
    </ChipRow>
  );
}
