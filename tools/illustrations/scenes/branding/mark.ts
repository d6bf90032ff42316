import {
  createEllipsePath,
  drawCircle,
  fillPath,
  positionDrawing,
  strokePath,
} from '../svg';

const WING_PANELS = [
  'M112,-44C170,-150 130,-310 26,-384C8,-396 -12,-392 -26,-378C60,-290 104,-170 96,-40Z',
  'M78,-38C82,-160 40,-272 -40,-356C-60,-320 -70,-280 -68,-244C-4,-186 44,-116 66,-34Z',
  'M48,-28C26,-100 -12,-160 -64,-212C-52,-130 -10,-84 30,-20Z',
];
const BODY =
  'M160,-8C130,-34 70,-20 24,2C-60,34 -150,24 -222,-46C-176,70 -50,104 60,78C120,72 176,48 160,-8Z';
const TAILS =
  'M-214,-36C-262,-90 -282,-160 -280,-240M-214,-36C-280,-76 -326,-124 -352,-186';

/** The inner ellipse sits higher than the outer one, so the ring is thickest in front. */
function drawRing(radius: number, color: string): string {
  const outer = createEllipsePath([0, 226], radius, radius * 0.3);
  const inner = createEllipsePath([0, 220], radius - 34, radius * 0.3 - 17);
  return `<path d="${outer}${inner}" fill="${color}" fill-rule="evenodd"/>`;
}

/** Draws a mayfly above rise rings, within 450 units of the origin. */
export function drawMark(color: string, wingColor: string): string {
  const mayfly = [
    ...WING_PANELS.map((path) => fillPath(path, wingColor)),
    fillPath(BODY, color),
    drawCircle([192, 2], 36, color),
    strokePath(TAILS, color, 14),
  ].join('');
  return (
    positionDrawing(mayfly, [44, 10], 0.94) +
    [130, 250, 370].map((radius) => drawRing(radius, color)).join('')
  );
}
