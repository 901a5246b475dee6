import type { Units } from '@/types/plan';

import { CM_PER_UNIT, type LengthUnit } from './conversion';
import { parseLengthTerms, type LengthTerm } from './lengthTerms';

/** Selects the unit of a bare number: feet or metres are implied only for a `wallLength`. */
export type LengthKind = 'wallLength' | 'size';

export interface ParsedLength {
  lengthCm: number;
  /** The unit that was assumed for the last number, or `null` if the text names it. */
  impliedUnit: LengthUnit | null;
}

const SUBUNIT: Partial<Record<LengthUnit, LengthUnit>> = { m: 'cm', cm: 'mm', ft: 'in' };

const MAX_BARE_METRES = 10;

function getBareUnit(term: LengthTerm, units: Units, kind: LengthKind): LengthUnit {
  if (units === 'imperial') return kind === 'wallLength' ? 'ft' : 'in';
  const isMetres = kind === 'wallLength' && term.hasDecimalSeparator && term.value < MAX_BARE_METRES;
  return isMetres ? 'm' : 'cm';
}

/** Removes binary floating-point error, so that `12'6"` is exactly 381. */
function roundCm(lengthCm: number): number {
  return Math.round(lengthCm * 1e6) / 1e6;
}

function parseCompoundLength(major: LengthTerm, minor: LengthTerm, units: Units): ParsedLength | null {
  const majorUnit = major.unit ?? (units === 'imperial' ? 'ft' : null);
  const minorUnit = majorUnit && SUBUNIT[majorUnit];
  if (!majorUnit || !minorUnit || major.hasDecimalSeparator) return null;
  if (minor.unit !== null && minor.unit !== minorUnit) return null;
  return {
    lengthCm: roundCm(major.value * CM_PER_UNIT[majorUnit] + minor.value * CM_PER_UNIT[minorUnit]),
    impliedUnit: minor.unit ? null : minorUnit,
  };
}

/** Reads a non-negative length. Range checks are the caller's. */
export function parseLength(text: string, units: Units, kind: LengthKind): ParsedLength | null {
  const terms = parseLengthTerms(text);
  if (terms?.length === 2) return parseCompoundLength(terms[0], terms[1], units);
  if (terms?.length !== 1) return null;
  const [term] = terms;
  const unit = term.unit ?? getBareUnit(term, units, kind);
  return { lengthCm: roundCm(term.value * CM_PER_UNIT[unit]), impliedUnit: term.unit ? null : unit };
}

/** Centimetres, or `null`. A bare number is feet, centimetres, or metres if under 10 with decimals. */
export function parseWallLength(text: string, units: Units): number | null {
  return parseLength(text, units, 'wallLength')?.lengthCm ?? null;
}

/** Centimetres, or `null`, for a thickness, an opening or an item. A bare number is centimetres or inches. */
export function parseSize(text: string, units: Units): number | null {
  return parseLength(text, units, 'size')?.lengthCm ?? null;
}
