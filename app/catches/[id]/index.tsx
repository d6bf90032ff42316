import type { ReactElement } from 'react';

import { CatchDetail } from '@/components/catches/CatchDetail';
import { RecordRoute } from '@/components/journal/RecordRoute';

export default function CatchScreen(): ReactElement {
  return (
    <RecordRoute collection="catches" noun="Catch">
      {(record) => <CatchDetail record={record} />}
    </RecordRoute>
  );
}
