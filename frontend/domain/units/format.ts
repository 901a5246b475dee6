import type { Units } from '@/types/plan';

import { CM_PER_FOOT, CM_PER_INCH } from './conversion';

const QUARTER_GLYPHS = ['', '¼', '½', '¾'];
const QUARTERS_PER_FOOT = 48;
/** Sizes below four feet are quoted in inches alone, as doors and windows are sold. */
const MAX_INCHES_ONLY_QUARTERS = 4 * QUARTERS_PER_FOOT;

function toQuarterInches(lengthCm: number): number {
  return Math.round((lengthCm / CM_PER_INCH) * 4);
}

function formatInches(quarterCount: number): string {
  return `${Math.floor(quarterCount / 4)}${QUARTER_GLYPHS[quarterCount % 4]}"`;
}

/** `4.00 m` or `12' 6½"`. Rounding precedes the split into feet, so the inches never reach 12. */
export function formatLength(lengthCm: number, units: Units): string {
  if (units === 'metric') return `${(Math.round(lengthCm) / 100).toFixed(2)} m`;
  const quarterCount = toQuarterInches(lengthCm);
  const feet = Math.floor(quarterCount / QUARTERS_PER_FOOT);
  const inches = formatInches(quarterCount % QUARTERS_PER_FOOT);
  return feet === 0 ? inches : `${feet}' ${inches}`;
}

/** Like `formatLength`, but a small size reads `82 cm` or `32"`. */
export function formatSize(sizeCm: number, units: Units): string {
  if (units === 'metric') {
    const roundedCm = Math.round(sizeCm * 10) / 10;
    return roundedCm < 100 ? `${roundedCm} cm` : formatLength(sizeCm, units);
  }
  const quarterCount = toQuarterInches(sizeCm);
  return quarterCount < MAX_INCHES_ONLY_QUARTERS ? formatInches(quarterCount) : formatLength(sizeCm, units);
}

/** `12.00 m²` or `129.2 ft²`. */
export function formatArea(areaCm2: number, units: Units): string {
  return units === 'metric'
    ? `${(Math.round(areaCm2 / 100) / 100).toFixed(2)} m²`
    : `${(areaCm2 / CM_PER_FOOT ** 2).toFixed(1)} ft²`;
}

/** `90°` or `87.5°`. */
export function formatAngle(angleDeg: number): string {
  return `${Math.round(angleDeg * 10) / 10}°`;
}
