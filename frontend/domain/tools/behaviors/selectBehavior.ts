import { findSelectedItem } from '@/domain/drawing';
import type { Point } from '@/domain/geometry';

import { startCornerMove } from '../drags/moveCorner';
import { startItemMove, startItemRotation } from '../drags/moveItem';
import { startSolidBlockMove } from '../drags/moveSolidBlock';
import { startWallMove } from '../drags/moveWall';
import { startOpeningMove } from '../drags/positionOpening';
import { startOpeningResize } from '../drags/resizeOpening';
import { findHandle } from '../hitTesting/findHandle';
import { findHits, getSelectionKey } from '../hitTesting/findHits';
import { findItemHits, isOnRotationHandle } from '../hitTesting/findItemHits';
import { resolveTap } from '../hitTesting/resolveTap';
import type { Drag, Selection, ToolBehavior, ToolContext } from '../types';

/** Narrower than a tap's reach, which leaves more floor to pan by. The selection has the full reach. */
const GRAB_TOLERANCE_PX = 12;

function findGrabbedSelection(context: ToolContext, point: Point): Selection | undefined {
  const hits = findHits(context, point);
  const selectedKey = context.selection && getSelectionKey(context.selection);
  const hit =
    hits.find(({ selection }) => getSelectionKey(selection) === selectedKey) ??
    hits.find(({ distancePx }) => distancePx <= GRAB_TOLERANCE_PX);
  return hit?.selection;
}

/** The drag that resizes or moves the opening under `point`, if there is one. */
export function startOpeningDrag(context: ToolContext, point: Point): Drag | null {
  const handle = findHandle(context, point);
  if (handle?.type === 'openingEdge') return startOpeningResize(point, handle.openingId, handle.end);
  const grabbed = findGrabbedSelection(context, point);
  return grabbed?.type === 'opening' ? startOpeningMove(point, grabbed.openingId) : null;
}

/** The drag that turns or moves the selected item. It wins over whatever else is under `point`. */
export function startSelectedItemDrag(context: ToolContext, point: Point): Drag | null {
  const item = findSelectedItem(context.plan, context.selection);
  if (!item || item.locked) return null;
  if (isOnRotationHandle(context, point)) return startItemRotation(point, item.id);
  return findItemHits(context, point).some((hit) => hit.item === item) ? startItemMove(point, item) : null;
}

export const selectBehavior: ToolBehavior = {
  handleTap: (context, point) => ({ effects: [resolveTap(context, point)] }),

  startDrag(context, point) {
    const { plan } = context;
    const handle = findHandle(context, point);
    if (handle?.type === 'corner') return startCornerMove(point, handle.point, plan);
    const openingDrag = startOpeningDrag(context, point);
    if (openingDrag) return openingDrag;

    const grabbed = findGrabbedSelection(context, point);
    if (grabbed?.type === 'corner') return startCornerMove(point, grabbed.point, plan);
    if (grabbed?.type === 'wall') return startWallMove(point, plan.walls[grabbed.wallId]);
    if (grabbed?.type === 'item') {
      const item = plan.items[grabbed.itemId];
      return item.locked ? null : startItemMove(point, item);
    }
    return grabbed?.type === 'room' ? startSolidBlockMove(point, plan.rooms[grabbed.roomId]) : null;
  },
};
