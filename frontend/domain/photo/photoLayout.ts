import {
  getFitTransform,
  toPlanPoint,
  toScreenPoint,
  type ViewSize,
  type ViewTransform,
} from '@/domain/drawing';
import { clampNumber, type Bounds, type Point } from '@/domain/geometry';

/** The rectangle of the whole photo in a view, in screen points. It may reach outside the view. */
export interface PhotoLayout {
  left: number;
  top: number;
  width: number;
  height: number;
}

/** Fits `region`, in fractions of the photo, in the middle of the view. */
export function getPhotoLayout(
  photo: ViewSize,
  region: Bounds,
  view: ViewSize,
  marginPx: number,
): PhotoLayout {
  const { scale, offsetX, offsetY } = getFitTransform(
    {
      minX: region.minX * photo.width,
      minY: region.minY * photo.height,
      maxX: region.maxX * photo.width,
      maxY: region.maxY * photo.height,
    },
    { minX: marginPx, minY: marginPx, maxX: view.width - marginPx, maxY: view.height - marginPx },
    Infinity,
  );
  return { left: offsetX, top: offsetY, width: photo.width * scale, height: photo.height * scale };
}

export function toViewPoint(layout: PhotoLayout, { x, y }: Point): Point {
  return { x: layout.left + x * layout.width, y: layout.top + y * layout.height };
}

export function toPhotoPoint(layout: PhotoLayout, { x, y }: Point): Point {
  return { x: (x - layout.left) / layout.width, y: (y - layout.top) / layout.height };
}

/** Maps the points of an unzoomed view to those of the zoomed one. */
export type PhotoZoom = ViewTransform;

export const NO_ZOOM: PhotoZoom = { scale: 1, offsetX: 0, offsetY: 0 };
const MAX_ZOOM_SCALE = 6;

export function zoomPhotoLayout({ left, top, width, height }: PhotoLayout, zoom: PhotoZoom): PhotoLayout {
  const { x, y } = toScreenPoint(zoom, { x: left, y: top });
  return { left: x, top: y, width: width * zoom.scale, height: height * zoom.scale };
}

/** Keeps what was under `start.focus` under `focus`, as far as the unzoomed view's edges allow. */
export function getPinchZoom(
  start: { zoom: PhotoZoom; focus: Point },
  factor: number,
  focus: Point,
  view: ViewSize,
): PhotoZoom {
  const anchor = toPlanPoint(start.zoom, start.focus);
  const scale = clampNumber(start.zoom.scale * factor, 1, MAX_ZOOM_SCALE);
  return {
    scale,
    offsetX: clampNumber(focus.x - anchor.x * scale, view.width * (1 - scale), 0),
    offsetY: clampNumber(focus.y - anchor.y * scale, view.height * (1 - scale), 0),
  };
}
