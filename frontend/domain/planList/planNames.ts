import { LIMITS } from '@/types/limits.generated';

/** Trims, and turns pasted line breaks, control characters and runs of spaces into one space. */
export function normalizePlanName(text: string): string {
  return text.replace(/[\s\u0000-\u001f\u007f-\u009f]+/g, ' ').trim();
}

/** The server counts code points, so an emoji counts once. */
export function findPlanNameError(
  name: string,
  maxLength: number = LIMITS.maxPlanNameLength,
): 'empty' | 'too_long' | null {
  if (name === '') return 'empty';
  return [...name].length > maxLength ? 'too_long' : null;
}

/** `baseName`, or `baseName` with the lowest number that no plan has. */
export function getUnusedPlanName(baseName: string, usedNames: readonly string[]): string {
  let name = baseName;
  for (let number = 2; usedNames.includes(name); number++) name = `${baseName} ${number}`;
  return name;
}
