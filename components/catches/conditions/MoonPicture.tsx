import type { ReactElement } from 'react';
import Svg, { Circle, Path } from 'react-native-svg';

import { moonPhaseSchema, type MoonPhase } from '@/lib/domain/moonPhase';
import { BRAND_COLORS } from '@/lib/theme/tokens';

const RADIUS = 13;

/** Outlines the lit area as the northern hemisphere sees it: down the limb, then up the terminator. */
function createLitPath(phase: MoonPhase): string {
  const phases = moonPhaseSchema.options;
  const angle = (2 * Math.PI * phases.indexOf(phase)) / phases.length;
  const isWaxing = angle < Math.PI;
  const isGibbous = Math.cos(angle) < 0;
  const terminatorRadius = Math.round(RADIUS * Math.cos(angle) ** 2);
  const limb = `M0 ${-RADIUS} A${RADIUS} ${RADIUS} 0 0 ${Number(isWaxing)} 0 ${RADIUS}`;
  if (terminatorRadius === 0) return `${limb} Z`;
  return `${limb} A${terminatorRadius} ${RADIUS} 0 0 ${Number(isWaxing === isGibbous)} 0 ${-RADIUS}`;
}

export function MoonPicture({
  phase,
  size = 40,
}: {
  phase: MoonPhase;
  size?: number;
}): ReactElement {
  return (
    <Svg aria-hidden width={size} height={size} viewBox="-20 -20 40 40">
      <Circle r={20} fill={BRAND_COLORS.navy} />
      <Circle r={RADIUS} fill={BRAND_COLORS['navy-light']} />
      <Path
        d={createLitPath(phase)}
        fill={BRAND_COLORS['illustration-background']}
      />
    </Svg>
  );
}
