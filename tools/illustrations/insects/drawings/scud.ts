import type { Drawing } from '../drawing';
import { drawLegs } from '../parts/legs';
import { drawFilament, drawTube } from '../parts/limbs';
import { createRange, parsePoints } from '../parts/outline';
import { drawLine, fadeLayers, transformLayers } from '../parts/paint';
import { drawEye, drawPlate } from '../parts/plate';
import { drawSegments, repeatAlongSpine } from '../parts/segments';
import { createSpine } from '../parts/spine';
import { drawMottling } from '../parts/textures';

const BODY = createSpine(
  '176,-30,48 80,-92,68 -50,-100,74 -164,-36,62 -204,64,42 -170,146,17'
);
const LIMB = {
  color: '#C2BC88',
  hairLength: 12,
  hairSpacing: 9,
  hasSingleClaw: true,
};
const WALKING_LEGS = [
  '146,16,9 150,72,7 180,92,11 204,78',
  '112,-2,9 108,76,7 140,116,12 170,112',
  '72,-14,9 62,72,7 88,130,4.5 118,160',
  '32,-20,9 20,70,7 42,138,4.5 70,178',
  '-10,-22,14 -4,58,7 -22,128,4.5 0,186',
  '-48,-20,15 -34,56,7 -62,124,4.5 -50,190',
  '-82,-10,15 -66,56,7 -96,112,4.5 -92,168',
];
const SIDE_PLATE = drawPlate(
  parsePoints('-22,-16 -24,18 -12,40 12,40 24,18 22,-16'),
  '#A9AC76',
  { gloss: 0.25 }
);

export const SCUD: Drawing = {
  rotationDegrees: 0,
  layers: [
    fadeLayers(
      0.4,
      transformLayers(
        'translate(18 -10) rotate(-4)',
        drawLegs({ ...LIMB, color: '#8F8C5E' }, ...WALKING_LEGS)
      )
    ),
    ...[
      '226,-16,7 290,-58,5 362,-54,3 420,6,0.8',
      '224,-22,6 280,-84,4.5 356,-102,2.6 424,-70,0.8',
      '228,16,7 286,24,5.5 328,70,3 336,132,0.8',
      '222,22,6 266,50,5 288,98,3 280,146,0.8',
    ].map((nodes) => drawFilament(nodes, LIMB)),
    ...[
      '-130,0,6 -104,42,4 -104,84,1',
      '-152,28,6 -124,62,4 -120,100,1',
      '-168,58,6 -142,84,4 -134,116,1',
    ].map((nodes) =>
      drawFilament(nodes, { ...LIMB, hairLength: 18, hairSpacing: 3 })
    ),
    ...[
      '-176,140,9 -164,186,6 -136,222,1.5',
      '-168,142,9 -134,180,6 -92,202,1.5',
      '-170,126,8 -136,150,5 -106,158,1.5',
    ].map((nodes) => drawTube(nodes, LIMB)),
    drawLegs(LIMB, ...WALKING_LEGS),
    repeatAlongSpine(BODY, createRange(7, 0.05, 0.58), -0.86, SIDE_PLATE),
    drawSegments(BODY, 12, '#969F66', {
      bandColor: '#D6D4A2',
      profile: [0.97, 1.01, 1.02],
      markings: [
        drawMottling('0,-50 40,50', '#4A5028', 26, 4),
        drawLine('0,12 40,12', '#6A4E22', 14, 0.28),
      ],
    }),
    drawPlate(
      parsePoints('146,6 166,-36 204,-66 226,-44 240,-12 232,4 230,26 190,34'),
      '#A0A66C',
      { markings: [drawMottling('160,-66 242,38', '#4A5028', 40, 5)] }
    ),
    drawEye([218, -18], 7, 11),
  ],
  features: [
    { label: 'Curled back, flat from side to side', position: [-172, -158] },
    { label: 'Seven pairs of legs', position: [36, 218] },
    { label: 'Two pairs of antennae', position: [346, 6] },
  ],
};
