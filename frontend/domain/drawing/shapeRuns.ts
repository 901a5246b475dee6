import type { Shape, StrokeShape } from './shape';

/** Consecutive shapes whose strokes scale alike. `stroke` is the first of those, or `null` if all are fills. */
export interface ShapeRun {
  /** Equal for runs whose strokes scale alike. */
  styleKey: string;
  stroke: StrokeShape | null;
  shapes: Shape[];
}

/** Furniture alternates fills and outlines dozens of times, and a zoom then still rescales only one group. */
export function groupShapeRuns(shapes: readonly Shape[]): ShapeRun[] {
  let run: ShapeRun = { styleKey: 'fill', stroke: null, shapes: [] };
  const runs = [run];
  for (const shape of shapes) {
    if (shape.type === 'stroke') {
      const styleKey = `${shape.widthPx} ${shape.dashPx ?? 'solid'} ${shape.opacity} ${shape.minScale}`;
      if (styleKey !== run.styleKey) {
        run = { styleKey, stroke: shape, shapes: [] };
        runs.push(run);
      }
    }
    run.shapes.push(shape);
  }
  return runs;
}
