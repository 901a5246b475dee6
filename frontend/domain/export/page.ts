import {
  estimateTextWidthPx,
  type ColorRole,
  type Shape,
  type ViewSize,
  type ViewTransform,
} from '@/domain/drawing';
import type { Point } from '@/domain/geometry';

/** One line of text. `y` is the middle of the line, and `x` is where `align` attaches it. */
export interface PageText extends Point {
  text: string;
  align: 'left' | 'center' | 'right';
  fontSize: number;
  isBold: boolean;
  color: string;
  /** About (`x`, `y`). Only centred text is rotated. */
  angleDeg: number;
}

export interface PageLayer {
  /** Every colour is `#RRGGBB`. */
  shapes: Shape[];
  transform: ViewTransform;
}

/** A page in page units, which take the place of screen points for labels and line widths. Text is on top. */
export interface Page extends ViewSize {
  layers: PageLayer[];
  texts: PageText[];
}

/** Shapes and text in page units. */
export interface Marks {
  shapes: Shape[];
  texts: PageText[];
}

export const INK = { text: '#0F172A', secondary: '#475569', rule: '#CBD5E1', paper: '#FFFFFF' };

/** Paper is white in both themes. */
const PAPER_PALETTE: Partial<Record<string, string>> = {
  canvas: INK.paper,
  windowFill: INK.paper,
  wall: '#1E293B',
  glazing: '#60A5FA',
  dimension: INK.secondary,
  accent: INK.text,
  guide: INK.secondary,
  highlight: INK.secondary,
} satisfies Record<ColorRole, string>;

export function getPaperColor(color: string): string {
  return PAPER_PALETTE[color] ?? color;
}

export function createLayer(
  shapes: readonly Shape[],
  transform: ViewTransform = { scale: 1, offsetX: 0, offsetY: 0 },
): PageLayer {
  return { shapes: shapes.map((shape) => ({ ...shape, color: getPaperColor(shape.color) })), transform };
}

export function combineMarks(marksList: readonly Marks[]): Marks {
  return {
    shapes: marksList.flatMap(({ shapes }) => shapes),
    texts: marksList.flatMap(({ texts }) => texts),
  };
}

type TextOptions = Partial<Omit<PageText, 'text' | 'x' | 'y'>> & { maxWidth?: number };

/** Text that is wider than `maxWidth` is set smaller, so that a name is never cut. */
export function createText(
  text: string,
  { x, y }: Point,
  { maxWidth = Infinity, fontSize = 13, ...options }: TextOptions = {},
): PageText {
  const width = estimateTextWidthPx(text, { fontSize, lineHeight: fontSize });
  return {
    text,
    x,
    y,
    align: 'left',
    isBold: false,
    color: INK.text,
    angleDeg: 0,
    ...options,
    fontSize: fontSize * Math.min(1, maxWidth / width),
  };
}

export function getRectangle(x: number, y: number, width: number, height: number): Point[] {
  return [
    { x, y },
    { x: x + width, y },
    { x: x + width, y: y + height },
    { x, y: y + height },
  ];
}
