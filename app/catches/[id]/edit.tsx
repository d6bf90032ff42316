import type { ReactElement } from 'react';

import { CatchForm } from '@/components/catches/form/CatchForm';
import { RecordRoute } from '@/components/journal/RecordRoute';

export default function EditCatchScreen(): ReactElement {
  return (
    <RecordRoute collection="catches" noun="Catch">
      {(record) => <CatchForm record={record} />}
    </RecordRoute>
  );
}
