import type { ReactElement } from 'react';

import { WaterCard } from '@/components/waters/WaterCard';
import { useDisplayUnits } from '@/hooks/useSession';
import { formatCoordinates } from '@/lib/domain/journal/coordinates';
import {
  getDistanceKm,
  getPosition,
  type Position,
} from '@/lib/domain/position';
import type { WaterBody } from '@/lib/domain/records/waterBody';
import { formatDistance } from '@/lib/domain/journal/distance';

interface Props {
  water: WaterBody;
  /** The position from which the distance is measured. */
  origin: Position | null;
  isSelected?: boolean;
  onPress: () => void;
}

export function WaterOption({
  water,
  origin,
  ...cardProps
}: Props): ReactElement {
  const units = useDisplayUnits();
  const position = getPosition(water);

  function getDetail(): string {
    if (!position) return 'No pin';
    return origin
      ? `${formatDistance(getDistanceKm(origin, position), units)} away`
      : formatCoordinates(position);
  }

  return <WaterCard name={water.name} detail={getDetail()} {...cardProps} />;
}
