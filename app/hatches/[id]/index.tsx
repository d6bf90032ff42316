import type { ReactElement } from 'react';

import { HatchDetail } from '@/components/hatches/HatchDetail';
import { RecordRoute } from '@/components/journal/RecordRoute';

export default function HatchScreen(): ReactElement {
  return (
    <RecordRoute collection="hatches" noun="Hatch">
      {(hatch) => <HatchDetail hatch={hatch} />}
    </RecordRoute>
  );
}
