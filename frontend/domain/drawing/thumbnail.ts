import { getBounds, toPoints, type Bounds } from '@/domain/geometry';
import { createWall } from '@/domain/plan';
import type { ProductIndex } from '@/types/catalog';
import type { Plan } from '@/types/plan';

import { drawPlan } from './drawPlan';
import { drawPreview } from './drawPreview';
import { MIN_TEXTURE_SCALE } from './floor';
import { createFill, createStroke } from './overlayShapes';
import { getContentBounds } from './selectionGeometry';
import { strokePath, type Shape } from './shape';
import { getContentArea, getFitTransform, type ViewSize, type ViewTransform } from './viewTransform';

export interface Thumbnail {
  shapes: Shape[];
  transform: ViewTransform;
}

const MARGIN_RATIO = 0.08;
const EMPTY_MARGIN_RATIO = 0.2;
const MAX_THUMBNAIL_SCALE = 0.6;
const STROKE_RATIO = 0.55;

function fitBounds(bounds: Bounds, size: ViewSize, marginRatio: number): ViewTransform {
  const area = getContentArea(size, { top: 0, bottom: 0 }, Math.min(size.width, size.height) * marginRatio);
  return getFitTransform(bounds, area, MAX_THUMBNAIL_SCALE);
}

/** A room still to be drawn: two walls in place, and the other two as a dashed outline. */
function drawEmptyThumbnail(size: ViewSize): Thumbnail {
  const corners = toPoints([
    [0, 0],
    [400, 0],
    [400, 300],
    [0, 300],
  ]);
  const [topLeft, topRight, bottomRight, bottomLeft] = corners;
  const walls = [topRight, bottomLeft].map((end) =>
    createWall({ x1: topLeft.x, y1: topLeft.y, x2: end.x, y2: end.y, thicknessCm: 16 }),
  );
  return {
    shapes: [
      createFill([corners], 'accent', 0.07),
      createStroke([[topRight, bottomRight, bottomLeft]], 'accent', {
        widthPx: 1.25,
        dashPx: [4, 4],
        opacity: 0.6,
      }),
      ...drawPreview({ walls, openings: [] }),
    ],
    transform: fitBounds(getBounds(corners), size, EMPTY_MARGIN_RATIO),
  };
}

/** Lines of their usual width would be as heavy as the walls of a thumbnail. */
function thinStroke(shape: Shape): Shape {
  if (shape.type === 'fill') return shape;
  const { path, layer, color, widthPx, dashPx } = shape;
  return strokePath(path, layer, color, {
    ...shape,
    widthPx: widthPx * STROKE_RATIO,
    dashPx: dashPx && [dashPx[0] * STROKE_RATIO, dashPx[1] * STROKE_RATIO],
  });
}

export function drawThumbnail(plan: Plan, size: ViewSize, products?: ProductIndex): Thumbnail {
  const bounds = getContentBounds(plan);
  if (!bounds) return drawEmptyThumbnail(size);
  const transform = fitBounds(bounds, size, MARGIN_RATIO);
  const textureBounds = transform.scale > MIN_TEXTURE_SCALE ? bounds : null;
  return { shapes: drawPlan(plan, { products, textureBounds }).map(thinStroke), transform };
}
