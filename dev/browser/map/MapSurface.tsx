import {
  useMemo,
  useRef,
  useState,
  useEffect,
  type CSSProperties,
  type PointerEvent,
  type ReactElement,
} from 'react';
import useLatestCallback from 'use-latest-callback';

import type { MapViewProps } from '@/lib/services/map';

import { BaseMap } from './BaseMap';
import { ProjectionContext } from './BrowserMapMarker';
import {
  createProjection,
  fitCamera,
  getPositionAt,
  getVisibleBounds,
  panCamera,
  zoomCamera,
  type Camera,
  type Frame,
  type Point,
} from './camera';

const IDLE_DELAY_MS = 80;
const MIN_DRAG_DISTANCE_PX = 4;
const WHEEL_DELTA_PER_ZOOM_LEVEL = 300;

const SURFACE_STYLE: CSSProperties = {
  position: 'absolute',
  inset: 0,
  overflow: 'clip',
  touchAction: 'none',
  userSelect: 'none',
  cursor: 'grab',
};

/** A drag pans, and the wheel zooms. */
export function MapSurface({
  frame,
  targetBounds,
  onBoundsChange,
  onPress,
  children,
}: MapViewProps & { frame: Frame }): ReactElement {
  const targetView = {
    targetBounds,
    camera: fitCamera(targetBounds, frame),
    isGesture: false,
  };
  const [view, setView] = useState(targetView);
  if (view.targetBounds !== targetBounds) setView(targetView);

  const { camera } = view;
  const dragStart = useRef<{ x: number; y: number; camera: Camera }>(null);
  const projection = useMemo(
    () => createProjection(camera, frame),
    [camera, frame]
  );
  const reportBounds = useLatestCallback(() =>
    onBoundsChange(getVisibleBounds(camera, frame), view.isGesture)
  );

  useEffect(() => {
    const timer = setTimeout(reportBounds, IDLE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [projection, reportBounds]);

  function moveCamera(nextCamera: Camera): void {
    setView({ targetBounds, camera: nextCamera, isGesture: true });
  }

  function startDrag(event: PointerEvent): void {
    event.currentTarget.setPointerCapture(event.pointerId);
    dragStart.current = { x: event.clientX, y: event.clientY, camera };
  }

  function continueDrag({ clientX, clientY }: PointerEvent): void {
    const start = dragStart.current;
    if (!start) return;
    const offset: Point = [clientX - start.x, clientY - start.y];
    if (Math.hypot(...offset) >= MIN_DRAG_DISTANCE_PX)
      moveCamera(panCamera(start.camera, frame, offset));
  }

  function endDrag({ clientX, clientY, currentTarget }: PointerEvent): void {
    const { left, top } = currentTarget.getBoundingClientRect();
    if (dragStart.current?.camera === camera)
      onPress?.(getPositionAt(projection, [clientX - left, clientY - top]));
    dragStart.current = null;
  }

  return (
    <div
      data-testid="map-view"
      style={SURFACE_STYLE}
      onPointerDown={startDrag}
      onPointerMove={continueDrag}
      onPointerUp={endDrag}
      onWheel={({ deltaY }) =>
        moveCamera(
          zoomCamera(camera, 2 ** (-deltaY / WHEEL_DELTA_PER_ZOOM_LEVEL))
        )
      }
    >
      <BaseMap projection={projection} />
      <ProjectionContext value={projection}>{children}</ProjectionContext>
    </div>
  );
}
