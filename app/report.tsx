import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { ReportForm } from '@/components/reports/ReportForm';
import { Screen } from '@/components/ui/Screen';
import { StateView } from '@/components/ui/StateView';
import { useEntitlement } from '@/hooks/useEntitlement';

export default function ReportHatchScreen(): ReactElement {
  if (useEntitlement().isGuide) return <ReportForm />;
  return (
    <Screen title="Report Hatch">
      <StateView
        scene="locked"
        title="For guides and fly shops"
        message="Hatch reports come from verified guide accounts, so anglers can trust them."
        action={{
          label: 'Open the map',
          onPress: () => router.dismissTo('/map'),
        }}
      />
    </Screen>
  );
}
