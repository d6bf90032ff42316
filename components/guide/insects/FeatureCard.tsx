import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';

import { INSECT_ILLUSTRATIONS } from '@/assets/illustrations/insects';
import featureMarkers from '@/assets/illustrations/insects/feature-markers.json';
import { Card } from '@/components/ui/Card';
import { Gradient } from '@/components/ui/Gradient';
import { Text } from '@/components/ui/Text';
import { useCatalog } from '@/hooks/useCatalog';
import { formatSpecimen } from '@/lib/domain/catalog/insectLookup';
import { getSpecimenKey, type Specimen } from '@/lib/domain/specimen';

import { MARKER_SIZE, NumberMarker } from './NumberMarker';

/** `x` and `y` are the center of the marker, as fractions of the illustration. */
interface FeatureMarker {
  label: string;
  x: number;
  y: number;
}

const MARKERS_BY_SPECIMEN_KEY: Record<string, FeatureMarker[]> = featureMarkers;

function getMarkerStyle({ x, y }: FeatureMarker): ViewStyle {
  return {
    position: 'absolute',
    left: `${x * 100}%`,
    top: `${y * 100}%`,
    marginLeft: -MARKER_SIZE / 2,
    marginTop: -MARKER_SIZE / 2,
  };
}

/** The illustration with its identifying features numbered, above their legend. */
export function FeatureCard({
  specimen,
}: {
  specimen: Specimen;
}): ReactElement {
  const name = formatSpecimen(useCatalog(), specimen);
  const specimenKey = getSpecimenKey(specimen);
  const markers = MARKERS_BY_SPECIMEN_KEY[specimenKey];

  return (
    <Card>
      <View className="overflow-hidden rounded-t-card px-3 py-2">
        <Gradient name="illustration" />
        <View style={{ aspectRatio: 4 / 3 }}>
          <Image
            source={INSECT_ILLUSTRATIONS[specimenKey]}
            accessible
            accessibilityLabel={`${name}, with its features numbered`}
            contentFit="contain"
            style={StyleSheet.absoluteFill}
          />
          {markers.map((marker, index) => (
            <NumberMarker
              key={marker.label}
              number={index + 1}
              style={getMarkerStyle(marker)}
            />
          ))}
        </View>
      </View>
      <View className="gap-2 p-3">
        {markers.map(({ label }, index) => (
          <View
            key={label}
            accessible
            aria-label={`Feature ${index + 1}: ${label}`}
            className="flex-row items-center gap-2.5"
          >
            <NumberMarker number={index + 1} />
            <Text className="flex-1">{label}</Text>
          </View>
        ))}
      </View>
    </Card>
  );
}
