import { draftMoveSolidBlock, moveSolidBlock } from '@/domain/edits';
import {
  addPoints,
  getBounds,
  getBoundsCenter,
  subtractPoints,
  toPoints,
  type Point,
} from '@/domain/geometry';
import type { Room } from '@/types/plan';

import { createEditOutcome } from '../outcomes';
import { createDraftPreview } from '../preview/draftPreview';
import { roundLength } from '../snapping/lengthStep';
import { createPointSnap } from '../snapping/snapTargets';
import type { Drag } from '../types';

function getRoomCenter({ polygon }: Room): Point {
  return getBoundsCenter(getBounds(toPoints(polygon)));
}

/** The move starts from `pressedRoom`, so the block stays under the finger when it is moved elsewhere. */
export function startSolidBlockMove(pressPoint: Point, pressedRoom: Room): Drag {
  const roomId = pressedRoom.id;
  return (context, { point, isSnapping }) => {
    const { plan } = context;
    if (!plan.rooms[roomId]?.isEnclosed) return null;

    const { x, y } = subtractPoints(point, pressPoint);
    const dragOffset = isSnapping ? { x: roundLength(context, x), y: roundLength(context, y) } : { x, y };
    const focus = addPoints(pressPoint, dragOffset);
    const center = addPoints(getRoomCenter(pressedRoom), dragOffset);
    const offset = subtractPoints(center, getRoomCenter(plan.rooms[roomId]));
    const draft = draftMoveSolidBlock(plan, { roomId, offset });

    return {
      preview: createDraftPreview(plan, draft, {
        focus,
        snap: isSnapping ? createPointSnap(focus, 'grid') : null,
      }),
      finish: () => createEditOutcome(moveSolidBlock(plan, { roomId, offset })),
    };
  };
}
