import { darkenColor, lightenColor } from '../../shared/color';
import { offsetPoint } from '../../shared/geometry';
import { createPileTexture } from './pile';
import {
  drawCircle,
  drawPolygon,
  drawPolyline,
  drawSeries,
  drawWire,
  pickColor,
  varyColor,
} from './shapes';
import { drawTubeShading, getWrapPoints, type Texture } from './tube';

const drawThread: Texture = (tube, colors, random) =>
  drawSeries(tube.length / 4, (ratio) =>
    drawPolyline(
      getWrapPoints(tube, ratio, 4),
      varyColor(pickColor(colors, random), 0.2, random),
      2,
      0.7
    )
  ) + drawTubeShading(tube, 0.45);

const drawQuill: Texture = (tube, [color]) =>
  drawSeries(
    tube.length / 22,
    (ratio) =>
      drawPolyline(
        getWrapPoints(tube, ratio * 0.94 + 0.04, 10),
        lightenColor(color, 0.4),
        5,
        0.7
      ) +
      drawPolyline(
        getWrapPoints(tube, ratio * 0.94 + 0.02, 10),
        darkenColor(color, 0.65),
        4.5,
        0.9
      )
  ) + drawTubeShading(tube, 0.7);

const drawWireWraps: Texture = (tube, colors) =>
  drawSeries(tube.length / 10, (ratio, index) =>
    drawWire(getWrapPoints(tube, ratio, 5), colors[index % colors.length], 11)
  ) + drawTubeShading(tube, 0.9);

const drawFoam: Texture = (tube, [color], random) =>
  drawSeries((tube.length * tube.maxRadius) / 14, () =>
    drawCircle(
      tube.getPoint(
        random.getNumberInRange(0.01, 0.99),
        random.getJitter(0.92)
      ),
      random.getNumberInRange(0.8, 1.9),
      varyColor(color, 0.25, random),
      0.6
    )
  ) + drawTubeShading(tube, 0.05);

const drawGravel: Texture = (tube, colors, random) =>
  drawSeries((tube.length * tube.maxRadius) / 70, () => {
    const center = tube.getPoint(
      random.getNumberInRange(0.02, 0.98),
      random.getJitter(0.92)
    );
    const radius = random.getNumberInRange(7, 16);
    const outline = [0, 60, 120, 180, 240, 300].map((angle) =>
      offsetPoint(
        center,
        angle + random.getJitter(22),
        radius * random.getNumberInRange(0.75, 1.1)
      )
    );
    return (
      drawPolyline([...outline, outline[0]], '#241A12', 3, 0.7) +
      drawPolygon(outline, pickColor(colors, random)) +
      drawPolygon([center, ...outline.slice(3)], '#FFFFFF', 0.2)
    );
  }) + drawTubeShading(tube, 0);

const drawLacquer: Texture = (tube) => drawTubeShading(tube, 1);

const drawTinsel: Texture = (tube, colors, random) =>
  drawSeries(tube.length / 5, (ratio) =>
    drawPolyline(
      getWrapPoints(tube, ratio, 9),
      varyColor(pickColor(colors, random), 0.3, random),
      5
    )
  ) + drawTubeShading(tube, 1);

/** Lengthwise fibers, as on a wing case or a bullet head. */
const drawStrands: Texture = (tube, colors, random) =>
  drawSeries(tube.maxRadius * 0.8, (step) =>
    drawPolyline(
      Array.from({ length: 31 }, (_, index) =>
        tube.getPoint(index / 30, step * 1.9 - 0.95)
      ),
      varyColor(pickColor(colors, random), 0.3, random),
      2.2
    )
  ) + drawTubeShading(tube, 0.3);

export const TEXTURES = {
  dubbing: createPileTexture({
    density: 9,
    length: 15,
    width: 1.1,
    scatter: 110,
  }),
  fur: createPileTexture({ density: 8, length: 34, width: 1.5, scatter: 80 }),
  chenille: createPileTexture({
    density: 10,
    length: 11,
    width: 2.6,
    scatter: 25,
  }),
  herl: createPileTexture({ density: 13, length: 19, width: 2, scatter: 16 }),
  featherFiber: createPileTexture({
    density: 11,
    length: 11,
    width: 1.6,
    scatter: 14,
  }),
  spunHair: createPileTexture({
    density: 7,
    length: 17,
    width: 3.4,
    scatter: 8,
  }),
  thread: drawThread,
  quill: drawQuill,
  wire: drawWireWraps,
  foam: drawFoam,
  gravel: drawGravel,
  lacquer: drawLacquer,
  tinsel: drawTinsel,
  strands: drawStrands,
};

export type TextureName = keyof typeof TEXTURES;
