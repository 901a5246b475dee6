import { getRangeError, parseSize } from '@/domain/units';
import { LIMITS } from '@/types/limits.generated';
import type { Units } from '@/types/plan';

const WIDTH_RANGE = { min: LIMITS.minObjectWidthCm, max: LIMITS.maxObjectWidthCm };

/** An empty field is valid: both members are then `null`. */
export function readObjectWidth(
  text: string,
  units: Units,
): { widthCm: number | null; error: string | null } {
  if (text.trim() === '') return { widthCm: null, error: null };
  const widthCm = parseSize(text, units);
  if (widthCm === null) {
    const example = units === 'metric' ? '85 or 1.2 m' : '34 or 2 ft 10 in';
    return { widthCm: null, error: `Type a width, such as ${example}.` };
  }
  const error = getRangeError(widthCm, WIDTH_RANGE, { kind: 'size', units });
  // `getRangeError` tolerates a rounding error above the maximum, and the server does not.
  return { widthCm: error ? null : Math.min(widthCm, WIDTH_RANGE.max), error };
}
