import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { TONE_FILL_CLASSES } from '@/components/ui/tones';
import { useNow } from '@/hooks/useNow';
import { useDisplayUnits } from '@/hooks/useSession';
import type { FlowStation } from '@/lib/domain/feeds/flowStation';
import { formatAge } from '@/lib/domain/map/formatAge';
import { listStationReadings } from '@/lib/domain/map/stationReadings';

import { getStationSymbol } from '../getStationSymbol';
import { ItemCard, type ItemCardProps } from './ItemCard';

export function StationCard({
  station,
  ...cardProps
}: ItemCardProps & { station: FlowStation }): ReactElement {
  const readings = listStationReadings(station, useDisplayUnits());
  const age = formatAge(station.readAt, useNow());
  const { icon, tone } = getStationSymbol(station);
  const figure = readings[0].hasValue ? readings[0].text : undefined;
  const otherTexts = readings.slice(figure ? 1 : 0).map(({ text }) => text);

  return (
    <ItemCard
      {...cardProps}
      category="Flow station"
      categoryColor="primary"
      title={station.name}
      detail={[...otherTexts, age].join(' · ')}
      pictureLabel={figure}
      picture={
        <View
          className={clsx(
            'min-h-[72px] w-24 items-center justify-center gap-0.5 rounded-xl p-1',
            TONE_FILL_CLASSES[tone]
          )}
        >
          <Icon name={icon} size={figure ? 22 : 30} color={tone} />
          {figure !== undefined && (
            <Text variant="label" color={tone} className="text-center">
              {figure}
            </Text>
          )}
        </View>
      }
    />
  );
}
