import { convertHsvToRgb, convertRgbToHsv, parseHex, serializeHex, type Rgb } from 'culori/fn';

/** `hueDeg` is 0 to 360; `saturation` and `value` are 0 to 1. */
export interface HsvColor {
  hueDeg: number;
  saturation: number;
  value: number;
}

/** `color` must be a valid hex colour. */
export function toRgb(color: string): Rgb {
  const rgb = parseHex(color);
  if (!rgb) throw new RangeError(`color must be a hex colour, received "${color}"`);
  return rgb;
}

/** `#RRGGBB` in upper case, the stored form. */
export function toHex(rgb: Rgb): string {
  return serializeHex(rgb).toUpperCase();
}

/** Reads three or six hex digits, with or without `#`. Returns the stored form, or `null`. */
export function parseHexColor(text: string): string | null {
  const digits = /^#?([0-9a-f]{3}|[0-9a-f]{6})$/i.exec(text.trim())?.[1];
  return digits ? toHex(toRgb(`#${digits}`)) : null;
}

export function convertHexToHsv(color: string): HsvColor {
  const { h = 0, s, v } = convertRgbToHsv(toRgb(color));
  return { hueDeg: h, saturation: s, value: v };
}

export function convertHsvToHex({ hueDeg, saturation, value }: HsvColor): string {
  return toHex(convertHsvToRgb({ h: hueDeg, s: saturation, v: value }));
}
