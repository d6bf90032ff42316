import path from 'node:path';

import sharp from 'sharp';

import type { Point } from '../../illustrations/shared/geometry';
import { ASSETS_DIRECTORY } from '../../illustrations/shared/output';
import { animateKnot } from '../knots/animateKnot';
import { KNOTS } from '../knots/definitions';

/**
 * The point that positions each illustration, as ratios of its width and
 * height: a fish's mouth, a fly's hook eye or an insect's feet.
 */
const ANCHORS = {
  'fish/brown-trout': [0.96, 0.53],
  'fish/rainbow-trout': [0.96, 0.53],
  'flies/copper-john-red': [0.935, 0.415],
  'flies/klinkhammer-olive': [0.708, 0.455],
  'flies/parachute-adams-gray': [0.873, 0.555],
  'flies/partridge-and-orange-orange': [0.884, 0.535],
  'flies/pats-rubber-legs-brown': [0.832, 0.51],
  'flies/pheasant-tail-brown': [0.937, 0.41],
  'flies/stimulator-orange': [0.94, 0.54],
  'flies/woolly-bugger-olive': [0.944, 0.405],
  'flies/zebra-midge-red': [0.922, 0.325],
  'insects/caddis-adult': [0.6, 0.8],
  'insects/grasshopper-any': [0.5, 0.75],
  'insects/mayfly-dun': [0.65, 0.88],
  'insects/mayfly-spinner': [0.5, 0.3],
  'insects/midge-adult': [0.55, 0.75],
} satisfies Record<string, Point>;

export type SpriteName = keyof typeof ANCHORS;

const SPRITE_REFERENCE = /sprite:([\w/-]+):(\d+)/g;
const dataUris = new Map<string, string>();

export function drawSprite(
  name: SpriteName,
  [x, y]: Point,
  width: number,
  angleDegrees = 0
): string {
  const height = width * (name.startsWith('fish/') ? 0.5 : 0.75);
  const [anchorX, anchorY] = ANCHORS[name];
  return `<image href="sprite:${name}:${width}" transform="translate(${x} ${y}) rotate(${angleDegrees})" x="${-anchorX * width}" y="${-anchorY * height}" width="${width}" height="${height}"/>`;
}

/** `name` is an illustration, or a knot ID for the last frame of that knot. */
export function drawCenteredSprite(
  name: string,
  [x, y]: Point,
  size: number
): string {
  return `<image href="sprite:${name}:${size}" x="${x - size / 2}" y="${y - size / 2}" width="${size}" height="${size}"/>`;
}

async function createDataUri(name: string, width: number): Promise<string> {
  const knot = KNOTS[name];
  const input = knot
    ? Buffer.from(animateKnot(knot).drawFrame(knot.steps.length - 1, 1))
    : path.join(ASSETS_DIRECTORY, 'illustrations', `${name}.webp`);
  const bytes = await sharp(input)
    .resize(Math.round(width * 1.3))
    .png()
    .toBuffer();
  return `data:image/png;base64,${bytes.toString('base64')}`;
}

/** Replaces each sprite reference with PNG data, which the SVG rasterizer can decode. */
export async function embedSprites(svg: string): Promise<string> {
  for (const [reference, name, width] of svg.matchAll(SPRITE_REFERENCE)) {
    if (!dataUris.has(reference)) {
      dataUris.set(reference, await createDataUri(name, Number(width)));
    }
  }
  return svg.replace(
    SPRITE_REFERENCE,
    (reference) => dataUris.get(reference) ?? reference
  );
}
