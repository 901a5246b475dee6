import type { Units } from '@/types/plan';

import type { LengthUnit } from './conversion';
import { formatAngle, formatLength, formatSize } from './format';
import { parseLength, type LengthKind } from './parseLength';

type DigitKey = '0' | '1' | '2' | '3' | '4' | '5' | '6' | '7' | '8' | '9';
type UnitKey = 'cm' | 'm' | 'ft' | 'in';
type FractionKey = '¼' | '½' | '¾';
type CharacterKey = DigitKey | UnitKey | FractionKey | '.';
export type KeypadKey = CharacterKey | 'backspace';

/** The keys typed so far, or `null` while the field is unedited and shows its stored value. */
export type KeypadInput = readonly CharacterKey[] | null;

/** What a field holds. Its value is in centimetres, or in degrees for an `angle`. */
export interface Quantity {
  kind: LengthKind | 'angle';
  units: Units;
}

export interface ValueRange {
  min: number;
  max: number;
}

export interface KeypadReading {
  value: number;
  impliedUnit?: LengthUnit | null;
  /** Follows the typed text and shows how it was read, such as `cm = 4.00 m`. */
  explanation: string;
}

const MAX_KEY_COUNT = 8;
/** A range that is derived from geometry carries rounding error. */
const RANGE_TOLERANCE = 0.005;
const UNIT_TEXT: Record<UnitKey, string> = { cm: ' cm ', m: ' m ', ft: "' ", in: '" ' };

function isUnitKey(key: KeypadKey | undefined): key is UnitKey {
  return key !== undefined && key in UNIT_TEXT;
}

function isFractionKey(key: KeypadKey | undefined): key is FractionKey {
  return key === '¼' || key === '½' || key === '¾';
}

export function getInputText(keys: readonly CharacterKey[]): string {
  return keys
    .map((key) => (isUnitKey(key) ? UNIT_TEXT[key] : key))
    .join('')
    .trim();
}

export function formatQuantity(value: number, { kind, units }: Quantity): string {
  if (kind === 'angle') return formatAngle(value);
  return kind === 'wallLength' ? formatLength(value, units) : formatSize(value, units);
}

/** Returns `null` while the field is unedited or empty. */
export function readInput(input: KeypadInput, quantity: Quantity): KeypadReading | null {
  if (!input?.length) return null;
  const text = getInputText(input);
  if (quantity.kind === 'angle') {
    return Number.isNaN(Number(text)) ? null : { value: Number(text), explanation: 'degrees' };
  }
  const parsed = parseLength(text, quantity.units, quantity.kind);
  if (!parsed) return null;
  const label = formatQuantity(parsed.lengthCm, quantity);
  const impliedUnit = parsed.impliedUnit ?? '';
  const isLabelRedundant = label === `${text} ${impliedUnit}`.trim();
  return {
    value: parsed.lengthCm,
    impliedUnit: parsed.impliedUnit,
    explanation: isLabelRedundant ? impliedUnit : `${impliedUnit} = ${label}`.trim(),
  };
}

function appendKey(keys: readonly CharacterKey[], key: CharacterKey): readonly CharacterKey[] {
  const lastKey = keys[keys.length - 1];
  const replacesLastKey =
    (isUnitKey(key) && isUnitKey(lastKey)) || (isFractionKey(key) && isFractionKey(lastKey));
  if (replacesLastKey) return [...keys.slice(0, -1), key];
  return key === '.' && keys.length === 0 ? ['0', key] : [...keys, key];
}

/** The first key replaces the stored value. A key that would make the text unreadable is ignored. */
export function applyKey(input: KeypadInput, key: KeypadKey, quantity: Quantity): KeypadInput {
  const keys = input ?? [];
  if (key === 'backspace') return keys.slice(0, -1);
  const nextKeys = appendKey(keys, key);
  return nextKeys.length <= MAX_KEY_COUNT && readInput(nextKeys, quantity) ? nextKeys : input;
}

/** A sentence for the user that names the limit which `value` breaks, or `null` if it is in `range`. */
export function getRangeError(value: number, range: ValueRange, quantity: Quantity): string | null {
  const limitQuantity: Quantity = quantity.kind === 'angle' ? quantity : { ...quantity, kind: 'size' };
  if (value < range.min) return `Enter at least ${formatQuantity(range.min, limitQuantity)}.`;
  if (value > range.max + RANGE_TOLERANCE)
    return `Enter at most ${formatQuantity(range.max, limitQuantity)}.`;
  return null;
}
