import type { ReactElement } from 'react';

import { RecordRoute } from '@/components/journal/RecordRoute';
import { WaterForm } from '@/components/waters/WaterForm';

export default function EditWaterScreen(): ReactElement {
  return (
    <RecordRoute collection="waterBodies" noun="Water">
      {(water) => <WaterForm water={water} />}
    </RecordRoute>
  );
}
