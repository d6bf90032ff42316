import { offsetPoint } from '../shared/geometry';
import { createSvg } from '../shared/output';
import { createRandom } from '../shared/random';
import { drawHook } from './parts/hook';
import type { Recipe } from './types';

const FRAME_WIDTH = 720;
const FRAME_HEIGHT = 540;
const FRAME_MARGIN = 24;

interface Extent {
  center: number;
  size: number;
}

function getExtent(values: number[]): Extent {
  const min = values.reduce((left, right) => Math.min(left, right));
  const max = values.reduce((left, right) => Math.max(left, right));
  return { center: (min + max) / 2, size: max - min };
}

/** Rotates `markup`, then centers and scales it by its "x,y" vertices. */
function fitToFrame(markup: string, rotation: number): string {
  const vertices = [...markup.matchAll(/(-?\d+\.\d),(-?\d+\.\d)/g)].map(
    ([, x, y]) =>
      offsetPoint(
        offsetPoint([0, 0], rotation, Number(x)),
        rotation + 90,
        Number(y)
      )
  );
  const horizontal = getExtent(vertices.map(([x]) => x));
  const vertical = getExtent(vertices.map(([, y]) => y));
  const scale = Math.min(
    (FRAME_WIDTH - 2 * FRAME_MARGIN) / horizontal.size,
    (FRAME_HEIGHT - 2 * FRAME_MARGIN) / vertical.size
  );
  return `<g transform="translate(${FRAME_WIDTH / 2} ${FRAME_HEIGHT / 2}) scale(${scale}) translate(${-horizontal.center} ${-vertical.center}) rotate(${rotation})">${markup}</g>`;
}

/** Returns the SVG document of `recipe`; `seed` determines its fibers. */
export function drawFly(
  { hook, parts, rotation = 0 }: Recipe,
  seed: string
): string {
  const context = { hook, random: createRandom(seed) };
  const layers = parts.map((drawPart) => drawPart(context));
  const markup = [
    ...layers.map(({ back = '' }) => back),
    drawHook(hook),
    ...layers.map(({ front = '' }) => front),
  ].join('');
  return createSvg(FRAME_WIDTH, FRAME_HEIGHT, fitToFrame(markup, rotation));
}
