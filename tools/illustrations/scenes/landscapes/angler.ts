import { fillPath, strokePath } from '../../shared/paths';
import { PALETTE } from '../palette';
import { createEllipsePath, drawCircle, positionDrawing } from '../svg';

const SILHOUETTE_PATHS = {
  legs: 'M-58,0C-52,-36 -44,-64 -40,-92Q-42,-112 -32,-134H32Q40,-104 44,-78Q56,-40 52,0H14Q12,-34 -2,-62Q-14,-32 -20,0Z',
  torso:
    'M-36,-122C-34,-150 -40,-190 -28,-216Q-20,-232 -2,-238L0,-252H20L21,-234C36,-224 42,-204 42,-190L47,-186V-158L38,-154L36,-122Z',
  head: 'M-6,-274H31L32,-266L37,-258L32,-256Q33,-242 24,-241Q-8,-244 -6,-274Z',
  hat: 'M-28,-268Q-18,-276 -9,-279L-5,-298Q4,-304 11,-299Q20,-305 27,-300L33,-282Q46,-282 56,-278Q20,-268 -28,-268Z',
  castingArm:
    'M4,-228Q22,-232 64,-206L98,-240Q100,-254 112,-252Q122,-244 110,-231Q92,-196 72,-180Q62,-176 8,-198Z',
  lineArm: 'M24,-168L78,-150Q92,-152 92,-142Q88,-132 76,-137L24,-143Z',
  pack: 'M-26,-214Q-52,-214 -56,-190L-58,-160Q-56,-148 -30,-148Z',
  rod: 'M88,-208Q160,-410 269,-501L271,-499Q163,-409 92,-206Z',
};

function drawSilhouette(color: string): string {
  const net =
    strokePath(`M0,0V30${createEllipsePath([0, 62], 17, 32)}`, color, 5) +
    strokePath(
      'M-8,35V89M0,30V94M8,35V89M-13,44H13M-16,56H16M-16,68H16M-13,80H13',
      color,
      1.6
    );
  return (
    Object.values(SILHOUETTE_PATHS)
      .map((path) => fillPath(path, color))
      .join('') +
    drawCircle([104, -208], 10, color) +
    positionDrawing(net, [-52, -180], 1, 16)
  );
}

/** The origin is at the waterline, and the rod tip is at (270, -500). */
export function drawAngler(): string {
  return [
    strokePath(
      'M270,-500C350,-556 510,-520 630,-538C744,-556 748,-626 640,-630C480,-636 330,-584 150,-600',
      PALETTE.sun,
      3.4
    ),
    strokePath('M150,-600C70,-607 0,-630 -100,-612', PALETTE.sun, 2, 0.8),
    drawCircle([-102, -612], 5, PALETTE.orange),
    strokePath(
      'M126,-294L88,-144C76,-70 96,-4 140,6S220,4 190,-2',
      PALETTE.sun,
      2,
      0.8
    ),
    positionDrawing(drawSilhouette('#FFC78A'), [2.5, -1]),
    drawSilhouette(PALETTE.night),
  ].join('');
}
