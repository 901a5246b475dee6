import { getDirectionFromAngle, getDotProduct, getLeftNormal, type Point } from '@/domain/geometry';

/** Parallel lines through the plan origin, as in a CAD hatch pattern. All lengths are in centimetres. */
export interface HatchLines {
  angleDeg: number;
  spacingCm: number;
  /** Absent for continuous lines. The dashes of line `n` start at `startCm + n * shiftCm`. */
  dash?: { lengthCm: number; periodCm: number; shiftCm: number; startCm?: number };
}

export type Segment = readonly [Point, Point];

/** The sorted x of every crossing of `rings` with the horizontal line at `y`. */
function getCrossings(rings: readonly (readonly Point[])[], y: number): number[] {
  const crossings: number[] = [];
  for (const ring of rings) {
    for (let index = 0, previousIndex = ring.length - 1; index < ring.length; previousIndex = index++) {
      const a = ring[previousIndex];
      const b = ring[index];
      if (a.y > y !== b.y > y) crossings.push(a.x + ((y - a.y) * (b.x - a.x)) / (b.y - a.y));
    }
  }
  return crossings.sort((a, b) => a - b);
}

/** The parts of `lines`, turned by `rotationDeg`, that lie inside `rings` (an outer ring and its holes). */
export function getHatchSegments(
  rings: readonly (readonly Point[])[],
  lines: HatchLines,
  rotationDeg: number,
): Segment[] {
  const { spacingCm, dash } = lines;
  const direction = getDirectionFromAngle(lines.angleDeg + rotationDeg);
  const normal = getLeftNormal(direction);
  const localRings = rings.map((ring) =>
    ring.map((point) => ({ x: getDotProduct(point, direction), y: getDotProduct(point, normal) })),
  );
  const outerYs = localRings[0].map((point) => point.y);
  const lastLineIndex = Math.floor(Math.max(...outerYs) / spacingCm);

  const segments: Segment[] = [];
  const addSegment = (startX: number, endX: number, y: number): void => {
    if (endX <= startX) return;
    segments.push([
      { x: direction.x * startX + normal.x * y, y: direction.y * startX + normal.y * y },
      { x: direction.x * endX + normal.x * y, y: direction.y * endX + normal.y * y },
    ]);
  };

  for (let lineIndex = Math.ceil(Math.min(...outerYs) / spacingCm); lineIndex <= lastLineIndex; lineIndex++) {
    const y = lineIndex * spacingCm;
    const crossings = getCrossings(localRings, y);
    for (let index = 0; index + 1 < crossings.length; index += 2) {
      const entryX = crossings[index];
      const exitX = crossings[index + 1];
      if (!dash) {
        addSegment(entryX, exitX, y);
        continue;
      }
      const phase = (dash.startCm ?? 0) + lineIndex * dash.shiftCm;
      const firstX = phase + Math.floor((entryX - phase) / dash.periodCm) * dash.periodCm;
      for (let x = firstX; x < exitX; x += dash.periodCm) {
        addSegment(Math.max(x, entryX), Math.min(x + dash.lengthCm, exitX), y);
      }
    }
  }
  return segments;
}
