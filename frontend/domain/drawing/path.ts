import { getCrossProduct, getDistance, getSignedArea, subtractPoints, type Point } from '@/domain/geometry';

function formatNumber(value: number): number {
  return Math.round(value * 100) / 100;
}

function formatPoint(point: Point): string {
  return `${formatNumber(point.x)} ${formatNumber(point.y)}`;
}

export function formatPolyline(points: readonly Point[]): string {
  let path = '';
  for (let index = 0; index < points.length; index++) {
    path += (index === 0 ? 'M' : 'L') + formatPoint(points[index]);
  }
  return path;
}

function formatRing(ring: readonly Point[], isClockwise: boolean): string {
  if (ring.length < 3) return '';
  const needsReversal = getSignedArea(ring) > 0 !== isClockwise;
  return `${formatPolyline(needsReversal ? [...ring].reverse() : ring)}Z`;
}

/** Winds `outerRing` clockwise and `holes` the other way, so that merged polygons add up under the nonzero rule. */
export function formatPolygon(
  outerRing: readonly Point[],
  holes: readonly (readonly Point[])[] = [],
): string {
  return formatRing(outerRing, true) + holes.map((hole) => formatRing(hole, false)).join('');
}

function formatArcCommand(center: Point, start: Point, end: Point): string {
  const radius = formatNumber(getDistance(center, start));
  const isClockwise = getCrossProduct(subtractPoints(start, center), subtractPoints(end, center)) > 0;
  return `A${radius} ${radius} 0 0 ${isClockwise ? 1 : 0} ${formatPoint(end)}`;
}

/** The shorter circular arc from `start` to `end` about `center`. */
export function formatArc(center: Point, start: Point, end: Point): string {
  return `M${formatPoint(start)}${formatArcCommand(center, start, end)}`;
}

/** The closed sector under `formatArc(center, start, end)`. */
export function formatSector(center: Point, start: Point, end: Point): string {
  return `${formatPolyline([center, start])}${formatArcCommand(center, start, end)}Z`;
}
