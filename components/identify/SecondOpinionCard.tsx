import type { ReactElement } from 'react';

import { openPaywall } from '@/components/subscription/openPaywall';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { IconDisc } from '@/components/ui/IconDisc';
import { ListRow } from '@/components/ui/ListRow';
import { useEntitlement } from '@/hooks/useEntitlement';
import { getErrorCode } from '@/lib/api/client';

const MESSAGES_BY_ERROR_CODE: Record<string, string> = {
  'functions/unauthenticated': 'Sign in again to get a second opinion.',
  'functions/permission-denied':
    'A second opinion needs an active subscription.',
  'functions/resource-exhausted':
    "That's the limit for this hour. Try again later.",
  'functions/invalid-argument': "This photo couldn't be read. Try another one.",
};

function getErrorMessage(error: Error): string {
  return (
    MESSAGES_BY_ERROR_CODE[getErrorCode(error) ?? ''] ??
    'No answer came back. Check your signal and try again.'
  );
}

interface Props {
  isPending: boolean;
  error: Error | null;
  onRequest: () => void;
}

export function SecondOpinionCard({
  isPending,
  error,
  onRequest,
}: Props): ReactElement {
  const isUnlocked = useEntitlement().canUse('secondOpinion');
  return (
    <Card className="gap-2 px-3 pb-3 pt-1">
      <ListRow
        title="Want a closer look?"
        subtitle="This sends your photo to Riseform for a slower, more thorough check. We don't keep it."
        leading={<IconDisc icon="cloud-search-outline" />}
      />
      {error && (
        <Banner
          tone="danger"
          icon="alert-circle"
          title={getErrorMessage(error)}
        />
      )}
      <Button
        label="Get a second opinion"
        variant="secondary"
        icon={isUnlocked ? undefined : 'lock-outline'}
        isLoading={isPending}
        onPress={isUnlocked ? onRequest : () => openPaywall('secondOpinion')}
      />
    </Card>
  );
}
