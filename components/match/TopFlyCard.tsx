import { clsx } from 'clsx';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { getFlyLabel } from '@/components/flies/FlyCard';
import { FlyName } from '@/components/flies/FlyName';
import { FlyPicture } from '@/components/flies/FlyPicture';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { formatSlot } from '@/lib/domain/flyBox/slot';
import type { MatchedFly } from '@/lib/domain/matching/rankFlies';

import { FindInBoxButton } from './FindInBoxButton';

interface Props extends MatchedFly {
  detail: string | undefined;
}

export function TopFlyCard({ fly, slot, detail }: Props): ReactElement {
  const isLargeText = useIsLargeText();
  return (
    <Card className="gap-2.5 p-2.5">
      <Touchable
        label={getFlyLabel(fly, slot, detail)}
        onPress={() => router.push(`/flies/${fly.id}`)}
        className={clsx('gap-3', !isLargeText && 'flex-row items-center')}
      >
        <FlyPicture
          fly={fly}
          isFullSize
          className={isLargeText ? 'h-36' : 'h-24 w-[38%]'}
        />
        <View className="shrink gap-1">
          <FlyName fly={fly} variant="subheading" />
          {fly.owner === 'kit' && (
            <Text variant="detail" color="muted-foreground">
              {fly.summary}
            </Text>
          )}
          {slot && <Badge label={formatSlot(slot)} tone="success" />}
          {detail !== undefined && <Badge label={detail} />}
        </View>
      </Touchable>
      <FindInBoxButton slot={slot} />
    </Card>
  );
}
