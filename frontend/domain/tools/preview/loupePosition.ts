import { clampNumber, getDistance, type Bounds, type Point } from '@/domain/geometry';

export const LOUPE_RADIUS_PX = 50;
/** The least distance from the loupe's centre to the finger, and to a length label. */
const FINGER_CLEARANCE_PX = 92;
const LABEL_CLEARANCE_PX = 96;
const EDGE_MARGIN_PX = 8;

/** In order of preference. None is below the finger, where the hand is. */
const CANDIDATE_OFFSETS: Point[] = [
  { x: 0, y: -116 },
  { x: -84, y: -96 },
  { x: 84, y: -96 },
  { x: -124, y: 0 },
  { x: 124, y: 0 },
];

/** The screen point for the loupe: inside `area`, away from the finger, and off the labels if possible. */
export function getLoupeCenter(finger: Point, labelCenters: readonly Point[], area: Bounds): Point {
  const margin = LOUPE_RADIUS_PX + EDGE_MARGIN_PX;
  const candidates = CANDIDATE_OFFSETS.map((offset) => ({
    x: clampNumber(finger.x + offset.x, area.minX + margin, area.maxX - margin),
    y: clampNumber(finger.y + offset.y, area.minY + margin, area.maxY - margin),
  }));
  const offFinger = candidates.filter((center) => getDistance(center, finger) >= FINGER_CLEARANCE_PX);
  const offLabels = offFinger.find((center) =>
    labelCenters.every((label) => getDistance(center, label) >= LABEL_CLEARANCE_PX),
  );
  return offLabels ?? offFinger.at(0) ?? candidates[0];
}
