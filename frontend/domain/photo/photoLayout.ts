import { getFitTransform, type ViewSize } from '@/domain/drawing';
import type { Bounds, Point } from '@/domain/geometry';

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
