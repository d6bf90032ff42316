import { geoMercator, type GeoProjection } from 'd3-geo';

import { clamp } from '@/lib/domain/clamp';
import type { Bounds } from '@/lib/domain/feeds/gridCell';
import type { Position } from '@/lib/domain/position';

export type Point = [x: number, y: number];

export interface Camera {
  center: Position;
  /** Pixels per radian of longitude. */
  scale: number;
}

/** The uncovered part of the map, in pixels. */
export interface Frame {
  width: number;
  height: number;
}

const MIN_SCALE = 200;
const MAX_SCALE = 4e7;

function getFrameCenter({ width, height }: Frame): Point {
  return [width / 2, height / 2];
}

export function createProjection(
  { center, scale }: Camera,
  frame: Frame
): GeoProjection {
  return geoMercator()
    .center([center.lon, center.lat])
    .scale(scale)
    .translate(getFrameCenter(frame));
}

export function getPositionAt(
  projection: GeoProjection,
  point: Point
): Position {
  const [lon, lat] = projection.invert?.(point) ?? [0, 0];
  return { lat, lon };
}

export function fitCamera(
  { south, west, north, east }: Bounds,
  frame: Frame
): Camera {
  const projection = geoMercator().fitSize([frame.width, frame.height], {
    type: 'MultiPoint',
    coordinates: [
      [west, south],
      [east, north],
    ],
  });
  return {
    center: getPositionAt(projection, getFrameCenter(frame)),
    scale: projection.scale(),
  };
}

export function panCamera(
  camera: Camera,
  frame: Frame,
  [offsetX, offsetY]: Point
): Camera {
  const [x, y] = getFrameCenter(frame);
  const center = getPositionAt(createProjection(camera, frame), [
    x - offsetX,
    y - offsetY,
  ]);
  return { ...camera, center };
}

export function zoomCamera(camera: Camera, factor: number): Camera {
  const scale = clamp(camera.scale * factor, MIN_SCALE, MAX_SCALE);
  return { ...camera, scale };
}

export function getVisibleBounds(camera: Camera, frame: Frame): Bounds {
  const projection = createProjection(camera, frame);
  const longitudeSpan = ((frame.width / camera.scale) * 180) / Math.PI;
  return {
    south: getPositionAt(projection, [0, frame.height]).lat,
    west: camera.center.lon - longitudeSpan / 2,
    north: getPositionAt(projection, [0, 0]).lat,
    east: camera.center.lon + longitudeSpan / 2,
  };
}
