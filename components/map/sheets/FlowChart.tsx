import { Fragment, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Line, Path, Text as SvgText } from 'react-native-svg';

import { useColors } from '@/hooks/useColors';
import { useDisplayUnits } from '@/hooks/useSession';
import type { FlowPoint } from '@/lib/domain/feeds/flowHistory';
import { getFlowRange, plotFlowChart } from '@/lib/domain/map/flowChart';
import { formatMeasurement } from '@/lib/domain/units/format';
import { FONTS } from '@/lib/theme/tokens';

const INITIAL_WIDTH = 320;
const PLOT_HEIGHT = 96;
const MARGINS = { top: 8, right: 50, bottom: 22, left: 14 };
const HEIGHT = MARGINS.top + PLOT_HEIGHT + MARGINS.bottom;

export function FlowChart({ points }: { points: FlowPoint[] }): ReactElement {
  const colors = useColors();
  const units = useDisplayUnits();
  const [width, setWidth] = useState(INITIAL_WIDTH);
  const plotWidth = width - MARGINS.left - MARGINS.right;
  const { linePath, areaPath, flowTicks, dayTicks } = plotFlowChart(
    points,
    plotWidth,
    PLOT_HEIGHT
  );
  const { minCfs, maxCfs } = getFlowRange(points);
  const labelProps = {
    fill: colors['muted-foreground'],
    fontFamily: FONTS['inter-medium'],
    fontSize: 12,
  };

  return (
    <View
      accessible
      role="img"
      aria-label={`Flow chart: low ${formatMeasurement('flow', minCfs, units)}, high ${formatMeasurement('flow', maxCfs, units)}`}
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
    >
      <Svg
        width="100%"
        height={HEIGHT}
        viewBox={`${-MARGINS.left} ${-MARGINS.top} ${width} ${HEIGHT}`}
      >
        <Path d={areaPath} fill={colors['primary-surface']} />
        {flowTicks.map(({ offset, label }) => (
          <Fragment key={offset}>
            <Line
              x2={plotWidth}
              y1={offset}
              y2={offset}
              stroke={colors.border}
            />
            <SvgText {...labelProps} x={plotWidth + 6} y={offset + 4}>
              {label}
            </SvgText>
          </Fragment>
        ))}
        {dayTicks.map(({ offset, label }) => (
          <SvgText
            key={offset}
            {...labelProps}
            x={offset}
            y={PLOT_HEIGHT + 17}
            textAnchor="middle"
          >
            {label}
          </SvgText>
        ))}
        <Path
          d={linePath}
          fill="none"
          stroke={colors.primary}
          strokeWidth={2}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
}
