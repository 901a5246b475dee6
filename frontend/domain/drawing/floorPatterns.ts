import type { FloorMaterial, Room } from '@/types/plan';

import type { HatchLines } from './hatch';

export interface FloorPattern {
  lines: readonly HatchLines[];
  widthPx: number;
  /** The opacity of black over a light floor. */
  opacity: number;
}

export const PLANK_WIDTH_CM = 18;
export const PLANK_LENGTH_CM = 150;
export const PLANK_ROWS_PER_REPEAT = 5;
export const PARQUET_WIDTH_CM = 14;
export const PARQUET_LENGTH_CM = 70;
export const TILE_SIZE_CM = 30;

/** One dash is the long side of a block followed by the end of the next. */
const PARQUET_DASH = { lengthCm: PARQUET_LENGTH_CM + PARQUET_WIDTH_CM, periodCm: 2 * PARQUET_LENGTH_CM };

const MATERIAL_PATTERNS: Record<FloorMaterial, FloorPattern | null> = {
  plain: null,
  planks: {
    widthPx: 0.75,
    opacity: 0.1,
    lines: [
      { angleDeg: 0, spacingCm: PLANK_WIDTH_CM },
      {
        angleDeg: 90,
        spacingCm: PLANK_LENGTH_CM / PLANK_ROWS_PER_REPEAT,
        dash: {
          lengthCm: PLANK_WIDTH_CM,
          periodCm: PLANK_ROWS_PER_REPEAT * PLANK_WIDTH_CM,
          shiftCm: 2 * PLANK_WIDTH_CM,
        },
      },
    ],
  },
  herringbone: {
    widthPx: 0.75,
    opacity: 0.12,
    lines: [
      {
        angleDeg: 45,
        spacingCm: PARQUET_WIDTH_CM,
        dash: { ...PARQUET_DASH, shiftCm: -PARQUET_WIDTH_CM, startCm: -PARQUET_WIDTH_CM },
      },
      { angleDeg: 135, spacingCm: PARQUET_WIDTH_CM, dash: { ...PARQUET_DASH, shiftCm: PARQUET_WIDTH_CM } },
    ],
  },
  tiles: {
    widthPx: 0.75,
    opacity: 0.1,
    lines: [
      { angleDeg: 0, spacingCm: TILE_SIZE_CM },
      { angleDeg: 90, spacingCm: TILE_SIZE_CM },
    ],
  },
  carpet: {
    widthPx: 1.25,
    opacity: 0.13,
    lines: [{ angleDeg: 45, spacingCm: 13, dash: { lengthCm: 2, periodCm: 13, shiftCm: 0 } }],
  },
  // Periods and shifts with no common factor scatter the flecks.
  concrete: {
    widthPx: 1,
    opacity: 0.17,
    lines: [
      { angleDeg: 17, spacingCm: 37, dash: { lengthCm: 4, periodCm: 71, shiftCm: 29 } },
      { angleDeg: 76, spacingCm: 43, dash: { lengthCm: 2.5, periodCm: 59, shiftCm: 23 } },
      { angleDeg: 133, spacingCm: 31, dash: { lengthCm: 1.2, periodCm: 47, shiftCm: 19 } },
      { angleDeg: 161, spacingCm: 29, dash: { lengthCm: 1, periodCm: 53, shiftCm: 31 } },
    ],
  },
};

/** Tells an outdoor area with no material from a room. */
const OUTDOOR_PATTERN: FloorPattern = {
  widthPx: 0.75,
  opacity: 0.12,
  lines: [{ angleDeg: 135, spacingCm: 22 }],
};

export function getFloorPattern(room: Pick<Room, 'kind' | 'floorMaterial'>): FloorPattern | null {
  if (room.kind === 'solid') return null;
  return MATERIAL_PATTERNS[room.floorMaterial] ?? (room.kind === 'outdoor' ? OUTDOOR_PATTERN : null);
}
