import type { ReactElement } from 'react';

import { useTabBarInset } from '@/components/navigation/tabBarLayout';
import { RecordsGate } from '@/components/ui/RecordsGate';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { StateView } from '@/components/ui/StateView';
import { useCatchFilter } from '@/hooks/useCatchFilter';
import { useRecords } from '@/hooks/useRecords';

import { CatchList } from './CatchList';
import { CatchLogHeader } from './CatchLogHeader';
import { NoMatchesView } from './filters/NoMatchesView';
import { LOG_CATCH_ACTION } from './logCatchAction';

export function CatchLog(): ReactElement {
  const hasCatches = useRecords('catches').length > 0;
  const filterState = useCatchFilter();
  const tabBarInset = useTabBarInset();

  return (
    <RecordsGate subject="your catches" isStandalone>
      {hasCatches ? (
        <CatchList
          catches={filterState.catches}
          header={<CatchLogHeader {...filterState} />}
          empty={<NoMatchesView onClear={filterState.clearFilter} />}
        />
      ) : (
        <ScrollContent bottomInset={tabBarInset}>
          <StateView
            scene="empty-catch-log"
            title="No catches yet"
            message="Log a fish in two taps. We add the weather, the river and the moon."
            action={LOG_CATCH_ACTION}
          />
        </ScrollContent>
      )}
    </RecordsGate>
  );
}
