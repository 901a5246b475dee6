/** A colour that the renderer takes from its theme. */
export type ColorRole =
  'canvas' | 'wall' | 'windowFill' | 'glazing' | 'dimension' | 'accent' | 'guide' | 'highlight';

/** A role, or a `#RRGGBB` colour that is the same in every theme. */
export type ShapeColor = ColorRole | (string & {});

/** Painting order, lowest first. */
export const LAYERS = {
  floor: 0,
  threshold: 1,
  texture: 2,
  paint: 3,
  /** Items take the fractions from here up to the next layer. */
  item: 4,
  infill: 5,
  wall: 6,
  symbol: 7,
  overlay: 8,
} as const;

interface ShapeBase {
  /** Equal for shapes that differ only in `path`, which can therefore be merged. */
  readonly styleKey: string;
  readonly layer: number;
  /** SVG path data in plan centimetres. */
  readonly path: string;
  readonly color: ShapeColor;
  readonly opacity: number;
}

export interface FillShape extends ShapeBase {
  readonly type: 'fill';
}

/** Width and dashes are in screen points, so they are the same at every zoom. */
export interface StrokeShape extends ShapeBase {
  readonly type: 'stroke';
  readonly widthPx: number;
  readonly dashPx?: readonly [number, number];
  /** The view scale at which the stroke starts to fade in. */
  readonly minScale: number;
}

export type Shape = FillShape | StrokeShape;

export interface StrokeOptions {
  widthPx: number;
  dashPx?: readonly [number, number];
  opacity?: number;
  minScale?: number;
}

export function fillPath(path: string, layer: number, color: ShapeColor, opacity = 1): FillShape {
  return { type: 'fill', styleKey: `${layer} fill ${color} ${opacity}`, layer, path, color, opacity };
}

export function strokePath(
  path: string,
  layer: number,
  color: ShapeColor,
  { widthPx, dashPx, opacity = 1, minScale = 0 }: StrokeOptions,
): StrokeShape {
  const styleKey = `${layer} stroke ${color} ${opacity} ${widthPx} ${dashPx ?? 'solid'} ${minScale}`;
  return { type: 'stroke', styleKey, layer, path, color, opacity, widthPx, dashPx, minScale };
}

/**
 * Concatenates shapes of equal style and sorts them by layer, fills before strokes. Polygons that abut
 * within one path are antialiased together, so no seam shows between them.
 */
export function mergeShapes(shapeLists: readonly (readonly Shape[])[]): Shape[] {
  const groups = new Map<string, { shape: Shape; paths: string[] }>();
  for (let listIndex = 0; listIndex < shapeLists.length; listIndex++) {
    const shapes = shapeLists[listIndex];
    for (let index = 0; index < shapes.length; index++) {
      const shape = shapes[index];
      const group = groups.get(shape.styleKey);
      if (group) group.paths.push(shape.path);
      else groups.set(shape.styleKey, { shape, paths: [shape.path] });
    }
  }
  return Array.from(groups.values(), ({ shape, paths }) => ({ ...shape, path: paths.join('') }))
    .filter((shape) => shape.path !== '')
    .sort((a, b) => a.layer - b.layer || (a.styleKey < b.styleKey ? -1 : 1));
}

const FADE_SCALE_RATIO = 1.75;

/** The opacity of `stroke` at a view scale: 0 up to `minScale`, then rising to its own opacity. */
export function getStrokeOpacity(stroke: Pick<StrokeShape, 'opacity' | 'minScale'>, scale: number): number {
  'worklet';
  if (stroke.minScale === 0) return stroke.opacity;
  const progress = (scale / stroke.minScale - 1) / (FADE_SCALE_RATIO - 1);
  return stroke.opacity * Math.min(1, Math.max(0, progress));
}
