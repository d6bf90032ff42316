import { useId, type ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { ClipPath, Defs, G, Polygon, Rect } from 'react-native-svg';

import { REGION_BOUNDS, type Region } from '@/lib/domain/hatches/region';
import { BRAND_COLORS } from '@/lib/theme/tokens';

/** The contiguous United States, clockwise from the northwest. x is the longitude and y the negated latitude. */
const OUTLINE_POINTS = [
  '-124.7,-48.4 -122.8,-48.1 -122.8,-49 -95.2,-49 -89.6,-48 -92,-46.7',
  '-88,-47.4 -87.4,-46.5 -84.5,-46.5 -87.2,-45.6 -87.9,-43.2 -87.4,-41.6',
  '-86.2,-42.6 -86.2,-44.7 -84.8,-45.7 -83.3,-45 -82.4,-43 -83.3,-41.7',
  '-81.7,-41.5 -78.9,-42.8 -79,-43.3 -76.3,-43.5 -74.8,-45 -71.3,-45.1',
  '-69.2,-47.4 -67.8,-47.1 -67,-44.8 -70.2,-43.6 -70.9,-42.4 -70,-41.7',
  '-73.9,-40.6 -74.3,-39.5 -75.9,-37.2 -75.5,-35.4 -78.8,-33.7 -81.1,-31.8',
  '-81.4,-30.3 -80,-26.8 -80.4,-25.2 -81.2,-25.2 -82.8,-27.9 -82.7,-29',
  '-84,-30.1 -85.2,-29.7 -86.5,-30.4 -89.4,-30.3 -89.2,-29.1 -91,-29.2',
  '-93.9,-29.7 -97.2,-27.9 -97.2,-25.9 -99.1,-26.4 -101.4,-29.8 -102.6,-29.8',
  '-103.2,-29 -104.5,-29.7 -106.5,-31.8 -108.2,-31.8 -108.2,-31.3 -111,-31.3',
  '-114.8,-32.6 -117.1,-32.5 -118.4,-33.9 -120.6,-34.5 -122.5,-37.6',
  '-124.4,-40.4 -124.1,-41.5 -124.5,-42.8 -123.9,-46.2',
].join(' ');

export function RegionMap({ region }: { region: Region }): ReactElement {
  const clipPathId = useId();
  const boxes = REGION_BOUNDS.filter((bounds) => bounds.region === region);

  return (
    <View
      aria-hidden
      className="rounded-xl bg-illustration-background px-1 py-2"
    >
      <Svg
        width={72}
        height={44}
        viewBox="-126 -50 60 26"
        preserveAspectRatio="none"
      >
        <Defs>
          <ClipPath id={clipPathId}>
            <Polygon points={OUTLINE_POINTS} />
          </ClipPath>
        </Defs>
        <Polygon
          points={OUTLINE_POINTS}
          fill={BRAND_COLORS['navy-light']}
          fillOpacity={0.28}
        />
        <G clipPath={`url(#${clipPathId})`} fill={BRAND_COLORS.orange}>
          {boxes.map(({ south, north, west, east }) => (
            <Rect
              key={south}
              x={west}
              y={-north}
              width={east - west}
              height={north - south}
              stroke={BRAND_COLORS.orange}
              strokeWidth={0.4}
            />
          ))}
        </G>
      </Svg>
    </View>
  );
}
