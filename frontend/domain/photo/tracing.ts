import { getDistance, getDotProduct, scaleVector, type Point } from '@/domain/geometry';
import { getWallEnd, getWallStart } from '@/domain/plan';
import type { TracingImage } from '@/types/jobs';
import type { Plan } from '@/types/plan';

/** A plan's photo as this device knows it. Its top left corner is the plan's origin. */
export interface Tracing {
  image: TracingImage;
  /** The ends of walls on the photo at its original size, by wall id. */
  anchors: Record<string, [start: Point, end: Point]>;
  /** The scale while no anchored wall is left. */
  fallbackScale: number;
  isHidden: boolean;
}

/** What the canvas draws: a local file at its size on the plan. */
export interface TracingLayer {
  uri: string;
  widthCm: number;
  heightCm: number;
}

/** Scales that differ by less than this share are the same but for the rounding of coordinates. */
const SCALE_TOLERANCE = 1e-4;
/** Nearer to the origin, a point says little about a scale. */
const MIN_ANCHOR_DISTANCE_CM = 10;

function getAnchors(plan: Plan, scale: number): Tracing['anchors'] {
  return Object.fromEntries(
    Object.values(plan.walls).map((wall) => [
      wall.id,
      [scaleVector(getWallStart(wall), 1 / scale), scaleVector(getWallEnd(wall), 1 / scale)],
    ]),
  );
}

export function createTracing(image: TracingImage, tracedPlan: Plan): Tracing {
  return { image, anchors: getAnchors(tracedPlan, 1), fallbackScale: 1, isHidden: false };
}

/** The factor that takes `anchor` to `point`, or `null` when no scaling about the origin does. */
function findAnchorScale(anchor: Point, point: Point): number | null {
  const squaredDistance = getDotProduct(anchor, anchor);
  if (squaredDistance < MIN_ANCHOR_DISTANCE_CM ** 2) return null;
  const scale = getDotProduct(anchor, point) / squaredDistance;
  const errorCm = getDistance(point, scaleVector(anchor, scale));
  return errorCm < SCALE_TOLERANCE * scale * Math.sqrt(squaredDistance) ? scale : null;
}

/**
 * How much `plan` has been rescaled: the factor on which most anchored wall ends agree. It follows from the walls,
 * so the photo keeps to them through undo, redo and sync, and a wall that the user moved does not shift it.
 */
export function getTracingScale({ anchors, fallbackScale }: Tracing, plan: Plan): number {
  const scales = Object.values(plan.walls)
    .filter(({ id }) => id in anchors)
    .flatMap((wall) => [
      findAnchorScale(anchors[wall.id][0], getWallStart(wall)),
      findAnchorScale(anchors[wall.id][1], getWallEnd(wall)),
    ])
    .filter((scale) => scale !== null)
    .sort((a, b) => a - b);

  let best = { scale: fallbackScale, count: 0 };
  let runStartIndex = 0;
  scales.forEach((scale, index) => {
    if (scale - scales[runStartIndex] > SCALE_TOLERANCE * scale) runStartIndex = index;
    const count = index - runStartIndex + 1;
    if (count > best.count) best = { scale, count };
  });
  return best.scale;
}

/** `tracing` for after `plan` is rescaled by `factor`. It anchors the walls that were drawn or moved since the import. */
export function anchorTracing(tracing: Tracing, plan: Plan, factor: number): Tracing {
  const scale = getTracingScale(tracing, plan);
  return {
    ...tracing,
    anchors: { ...tracing.anchors, ...getAnchors(plan, scale) },
    fallbackScale: scale * factor,
  };
}
