import type { LengthUnit } from './conversion';

/** One number and its unit. `12' 6` has two terms, and the second has no unit. */
export interface LengthTerm {
  value: number;
  unit: LengthUnit | null;
  hasDecimalSeparator: boolean;
}

const FRACTION_BY_GLYPH: Record<string, string> = {
  '¼': '1/4',
  '½': '1/2',
  '¾': '3/4',
  '⅛': '1/8',
  '⅜': '3/8',
  '⅝': '5/8',
  '⅞': '7/8',
};

const UNIT_PATTERNS: [LengthUnit, RegExp][] = [
  ['mm', /^(mm|millimet(re|er)s?)$/],
  ['cm', /^(cms?|centimet(re|er)s?)$/],
  ['m', /^(m|met(re|er)s?)$/],
  ['in', /^("|ins?|inch(es)?)$/],
  ['ft', /^('|ft|foot|feet)$/],
];

/** Groups: whole part, numerator and denominator of a fraction; or a decimal number; then the unit. */
const TERM_PATTERN = /^(?:(?:(\d+)[ -])?(\d+)\/(\d+)|(\d+[.,]?\d*|[.,]\d+)) ?([a-z]+|['"])? ?/;

const MAX_TEXT_LENGTH = 64;

function normalizeText(text: string): string {
  return (
    text
      .toLowerCase()
      .replace(/[‘’′´`]/g, "'")
      .replace(/[“”″]|''/g, '"')
      .replace(/[¼½¾⅛⅜⅝⅞]/g, (glyph) => ` ${FRACTION_BY_GLYPH[glyph]}`)
      .replace(/\s+/g, ' ')
      .replace(/ ?[/⁄] ?/g, '/')
      // Abbreviation stops (`12 ft. 6 in.`) and the architectural hyphen (`12'-6"`).
      .replace(/(ft|in)\./g, '$1 ')
      .replace(/('|ft) ?- ?(?=\d)/, '$1 ')
      // In `4,000 mm` the comma groups thousands: nobody measures to a thousandth of a centimetre.
      .replace(/(\d),(\d{3}) ?(?=mm|cm)/, '$1$2')
      .replace(/ +/g, ' ')
      .trim()
  );
}

function findUnit(unitText: string): LengthUnit | undefined {
  return UNIT_PATTERNS.find(([, pattern]) => pattern.test(unitText))?.[0];
}

/** Splits `text` into terms. Returns `null` if any part of it is neither a number nor a known unit. */
export function parseLengthTerms(text: string): LengthTerm[] | null {
  if (text.length > MAX_TEXT_LENGTH) return null;
  const terms: LengthTerm[] = [];
  let remainingText = normalizeText(text);
  while (remainingText !== '') {
    const match = TERM_PATTERN.exec(remainingText);
    if (!match) return null;
    const [matchedText, whole = '0', numerator, denominator, decimal, unitText] = match;
    const unit = unitText ? findUnit(unitText) : null;
    const value = decimal
      ? Number(decimal.replace(',', '.'))
      : Number(whole) + Number(numerator) / Number(denominator);
    if (unit === undefined || !Number.isFinite(value)) return null;
    terms.push({ value, unit, hasDecimalSeparator: /[.,]/.test(decimal ?? '') });
    remainingText = remainingText.slice(matchedText.length);
  }
  return terms;
}
