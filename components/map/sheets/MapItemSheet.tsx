import type { ReactElement } from 'react';

import type { MapItem } from '@/lib/domain/map/mapItem';

import { CatchDetails } from './CatchDetails';
import { HatchDetails } from './HatchDetails';
import { MapSheet } from './MapSheet';
import { ReportDetails } from './ReportDetails';
import { StationDetails } from './StationDetails';

interface Props {
  item: MapItem;
  onClose: () => void;
}

export function MapItemSheet({ item, onClose }: Props): ReactElement {
  return (
    <MapSheet onClose={onClose}>
      {item.kind === 'report' && <ReportDetails report={item.record} />}
      {item.kind === 'catch' && <CatchDetails record={item.record} />}
      {item.kind === 'hatch' && <HatchDetails hatch={item.record} />}
      {item.kind === 'station' && <StationDetails station={item.record} />}
    </MapSheet>
  );
}
