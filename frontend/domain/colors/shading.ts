import { convertRgbToLrgb, lerp } from 'culori/fn';

import { toHex, toRgb } from './conversion';

const DARK_INK = '#0F172A';
const LIGHT_INK = '#FFFFFF';
const BLACK = '#000000';
const MIN_TEXT_CONTRAST = 4.5;

/** Interpolates in sRGB. A `ratio` of 0 gives `from` and 1 gives `to`. */
export function mixColors(from: string, to: string, ratio: number): string {
  const start = toRgb(from);
  const end = toRgb(to);
  return toHex({
    mode: 'rgb',
    r: lerp(start.r, end.r, ratio),
    g: lerp(start.g, end.g, ratio),
    b: lerp(start.b, end.b, ratio),
  });
}

/** A negative `amount` (down to -1) mixes in black, and a positive one (up to 1) white. */
export function shadeColor(color: string, amount: number): string {
  return mixColors(color, amount < 0 ? BLACK : LIGHT_INK, Math.abs(amount));
}

/** WCAG relative luminance. culori's own needs colour modes registered globally. */
function getLuminance(color: string): number {
  const { r, g, b } = convertRgbToLrgb(toRgb(color));
  return 0.2126 * r + 0.7152 * g + 0.0722 * b;
}

/** The WCAG contrast ratio, from 1 to 21. */
export function getContrastRatio(colorA: string, colorB: string): number {
  const luminances = [getLuminance(colorA), getLuminance(colorB)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

/** True if white text contrasts with `color` more than black text does. */
export function isDarkColor(color: string): boolean {
  return getContrastRatio(color, LIGHT_INK) > getContrastRatio(color, BLACK);
}

/** A text colour with a contrast of at least 4.5 on `background`. */
export function getReadableInk(background: string): string {
  if (isDarkColor(background)) return LIGHT_INK;
  return getContrastRatio(background, DARK_INK) >= MIN_TEXT_CONTRAST ? DARK_INK : BLACK;
}
