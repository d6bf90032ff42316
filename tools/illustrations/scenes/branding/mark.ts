import { fillPath, strokePath } from '../../shared/paths';
import { clipDrawing } from '../effects';
import { createEllipsePath, drawCircle, positionDrawing } from '../svg';

const WING =
  'M132,-42C200,-150 160,-330 30,-402C-30,-432 -96,-340 -94,-250C-92,-150 -10,-90 52,-26Q92,-48 132,-42Z';
const BODY =
  'M176,4C160,-34 90,-28 40,0C-50,44 -150,36 -236,-44L-244,-36C-180,76 -60,104 60,78C130,80 190,52 176,4Z';
const TAILS =
  'M-222,-22C-286,-90 -300,-190 -272,-296C-322,-196 -310,-96 -238,-26ZM-226,-28C-300,-72 -356,-140 -378,-232C-378,-134 -320,-62 -232,-16Z';

/** Clip regions; the gaps between them show as wing veins and body segments. */
const WING_PANELS =
  'M116,-20Q130,-270 -50,-420H220V-20ZM102,-20Q110,-262 -70,-406L-130,-310Q40,-200 88,-20ZM74,-20Q24,-184 -130,-284V-20Z';
const BODY_SEGMENTS =
  'M4,-60Q6,40 40,120H220V-60ZM-9,-60Q-7,40 27,120H-52Q-64,40 -40,-60ZM-53,-60Q-77,40 -65,120H-140Q-130,30 -76,-60ZM-89,-60Q-143,30 -153,120H-260V-60Z';

/** The inner ellipse sits higher than the outer one, so the ring is thickest in front. */
function drawRing(radius: number, color: string): string {
  const outer = createEllipsePath([0, 238], radius, radius * 0.32);
  const inner = createEllipsePath([0, 229], radius - 46, radius * 0.32 - 24);
  return `<path d="${outer}${inner}" fill="${color}" fill-rule="evenodd"/>`;
}

/** Draws a mayfly above rise rings, within 470 units of the origin. */
export function drawMark(color: string, accentColor: string): string {
  const mayfly = [
    clipDrawing(WING_PANELS, [fillPath(WING, accentColor)]),
    clipDrawing(BODY_SEGMENTS, [fillPath(BODY, color)]),
    drawCircle([200, 6], 34, color),
    fillPath(TAILS, color),
    strokePath(TAILS, color, 5),
  ].join('');
  return [
    positionDrawing(mayfly, [66, -2], 0.96),
    drawRing(376, color),
    drawRing(236, color),
    fillPath(createEllipsePath([0, 230], 88, 24), accentColor),
  ].join('');
}
