import {
  useRef,
  useState,
  type DOMAttributes,
  type MouseEvent,
  type PointerEvent,
  type WheelEvent,
} from 'react';

import type { MapRegion } from '@/services/device';

import {
  fitCameraToRegion,
  panCamera,
  zoomCamera,
  type Camera,
  type Point,
  type Size,
} from './projection';

const DRAG_THRESHOLD_PX = 4;
const WHEEL_PIXELS_PER_ZOOM_LEVEL = 300;

type MapCamera = {
  camera: Camera;
  setCamera: (camera: Camera) => void;
  gestureHandlers: DOMAttributes<HTMLDivElement>;
};

export function getEventPoint(event: MouseEvent): Point {
  const bounds = event.currentTarget.getBoundingClientRect();
  return { x: event.clientX - bounds.left, y: event.clientY - bounds.top };
}

/** Holds the camera, with the DOM handlers that pan it by dragging and zoom it by the wheel. */
export function useMapCamera(initialRegion: MapRegion, size: Size): MapCamera {
  const [camera, setCamera] = useState(() => fitCameraToRegion(initialRegion, size));
  const dragStart = useRef<{ point: Point; camera: Camera } | null>(null);
  const hasDragged = useRef(false);

  const gestureHandlers = {
    onPointerDown(event: PointerEvent) {
      dragStart.current = { point: getEventPoint(event), camera };
      hasDragged.current = false;
    },
    onPointerMove(event: PointerEvent) {
      if (dragStart.current === null || event.buttons === 0) {
        return;
      }
      const { x, y } = getEventPoint(event);
      const offset = { x: x - dragStart.current.point.x, y: y - dragStart.current.point.y };
      if (hasDragged.current || Math.hypot(offset.x, offset.y) > DRAG_THRESHOLD_PX) {
        hasDragged.current = true;
        event.currentTarget.setPointerCapture(event.pointerId);
        setCamera(panCamera(dragStart.current.camera, offset, size));
      }
    },
    onPointerUp() {
      dragStart.current = null;
    },
    onClickCapture(event: MouseEvent) {
      // The browser also fires a click at the end of a drag.
      if (hasDragged.current) {
        event.stopPropagation();
        hasDragged.current = false;
      }
    },
    onDoubleClick(event: MouseEvent) {
      setCamera(zoomCamera(camera, 2, getEventPoint(event), size));
    },
    onWheel(event: WheelEvent) {
      const factor = 2 ** (-event.deltaY / WHEEL_PIXELS_PER_ZOOM_LEVEL);
      setCamera(zoomCamera(camera, factor, getEventPoint(event), size));
    },
  };

  return { camera, setCamera, gestureHandlers };
}
