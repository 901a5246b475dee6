export { convertHexToHsv, convertHsvToHex, parseHexColor, type HsvColor } from './conversion';
export type { NamedColor, Palette } from './palette';
export { getContrastRatio, getReadableInk, isDarkColor, mixColors, shadeColor } from './shading';
export {
  addRecentColor,
  findPaletteOfColor,
  getColorName,
  getNearestColorName,
  getPalettes,
  getQuickColors,
  type Surface,
} from './surfaces';
