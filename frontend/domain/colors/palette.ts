export interface NamedColor {
  name: string;
  /** `#RRGGBB` in upper case. */
  hex: string;
}

export interface Palette {
  name: string;
  /** Fourteen colours: two rows of seven, each from light to dark. */
  colors: NamedColor[];
}

export function createPalette(name: string, hexByName: Record<string, string>): Palette {
  return { name, colors: Object.entries(hexByName).map(([colorName, hex]) => ({ name: colorName, hex })) };
}
