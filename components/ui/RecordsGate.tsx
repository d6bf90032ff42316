import { clsx } from 'clsx';
import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';

import { useTabBarInset } from '@/components/navigation/tabBarLayout';
import { useRecordsStatus } from '@/hooks/useRecords';

import { ScrollContent } from './ScrollContent';
import { Skeleton } from './Skeleton';
import { StateView } from './StateView';

interface Props extends PropsWithChildren {
  /** What `children` show, such as "your catches". */
  subject: string;
  /** Pads the skeleton and scrolls the error, for a parent that does neither. */
  isStandalone?: boolean;
}

/** Renders `children` once the stored records have loaded. */
export function RecordsGate({
  subject,
  isStandalone = false,
  children,
}: Props): ReactNode {
  const { status, retryLoad } = useRecordsStatus();
  const tabBarInset = useTabBarInset();

  if (status === 'loading') {
    return (
      <View className={clsx(isStandalone && 'px-4 pt-1')}>
        <Skeleton label={`Loading ${subject}`} />
      </View>
    );
  }
  if (status === 'error') {
    const errorView = (
      <StateView
        scene="error"
        title={`Couldn't open ${subject}`}
        message="Your phone's storage couldn't be read. Nothing has been deleted."
        action={{ label: 'Try again', onPress: retryLoad }}
      />
    );
    if (!isStandalone) return errorView;
    return <ScrollContent bottomInset={tabBarInset}>{errorView}</ScrollContent>;
  }
  return children;
}
