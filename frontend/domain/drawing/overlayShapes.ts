import type { Point } from '@/domain/geometry';

import { formatPolygon, formatPolyline } from './path';
import { fillPath, LAYERS, strokePath, type Shape, type ShapeColor, type StrokeOptions } from './shape';

/** Filled `polygons`, painted above the plan. */
export function createFill(polygons: readonly (readonly Point[])[], color: ShapeColor, opacity = 1): Shape {
  return fillPath(polygons.map((ring) => formatPolygon(ring)).join(''), LAYERS.overlay, color, opacity);
}

/** Open `polylines`, painted above the plan. */
export function createStroke(
  polylines: readonly (readonly Point[])[],
  color: ShapeColor,
  options: StrokeOptions,
): Shape {
  return strokePath(polylines.map(formatPolyline).join(''), LAYERS.overlay, color, options);
}
