import type { ReactElement } from 'react';

import { FlyForm } from '@/components/flyForm/FlyForm';
import { RecordRoute } from '@/components/journal/RecordRoute';
import { navigateBack } from '@/lib/navigation';

export default function EditFlyScreen(): ReactElement {
  return (
    <RecordRoute collection="flies" noun="Fly">
      {(fly) => <FlyForm fly={fly} onSaved={navigateBack} />}
    </RecordRoute>
  );
}
