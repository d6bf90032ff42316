import type { Option } from '@/components/ui/OptionSheet';
import {
  REGION_LABELS,
  regionSchema,
  type Region,
} from '@/lib/domain/hatches/region';

import { RegionMap } from './RegionMap';

const REGION_DESCRIPTIONS: Record<Region, string> = {
  northeast: 'Maine to Maryland',
  southeast: 'Virginia to north Georgia',
  midwest: 'Michigan to Minnesota',
  rockies: 'Alberta to New Mexico',
  pacific: 'Washington to California',
};

export const REGION_OPTIONS: Option<Region>[] = regionSchema.options.map(
  (region) => ({
    value: region,
    label: REGION_LABELS[region],
    detail: REGION_DESCRIPTIONS[region],
    picture: <RegionMap region={region} />,
  })
);
