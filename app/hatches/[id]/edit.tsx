import type { ReactElement } from 'react';

import { HatchForm } from '@/components/hatches/HatchForm';
import { RecordRoute } from '@/components/journal/RecordRoute';

export default function EditHatchScreen(): ReactElement {
  return (
    <RecordRoute collection="hatches" noun="Hatch">
      {(hatch) => <HatchForm hatch={hatch} />}
    </RecordRoute>
  );
}
