import type { ReactElement } from 'react';

import { BoxForm } from '@/components/flyBox/boxForm/BoxForm';
import { RecordRoute } from '@/components/journal/RecordRoute';
import { navigateBack } from '@/lib/navigation';

export default function EditBoxScreen(): ReactElement {
  return (
    <RecordRoute collection="flyBoxes" noun="Box">
      {(box) => <BoxForm box={box} onSaved={navigateBack} />}
    </RecordRoute>
  );
}
