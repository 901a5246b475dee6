import { commitDraft, draftMoveSolidBlock } from '@/domain/edits';
import { addPoints, subtractPoints, type Point } from '@/domain/geometry';

import { createEditOutcome } from '../outcomes';
import { createDraftPreview } from '../preview/draftPreview';
import { roundLength } from '../snapping/lengthStep';
import { createPointSnap } from '../snapping/snapTargets';
import type { Drag } from '../types';

export function startSolidBlockMove(pressPoint: Point, roomId: string): Drag {
  return (context, { point, isSnapping }) => {
    const { plan } = context;
    if (!plan.rooms[roomId]?.isEnclosed) return null;

    const { x, y } = subtractPoints(point, pressPoint);
    const offset = isSnapping ? { x: roundLength(context, x), y: roundLength(context, y) } : { x, y };
    const focus = addPoints(pressPoint, offset);
    const draft = draftMoveSolidBlock(plan, { roomId, offset });

    return {
      preview: createDraftPreview(plan, draft, {
        focus,
        snap: isSnapping ? createPointSnap(focus, 'grid') : null,
      }),
      finish: () => createEditOutcome(commitDraft(plan, draft)),
    };
  };
}
