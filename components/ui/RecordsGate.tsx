import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';

import { useRecordsStatus } from '@/hooks/useRecords';

import { Skeleton } from './Skeleton';
import { StateView } from './StateView';

interface Props extends PropsWithChildren {
  /** What `children` show, such as "your catches". */
  subject: string;
  /** Pads the skeleton, where the parent does not. */
  className?: string;
}

/** Renders `children` once the stored records have loaded. */
export function RecordsGate({
  subject,
  className,
  children,
}: Props): ReactNode {
  const { status, retryLoad } = useRecordsStatus();

  if (status === 'loading') {
    return (
      <View className={className}>
        <Skeleton label={`Loading ${subject}`} />
      </View>
    );
  }
  if (status === 'error') {
    return (
      <StateView
        scene="error"
        title={`Couldn't open ${subject}`}
        message="Your phone's storage couldn't be read. Nothing has been deleted."
        action={{ label: 'Try again', onPress: retryLoad }}
      />
    );
  }
  return children;
}
