import { clampNumber, getDistance, type Bounds, type Point } from '@/domain/geometry';

export const LOUPE_RADIUS_PX = 50;
/** The least distance from the loupe's centre to the finger, and to a length pill. */
const FINGER_CLEARANCE_PX = 92;
const PILL_CLEARANCE_PX = 58;
/** Any other position needs this much more clearance, so a trembling finger does not flip the loupe. */
const HYSTERESIS_PX = 10;
const EDGE_MARGIN_PX = 8;

/** In order of preference. The hand is below the finger, so the positions there come last. */
const CANDIDATE_OFFSETS: Point[] = [
  { x: 0, y: -116 },
  { x: -92, y: -96 },
  { x: 92, y: -96 },
  { x: -124, y: -24 },
  { x: 124, y: -24 },
  { x: 0, y: -184 },
  { x: -140, y: -140 },
  { x: 140, y: -140 },
  { x: -128, y: 84 },
  { x: 128, y: 84 },
];

export interface LoupePosition {
  center: Point;
  /** Pass it as `previousIndex` on the next frame. */
  index: number;
}

function getDistanceToBounds(point: Point, { minX, minY, maxX, maxY }: Bounds): number {
  return getDistance(point, { x: clampNumber(point.x, minX, maxX), y: clampNumber(point.y, minY, maxY) });
}

/** The screen position of the loupe: inside `area`, away from the finger, and off the pills if possible. */
export function getLoupePosition(
  finger: Point,
  pillBounds: readonly Bounds[],
  area: Bounds,
  previousIndex: number,
): LoupePosition {
  const margin = LOUPE_RADIUS_PX + EDGE_MARGIN_PX;
  const candidates = CANDIDATE_OFFSETS.map((offset, index) => {
    const center = {
      x: clampNumber(finger.x + offset.x, area.minX + margin, area.maxX - margin),
      y: clampNumber(finger.y + offset.y, area.minY + margin, area.maxY - margin),
    };
    const penaltyPx = index === previousIndex ? 0 : HYSTERESIS_PX;
    return {
      center,
      index,
      isOffFinger: getDistance(center, finger) >= FINGER_CLEARANCE_PX + penaltyPx,
      isOffPills: pillBounds.every(
        (bounds) => getDistanceToBounds(center, bounds) >= PILL_CLEARANCE_PX + penaltyPx,
      ),
    };
  });
  const offFinger = candidates.filter(({ isOffFinger }) => isOffFinger);
  const { center, index } =
    offFinger.find(({ isOffPills }) => isOffPills) ?? offFinger.at(0) ?? candidates[0];
  return { center, index };
}
