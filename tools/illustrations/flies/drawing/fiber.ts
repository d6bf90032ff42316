import { offsetPoint, type Point } from '../../shared/geometry';
import type { Random } from '../../shared/random';
import { createRatios } from './curve';
import {
  drawPolygon,
  drawPolyline,
  drawSeries,
  pickColor,
  varyColor,
} from './shapes';

const SEGMENT_COUNT = 16;

export interface Material {
  /** Each fiber takes one of these at random. */
  colors: string[];
  width: number;
  /** Width at the tip as a ratio of `width`. */
  tipRatio: number;
  /** Largest random deviation of a segment, in degrees. */
  crimp?: number;
  barColor?: string;
  tipColor?: string;
  /** Length of the side filaments of marabou, CDC and herl. */
  barbuleLength?: number;
}

export interface Fiber {
  root: Point;
  angle: number;
  length: number;
  /** Change of angle from root to tip, in degrees. */
  curl: number;
}

interface Node {
  center: Point;
  angle: number;
  radius: number;
}

function createNodes(fiber: Fiber, material: Material, random: Random): Node[] {
  let nextCenter = fiber.root;
  return createRatios(SEGMENT_COUNT + 1).map((ratio) => {
    const center = nextCenter;
    const angle =
      fiber.angle + fiber.curl * ratio + random.getJitter(material.crimp ?? 0);
    const taper = 1 - (1 - material.tipRatio) * ratio ** 2.4;
    nextCenter = offsetPoint(center, angle, fiber.length / SEGMENT_COUNT);
    return { center, angle, radius: (material.width / 2) * taper };
  });
}

function getOutline(nodes: Node[], margin = 0): Point[] {
  const getEdge = (side: number): Point[] =>
    nodes.map((node) =>
      offsetPoint(node.center, node.angle + side, node.radius + margin)
    );
  return [...getEdge(-90), ...getEdge(90).reverse()];
}

function drawBars(nodes: Node[], color: string): string {
  return nodes
    .map((_, index) =>
      index % 2 === 1
        ? drawPolygon(getOutline(nodes.slice(index, index + 2)), color, 0.85)
        : ''
    )
    .join('');
}

function drawBarbules(
  nodes: Node[],
  length: number,
  color: string,
  random: Random
): string {
  const drawNode = ({ center, angle }: Node): string =>
    drawSeries(4, (ratio) => {
      const root = offsetPoint(center, angle, random.getJitter(9));
      const deviation =
        Math.sign(ratio - 0.5) * random.getNumberInRange(10, 38);
      const tip = offsetPoint(
        root,
        angle + deviation,
        length * random.getNumberInRange(0.5, 1)
      );
      return drawPolyline([root, tip], color, 1.8, 0.4);
    });
  const stem = nodes.slice(3).map(({ center }) => center);
  return (
    drawPolyline(stem, color, length * 0.6, 0.16) +
    nodes.slice(2, -1).map(drawNode).join('')
  );
}

export function drawFiber(
  fiber: Fiber,
  material: Material,
  random: Random
): string {
  const { barColor, tipColor, barbuleLength } = material;
  const nodes = createNodes(fiber, material, random);
  const color = varyColor(pickColor(material.colors, random), 0.1, random);
  return [
    // The dark margin separates neighboring fibers and outlines pale ones.
    drawPolygon(getOutline(nodes, 0.7), '#241C14', 0.2),
    drawPolygon(getOutline(nodes), color),
    barColor ? drawBars(nodes, barColor) : '',
    tipColor ? drawPolygon(getOutline(nodes.slice(-3)), tipColor, 0.85) : '',
    barbuleLength ? drawBarbules(nodes, barbuleLength, color, random) : '',
  ].join('');
}
