import {
  createPillDimension,
  getLabelCenter,
  type DimensionOptions,
  type ViewTransform,
} from '@/domain/drawing';
import { doBoundsIntersect, getDistance, toRadians, type Bounds } from '@/domain/geometry';
import { getOppositeSide } from '@/domain/plan';
import { formatAngle, formatLength, formatSize } from '@/domain/units';
import type { Units } from '@/types/plan';

import type { LiveDimension, Tape } from '../types';

export interface LivePill {
  options: DimensionOptions;
  screenBounds: Bounds;
}

function createPill(options: DimensionOptions, transform: ViewTransform): LivePill {
  const pill = createPillDimension(options);
  const { x, y } = getLabelCenter(pill, transform);
  const cosine = Math.abs(Math.cos(toRadians(pill.angleDeg)));
  const sine = Math.abs(Math.sin(toRadians(pill.angleDeg)));
  const halfWidth = (pill.widthPx * cosine + pill.heightPx * sine) / 2;
  const halfHeight = (pill.widthPx * sine + pill.heightPx * cosine) / 2;
  return {
    options,
    screenBounds: { minX: x - halfWidth, minY: y - halfHeight, maxX: x + halfWidth, maxY: y + halfHeight },
  };
}

function getPillOptions(dimension: LiveDimension, isBehindWall: boolean, units: Units): DimensionOptions {
  const { start, end, side, thicknessCm, angleDeg, isSize } = dimension;
  const length = (isSize ? formatSize : formatLength)(getDistance(start, end), units);
  return {
    start,
    end,
    text: angleDeg === undefined ? length : `${length} · ${formatAngle(angleDeg)}`,
    side: isBehindWall ? getOppositeSide(side) : side,
    clearanceCm: isBehindWall ? thicknessCm : 0,
  };
}

/** A pill that would overlap an earlier one or leave the screen's width changes to the wall's other side. */
export function layoutLivePills(
  dimensions: readonly LiveDimension[],
  units: Units,
  transform: ViewTransform,
  viewWidthPx: number,
): LivePill[] {
  const pills: LivePill[] = [];
  const isClear = ({ screenBounds }: LivePill) =>
    screenBounds.minX >= 0 &&
    screenBounds.maxX <= viewWidthPx &&
    !pills.some((other) => doBoundsIntersect(other.screenBounds, screenBounds));
  for (const dimension of dimensions) {
    const candidates = [dimension.isBehindWall, !dimension.isBehindWall].map((isBehindWall) =>
      createPill(getPillOptions(dimension, isBehindWall, units), transform),
    );
    pills.push(candidates.find(isClear) ?? candidates[0]);
  }
  return pills;
}

/** The tape's pill, or `null` until the tape has two ends. */
export function getTapePill({ start, end }: Tape, units: Units, transform: ViewTransform): LivePill | null {
  return end && createPill({ start, end, text: formatLength(getDistance(start, end), units) }, transform);
}
