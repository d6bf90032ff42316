import { router } from 'expo-router';
import type { ComponentProps, ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import type { Presentation } from '@/lib/domain/angling';

interface Props extends Pick<ComponentProps<typeof Button>, 'variant'> {
  flyId: string;
  presentation: Presentation;
}

/** Opens the catch form with `flyId` and `presentation` filled in. */
export function LogCatchButton({
  flyId,
  presentation,
  variant,
}: Props): ReactElement {
  return (
    <Button
      label="Log a catch"
      icon="fish"
      variant={variant}
      onPress={() =>
        router.push({
          pathname: '/catches/new',
          params: { flyId, presentation },
        })
      }
    />
  );
}
