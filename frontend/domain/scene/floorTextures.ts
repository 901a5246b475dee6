import {
  PARQUET_LENGTH_CM,
  PARQUET_WIDTH_CM,
  PLANK_LENGTH_CM,
  PLANK_ROWS_PER_REPEAT,
  PLANK_WIDTH_CM,
  TILE_SIZE_CM,
} from '@/domain/drawing/floorPatterns';

import type { FloorPatternName } from './types';

/** One repeat of a floor's pattern. */
export interface FloorTexture {
  widthCm: number;
  heightCm: number;
  /** The turn of the repeat from the room's longest edge. */
  angleDeg: number;
  /** The side of the square image. Its cost is paid on the phone, pixel by pixel. */
  sizePx: number;
  /** The factor on the floor's colour at a point of the repeat. It averages about 1. */
  getBrightness(xCm: number, yCm: number): number;
}

/** The brightness that a pixel value of 255 stands for. */
export const MAX_FLOOR_BRIGHTNESS = 1.25;

const PLANK_ROW_COUNT = 2 * PLANK_ROWS_PER_REPEAT;
/** Each row's joint lies this many steps on from the last, as in the drawing's hatch. */
const PLANK_STAGGER_STEPS = 3;
const PARQUET_BLOCK_CELLS = PARQUET_LENGTH_CM / PARQUET_WIDTH_CM;
const PARQUET_REPEAT_CELLS = 2 * PARQUET_BLOCK_CELLS;
const TILES_PER_REPEAT = 2;

/** A repeatable value from -0.5 to 0.5 for two integers. */
function getHash(a: number, b: number): number {
  const mixed = Math.imul(a + 31, 374761393) ^ Math.imul(b + 17, 668265263);
  return (Math.imul(mixed ^ (mixed >>> 13), 1274126177) >>> 8) / 2 ** 24 - 0.5;
}

/** Smooth noise on a unit grid that repeats after `period` cells. */
function getNoise(x: number, y: number, period: number): number {
  const column = Math.floor(x);
  const row = Math.floor(y);
  const nextColumn = (column + 1) % period;
  const nextRow = (row + 1) % period;
  const upper = getHash(column, row) * (column + 1 - x) + getHash(nextColumn, row) * (x - column);
  const lower = getHash(column, nextRow) * (column + 1 - x) + getHash(nextColumn, nextRow) * (x - column);
  return upper * (row + 1 - y) + lower * (y - row);
}

/** 1 on a joint that lies at 0 and at `sizeCm`, falling to 0 within `halfWidthCm` of it. */
function getJointCoverage(offsetCm: number, sizeCm: number, halfWidthCm: number): number {
  return Math.max(0, 1 - Math.min(offsetCm, sizeCm - offsetCm) / halfWidthCm);
}

/** A board with its own tone and a grain along its length. */
function getBoardBrightness(
  boardIndex: number,
  alongCm: number,
  acrossCm: number,
  jointCoverage: number,
): number {
  const tone = 0.17 * getHash(boardIndex, 1);
  const grain =
    0.09 * getHash(boardIndex, Math.floor(acrossCm / 0.7)) * Math.sin(alongCm / 28 + acrossCm / 3);
  return (1.01 + tone + grain) * (1 - 0.4 * jointCoverage);
}

function getPlankBrightness(xCm: number, yCm: number): number {
  const row = Math.floor(yCm / PLANK_WIDTH_CM);
  const jointCm =
    (((row * PLANK_STAGGER_STEPS) % PLANK_ROWS_PER_REPEAT) * PLANK_LENGTH_CM) / PLANK_ROWS_PER_REPEAT;
  const alongCm = (xCm - jointCm + PLANK_LENGTH_CM) % PLANK_LENGTH_CM;
  const acrossCm = yCm % PLANK_WIDTH_CM;
  const jointCoverage = Math.max(
    getJointCoverage(alongCm, PLANK_LENGTH_CM, 0.6),
    getJointCoverage(acrossCm, PLANK_WIDTH_CM, 0.7),
  );
  return getBoardBrightness(row, alongCm, acrossCm, jointCoverage);
}

