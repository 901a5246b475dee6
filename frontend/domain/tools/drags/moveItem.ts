import { commitDraft } from '@/domain/edits';
import { addPoints, getSignedAngleDeg, subtractPoints, type Point } from '@/domain/geometry';
import { describeItemWarning, draftMoveItem, draftRotateItem, findItemWarnings } from '@/domain/items';
import { findRoomAt, type EditDraft } from '@/domain/plan';
import type { PlacedItem } from '@/types/plan';

import { createEditOutcome } from '../outcomes';
import { createPreview } from '../preview/draftPreview';
import { roundLength } from '../snapping/lengthStep';
import type { Drag, DragFrame, ItemPreview, Snap, ToolContext } from '../types';

const ITEM_SNAP_PX = 10;
/** Keeps an item free to stand a pace from a wall in a distant view. */
const MAX_ITEM_SNAP_CM = 25;
const ROTATION_STEP_DEG = 15;

function createItemFrame(
  { plan, products }: ToolContext,
  draft: EditDraft,
  snap: Snap | null,
  fields: Pick<ItemPreview, 'isRotating' | 'snappedEdges'>,
): DragFrame {
  const { items } = draft.changes;
  const itemIds = items.map(({ id }) => id);
  const warning = findItemWarnings(plan, items[0], products).find(
    (candidate) => candidate.type !== 'item' || !itemIds.includes(candidate.itemId),
  );
  const warningText = warning ? describeItemWarning(plan, warning, products) : null;
  const focus = { x: items[0].x, y: items[0].y };
  // The room's label would lie under the clearances.
  const room = findRoomAt(plan, focus);
  const hiddenIds = room ? [...itemIds, room.id] : itemIds;
  return {
    preview: createPreview({ focus, hiddenIds, snap, itemPreview: { ...fields, items, warningText } }),
    finish: () => createEditOutcome(commitDraft(plan, draft)),
  };
}

/** The move starts from `pressedItem`, so the item stays under the finger when it is moved elsewhere. */
export function startItemMove(pressPoint: Point, pressedItem: PlacedItem): Drag {
  const itemId = pressedItem.id;
  return (context, { point, isSnapping }) => {
    const { plan, products, scale } = context;
    if (!(itemId in plan.items)) return null;

    const { x, y } = subtractPoints(point, pressPoint);
    const offset = isSnapping ? { x: roundLength(context, x), y: roundLength(context, y) } : { x, y };
    const center = addPoints(pressedItem, offset);
    const snapDistanceCm = isSnapping ? Math.min(ITEM_SNAP_PX / scale, MAX_ITEM_SNAP_CM) : 0;
    const draft = draftMoveItem(plan, { itemId, center, snapDistanceCm }, products);
    const snap: Snap | null = draft.snap && {
      point: center,
      kind: draft.snap.kind === 'item' ? 'alignment' : draft.snap.kind,
      targetKey: draft.snap.targetKey,
      guides: [],
    };
    return createItemFrame(context, draft, snap, {
      isRotating: false,
      snappedEdges: draft.snap?.edges ?? [],
    });
  };
}

/** The item turns with the finger about its centre: in steps of 15°, or of 1° while snapping is off. */
export function startItemRotation(pressPoint: Point, itemId: string): Drag {
  return (context, { point, isSnapping }) => {
    const { plan, products } = context;
    if (!(itemId in plan.items)) return null;

    const item = plan.items[itemId];
    const turnDeg = getSignedAngleDeg(subtractPoints(pressPoint, item), subtractPoints(point, item));
    const stepDeg = isSnapping ? ROTATION_STEP_DEG : 1;
    const rotationDeg = Math.round((item.rotationDeg + turnDeg) / stepDeg) * stepDeg;
    const draft = draftRotateItem(plan, { itemId, rotationDeg }, products);
    const snap: Snap | null = isSnapping
      ? { point, kind: 'angle', targetKey: `${rotationDeg}`, guides: [] }
      : null;
    return createItemFrame(context, draft, snap, { isRotating: true, snappedEdges: [] });
  };
}
