import { draftResizeOpening } from '@/domain/edits';
import type { Point } from '@/domain/geometry';
import { getOffsetOnWall, getOpeningSpan } from '@/domain/plan';
import type { WallEnd } from '@/types/plan';

import { roundLength } from '../snapping/lengthStep';
import { createPointSnap } from '../snapping/snapTargets';
import type { Drag } from '../types';
import { createOpeningFrame, getDistanceDimensions, getWidthDimension } from './openingFrame';

export function startOpeningResize(pressPoint: Point, openingId: string, end: WallEnd): Drag {
  return (context, { point, isSnapping }) => {
    const { plan } = context;
    const currentOpening = plan.openings[openingId];
    if (!currentOpening) return null;

    const { wallId, offsetCm, widthCm } = currentOpening;
    const wall = plan.walls[wallId];
    const growthSign = end === 'end' ? 1 : -1;
    const requestedWidthCm =
      widthCm + growthSign * (getOffsetOnWall(wall, point) - getOffsetOnWall(wall, pressPoint));
    const newWidthCm = isSnapping ? roundLength(context, requestedWidthCm) : requestedWidthCm;
    const edgeOffsetCm = end === 'end' ? offsetCm + newWidthCm : offsetCm + widthCm - newWidthCm;
    const draft = draftResizeOpening(plan, { openingId, end, edgeOffsetCm });
    const opening = draft.changes.openings.at(0) ?? currentOpening;
    const focus = getOpeningSpan(wall, opening)[end];

    return createOpeningFrame(plan, draft, opening, {
      focus,
      snap: isSnapping ? createPointSnap(focus, 'grid') : null,
      dimensions: [getWidthDimension(plan, opening), ...getDistanceDimensions(plan, opening)],
    });
  };
}
