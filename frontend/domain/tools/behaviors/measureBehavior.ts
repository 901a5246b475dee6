import { arePointsClose, getDistance, type Point } from '@/domain/geometry';

import { TOUCH_TOLERANCE_PX } from '../hitTesting/findHits';
import { createPreview } from '../preview/draftPreview';
import { snapToFace } from '../snapping/snapToFace';
import type { Tape, ToolBehavior, ToolContext } from '../types';

function createTape(start: Point, end: Point): Tape {
  return { start, end: arePointsClose(start, end) ? null : end };
}

/** The end that stays during a drag from `point`: dragging one end of the tape keeps its other end. */
function getFixedEnd(context: ToolContext, point: Point, tape: Tape | null): Point {
  const isGrabbed = (end: Point) => getDistance(end, point) * context.scale <= TOUCH_TOLERANCE_PX;
  if (tape?.end && isGrabbed(tape.end)) return tape.start;
  if (tape?.end && isGrabbed(tape.start)) return tape.end;
  return snapToFace(context, point, null)?.point ?? point;
}

/** Measures with one drag or with two taps. */
export const measureBehavior: ToolBehavior = {
  handleTap(context, point, tape) {
    const start = tape && tape.end === null ? tape.start : null;
    const snappedPoint = snapToFace(context, point, start)?.point ?? point;
    return { effects: [], tape: createTape(start ?? snappedPoint, snappedPoint) };
  },

  startDrag(startContext, pressPoint, previousTape) {
    const start = getFixedEnd(startContext, pressPoint, previousTape);
    return (context, { point, isSnapping }) => {
      const snap = isSnapping ? snapToFace(context, point, start) : null;
      const focus = snap?.point ?? point;
      const tape = createTape(start, focus);
      return {
        preview: createPreview({ focus, hasLoupe: true, snap }),
        tape,
        finish: () => ({ effects: [], tape }),
      };
    };
  },
};