function getHerringboneBrightness(xCm: number, yCm: number): number {
  const column = Math.floor(xCm / PARQUET_WIDTH_CM);
  const row = Math.floor(yCm / PARQUET_WIDTH_CM);
  const phase = (column - row + PARQUET_REPEAT_CELLS) % PARQUET_REPEAT_CELLS;
  const isAlongX = phase < PARQUET_BLOCK_CELLS;
  const cellIndex = isAlongX ? phase : PARQUET_REPEAT_CELLS - 1 - phase;
  const alongCm = cellIndex * PARQUET_WIDTH_CM + ((isAlongX ? xCm : yCm) % PARQUET_WIDTH_CM);
  const acrossCm = (isAlongX ? yCm : xCm) % PARQUET_WIDTH_CM;
  const jointCoverage = Math.max(
    getJointCoverage(alongCm, PARQUET_LENGTH_CM, 0.55),
    getJointCoverage(acrossCm, PARQUET_WIDTH_CM, 0.55),
  );
  const brightness = getBoardBrightness(
    isAlongX ? row : PARQUET_REPEAT_CELLS + column,
    alongCm,
    acrossCm,
    jointCoverage,
  );
  return brightness + (isAlongX ? 0.025 : -0.025);
}

function getTileBrightness(xCm: number, yCm: number): number {
  const tone = 0.05 * getHash(Math.floor(xCm / TILE_SIZE_CM), Math.floor(yCm / TILE_SIZE_CM));
  const groutCoverage = Math.max(
    getJointCoverage(xCm % TILE_SIZE_CM, TILE_SIZE_CM, 0.6),
    getJointCoverage(yCm % TILE_SIZE_CM, TILE_SIZE_CM, 0.6),
  );
  return (1.01 + tone) * (1 - 0.42 * groutCoverage);
}

export const FLOOR_TEXTURES: Record<FloorPatternName, FloorTexture> = {
  planks: {
    widthCm: PLANK_LENGTH_CM,
    heightCm: PLANK_ROW_COUNT * PLANK_WIDTH_CM,
    angleDeg: 0,
    sizePx: 256,
    getBrightness: getPlankBrightness,
  },
  herringbone: {
    widthCm: 2 * PARQUET_LENGTH_CM,
    heightCm: 2 * PARQUET_LENGTH_CM,
    angleDeg: 45,
    sizePx: 256,
    getBrightness: getHerringboneBrightness,
  },
  tiles: {
    widthCm: TILES_PER_REPEAT * TILE_SIZE_CM,
    heightCm: TILES_PER_REPEAT * TILE_SIZE_CM,
    angleDeg: 0,
    sizePx: 128,
    getBrightness: getTileBrightness,
  },
  carpet: {
    widthCm: 64,
    heightCm: 64,
    sizePx: 128,
    angleDeg: 0,
    getBrightness: (x, y) =>
      1 + 0.26 * getHash(Math.floor(x * 2), Math.floor(y * 2)) + 0.07 * getNoise(x / 4, y / 4, 16),
  },
  concrete: {
    widthCm: 240,
    heightCm: 240,
    sizePx: 128,
    angleDeg: 0,
    getBrightness: (x, y) =>
      1 + 0.12 * getNoise(x / 40, y / 40, 6) + 0.07 * getHash(Math.floor(x), Math.floor(y)),
  },
};

/** Square, row by row, as grey linear RGBA. */
export function createFloorPixels(pattern: FloorPatternName): Uint8Array {
  const { widthCm, heightCm, sizePx: size, getBrightness } = FLOOR_TEXTURES[pattern];
  const pixels = new Uint8Array(size * size * 4).fill(255);
  for (let row = 0, offset = 0; row < size; row++) {
    for (let column = 0; column < size; column++, offset += 4) {
      const brightness = getBrightness(((column + 0.5) * widthCm) / size, ((row + 0.5) * heightCm) / size);
      pixels[offset] = pixels[offset + 1] = pixels[offset + 2] = (255 * brightness) / MAX_FLOOR_BRIGHTNESS;
    }
  }
  return pixels;
}
