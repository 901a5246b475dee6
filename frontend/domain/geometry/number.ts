const COORDINATE_STEPS_PER_CM = 10_000;

export function clampNumber(value: number, min: number, max: number): number {
  return Math.min(Math.max(value, min), max);
}

/** Rounds to the stored precision of 0.0001 cm. Never returns -0, which JSON would not preserve. */
export function roundCoordinate(valueCm: number): number {
  return Math.round(valueCm * COORDINATE_STEPS_PER_CM) / COORDINATE_STEPS_PER_CM + 0;
}
