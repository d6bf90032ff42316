import { geoPath, type GeoProjection } from 'd3-geo';
import { curveCatmullRom, line } from 'd3-shape';
import { memo, type ReactElement } from 'react';
import { useColorScheme } from 'react-native';
import { feature } from 'topojson-client';
import atlas from 'us-atlas/states-10m.json';

import { MAP_COLORS } from '@/lib/theme/mapColors';

import montanaRivers from './montanaRivers.json';

const topology = atlas as unknown as Parameters<typeof feature>[0];
const STATES = feature(topology, topology.objects.states);

const createCurvePath = line().curve(curveCatmullRom);

/** The US states, and approximate courses of the rivers around the fake location. */
export const BaseMap = memo(function BaseMap({
  projection,
}: {
  projection: GeoProjection;
}): ReactElement {
  const colors = MAP_COLORS[useColorScheme() === 'dark' ? 'dark' : 'light'];
  const riverPath = Object.values(montanaRivers)
    .map((course) =>
      createCurvePath(
        course.map(([lon, lat]) => projection([lon, lat]) ?? [0, 0])
      )
    )
    .join('');

  return (
    <svg
      aria-hidden
      width="100%"
      height="100%"
      style={{ position: 'absolute', background: colors.park }}
    >
      <path
        d={geoPath(projection)(STATES) ?? ''}
        fill={colors.land}
        stroke={colors.boundary}
      />
      <path
        d={riverPath}
        fill="none"
        stroke={colors.water}
        strokeLinecap="round"
        strokeWidth={Math.min(Math.sqrt(projection.scale()) / 50, 12)}
      />
    </svg>
  );
});
