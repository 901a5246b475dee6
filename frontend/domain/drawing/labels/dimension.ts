import {
  getAngleDeg,
  getDirection,
  getDistance,
  getLeftNormal,
  getMidpoint,
  movePoint,
  scaleVector,
  type Point,
} from '@/domain/geometry';
import type { WallSide } from '@/types/plan';

import type { Dimension, DimensionLine } from './types';
import { estimateTextWidthPx, LABEL_FONTS, LOCK_MARK_WIDTH_PX } from './typography';

export interface DimensionOptions {
  start: Point;
  end: Point;
  text: string;
  /** The side of the segment to draw on. Without one the line lies on the segment. */
  side?: WallSide;
  /** The plan distance to step to `side` first, such as the thickness of a wall. */
  clearanceCm?: number;
  isLocked?: boolean;
}

const PILL_DISTANCE_PX = 26;
const PILL_HEIGHT_PX = 26;
const PILL_PADDING_PX = 10;
const TEXT_PADDING_PX = 3;
/** The least length of line that shows at each end of plain text. */
const MIN_LINE_STUB_PX = 3;
const HALF_TICK_PX = 4;
/** A line this close to vertical reads upward, whichever way it leans. */
const VERTICAL_TOLERANCE_DEG = 0.5;

/** The angle of text along `direction` that is never upside down. */
export function getUprightAngleDeg(direction: Point): number {
  const angleDeg = ((((getAngleDeg(direction) + 90) % 180) + 180) % 180) - 90;
  return angleDeg > 90 - VERTICAL_TOLERANCE_DEG ? -90 : angleDeg;
}

function createDimensionBase(
  { start, end, text, side, clearanceCm = 0, isLocked = false }: DimensionOptions,
  sideDistancePx: number,
): Pick<Dimension, 'line' | 'text' | 'isLocked' | 'anchor' | 'offsetPx' | 'angleDeg'> {
  const direction = getDirection(start, end);
  const normal = scaleVector(getLeftNormal(direction), side === 'right' ? -1 : 1);
  const line: DimensionLine = {
    start: movePoint(start, normal, clearanceCm),
    end: movePoint(end, normal, clearanceCm),
    normal,
    distancePx: side ? sideDistancePx : 0,
  };
  return {
    line,
    text,
    isLocked,
    anchor: getMidpoint(line.start, line.end),
    offsetPx: scaleVector(normal, line.distancePx),
    angleDeg: getUprightAngleDeg(direction),
  };
}

/** An accent pill, shown at every zoom. */
export function createPillDimension(options: DimensionOptions): Dimension {
  const lockWidthPx = options.isLocked ? LOCK_MARK_WIDTH_PX : 0;
  return {
    ...createDimensionBase(options, PILL_DISTANCE_PX),
    variant: 'pill',
    color: 'accent',
    backgroundColor: 'accent',
    widthPx: estimateTextWidthPx(options.text, LABEL_FONTS.pill) + lockWidthPx + 2 * PILL_PADDING_PX,
    heightPx: PILL_HEIGHT_PX,
    minScale: 0,
  };
}

/** Text on its line, shown once it fits between the ticks. */
export function createPlainDimension(
  options: DimensionOptions,
  colors: Pick<Dimension, 'color' | 'backgroundColor'>,
  distancePx: number,
): Dimension {
  const lockWidthPx = options.isLocked ? LOCK_MARK_WIDTH_PX : 0;
  const widthPx = estimateTextWidthPx(options.text, LABEL_FONTS.length) + lockWidthPx + 2 * TEXT_PADDING_PX;
  return {
    ...createDimensionBase(options, distancePx),
    ...colors,
    variant: 'plain',
    widthPx,
    heightPx: LABEL_FONTS.length.lineHeight,
    minScale: (widthPx + 2 * MIN_LINE_STUB_PX) / getDistance(options.start, options.end),
  };
}

function formatSegment(x: number, y: number, deltaX: number, deltaY: number): string {
  'worklet';
  return `M${x.toFixed(1)} ${y.toFixed(1)}l${deltaX.toFixed(1)} ${deltaY.toFixed(1)}`;
}

/** SVG path data of the lines and ticks of the plain `dimensions` shown at `scale`, in points from the plan origin. */
export function getDimensionPath(dimensions: readonly Dimension[], scale: number): string {
  'worklet';
  let path = '';
  for (const { line, minScale } of dimensions) {
    if (scale < minScale) continue;
    const { start, end, normal, distancePx } = line;
    const x = start.x * scale + normal.x * distancePx;
    const y = start.y * scale + normal.y * distancePx;
    const deltaX = (end.x - start.x) * scale;
    const deltaY = (end.y - start.y) * scale;
    const tickX = normal.x * HALF_TICK_PX;
    const tickY = normal.y * HALF_TICK_PX;
    path +=
      formatSegment(x, y, deltaX, deltaY) +
      formatSegment(x - tickX, y - tickY, 2 * tickX, 2 * tickY) +
      formatSegment(x + deltaX - tickX, y + deltaY - tickY, 2 * tickX, 2 * tickY);
  }
  return path;
}
