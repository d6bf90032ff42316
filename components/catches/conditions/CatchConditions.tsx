import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Card } from '@/components/ui/Card';
import { Section } from '@/components/ui/Section';
import { useAutoFillStatus } from '@/hooks/useConditions';
import { useSyncStatus } from '@/hooks/useSync';
import type { Catch, ConditionField } from '@/lib/domain/records/catch';

import { AutoFillBanner } from './AutoFillBanner';
import { ConditionRow } from './ConditionRow';

const CARD_FIELDS: ConditionField[][] = [
  ['waterTempC', 'flowCfs'],
  ['weather', 'airTempC', 'pressureHpa', 'pressureTrend', 'moonPhase'],
];

export function CatchConditions({ record }: { record: Catch }): ReactElement {
  const status = useAutoFillStatus(record);
  const { syncNow } = useSyncStatus();

  return (
    <Section title="Conditions">
      <AutoFillBanner
        status={status}
        onRetry={syncNow}
        onSignIn={() => router.push('/welcome')}
      />
      {CARD_FIELDS.map((fields) => (
        <Card key={fields[0]} className="px-3 py-1">
          {fields.map((field) => (
            <ConditionRow key={field} record={record} field={field} />
          ))}
        </Card>
      ))}
    </Section>
  );
}
