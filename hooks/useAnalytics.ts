import { useMemo } from 'react';

import { createCharts, type Charts } from '@/lib/domain/analytics/charts';
import { listFindings, type Finding } from '@/lib/domain/analytics/findings';
import {
  listPersonalBests,
  type PersonalBest,
} from '@/lib/domain/analytics/personalBests';
import type { Catch } from '@/lib/domain/records/catch';

import { useDisplayUnits } from './useSession';

interface Analytics {
  charts: Charts;
  findings: Finding[];
  personalBests: PersonalBest[];
}

export function useAnalytics(catches: readonly Catch[]): Analytics {
  const units = useDisplayUnits();
  return useMemo(() => {
    const charts = createCharts(catches, units);
    return {
      charts,
      findings: listFindings(charts),
      personalBests: listPersonalBests(catches),
    };
  }, [catches, units]);
}
