import { toRgb } from './conversion';
import { FLOOR_PALETTES } from './floorPalettes';
import type { Palette } from './palette';
import { WALL_PALETTES } from './wallPalettes';

export type Surface = 'wall' | 'floor';

const PALETTES: Record<Surface, Palette[]> = { wall: WALL_PALETTES, floor: FLOOR_PALETTES };

const STARTER_COLORS: Record<Surface, string[]> = {
  wall: ['#F5F3EE', '#E6DAC3', '#DCA47F', '#8FAE8B', '#A9BAD6', '#334155'],
  floor: ['#EBD9BC', '#C79A5E', '#6F4E37', '#E3DBD0', '#D3E4E8', '#B2B5B5'],
};

export const MAX_RECENT_COLOR_COUNT = 14;

const NAME_BY_HEX = new Map(
  [...WALL_PALETTES, ...FLOOR_PALETTES].flatMap(({ colors }) =>
    colors.map(({ hex, name }) => [hex, name] as const),
  ),
);

const NAMED_RGB_COLORS = [...NAME_BY_HEX].map(([hex, name]) => ({ name, rgb: toRgb(hex) }));

export function getPalettes(surface: Surface): Palette[] {
  return PALETTES[surface];
}

export function findPaletteOfColor(surface: Surface, color: string): Palette | undefined {
  return PALETTES[surface].find(({ colors }) => colors.some(({ hex }) => hex === color));
}

/** The palette name of `color`, or its hex code for a custom colour. */
export function getColorName(color: string): string {
  return NAME_BY_HEX.get(color) ?? color;
}

/** The name of the palette colour closest to `color`, for a screen reader. */
export function getNearestColorName(color: string): string {
  const { r, g, b } = toRgb(color);
  const distances = NAMED_RGB_COLORS.map(({ rgb }) => Math.hypot(rgb.r - r, rgb.g - g, rgb.b - b));
  return NAMED_RGB_COLORS[distances.indexOf(Math.min(...distances))].name;
}

/** Moves `color` to the front, without duplicates. */
export function addRecentColor(recentColors: readonly string[], color: string): string[] {
  return [...new Set([color, ...recentColors])].slice(0, MAX_RECENT_COLOR_COUNT);
}

/** `count` colours for a one-row picker: recent ones, then starters. `currentColor` is always among them. */
export function getQuickColors(
  surface: Surface,
  currentColor: string,
  recentColors: readonly string[],
  count: number,
): string[] {
  const colors = [...new Set([...recentColors, ...STARTER_COLORS[surface]])].slice(0, count);
  return colors.includes(currentColor) ? colors : [currentColor, ...colors.slice(0, count - 1)];
}
