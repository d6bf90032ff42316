import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { FlyPicture } from '@/components/flies/FlyPicture';
import { Icon } from '@/components/ui/Icon';
import { useCatalog } from '@/hooks/useCatalog';
import { useRecord } from '@/hooks/useRecords';
import { findKitFly } from '@/lib/domain/catalog/flyLookup';

interface Props {
  flyId: string | null;
  /** Sets the size, such as `h-12 w-16`. */
  className: string;
}

/** The fly of a catch, or a bare hook when that fly has been deleted. */
export function CatchFlyPicture({ flyId, className }: Props): ReactElement {
  const catalog = useCatalog();
  const fly = useRecord('flies', flyId) ?? findKitFly(catalog, flyId ?? '');
  if (fly) return <FlyPicture fly={fly} className={className} />;
  return (
    <View
      className={clsx(
        'items-center justify-center rounded-xl bg-illustration-background',
        className
      )}
    >
      <Icon name="hook" color="illustration-foreground" />
    </View>
  );
}
