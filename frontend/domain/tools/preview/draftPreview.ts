import type { Point } from '@/domain/geometry';
import { getItemsFollowingWalls } from '@/domain/items';
import { getOpeningsOfWall, getWallEnd, getWallStart } from '@/domain/plan';
import type { EditDraft } from '@/domain/plan/types';
import type { Plan, Wall } from '@/types/plan';

import type { DragPreview } from '../types';
import { findWallsThrough } from './joinedWalls';

export function createPreview(fields: Partial<DragPreview> & { focus: Point }): DragPreview {
  return {
    walls: [],
    openings: [],
    items: [],
    accentIds: [],
    hiddenIds: [],
    floorPatches: [],
    tintedRing: null,
    dimensions: [],
    hasLoupe: false,
    needsWall: false,
    snap: null,
    ...fields,
  };
}

/**
 * The preview of a draft's walls and openings. It includes the unchanged walls that they join, so that
 * the joins are mitred. The draft's entities have the accent colour unless `fields` says otherwise.
 */
export function createDraftPreview(
  plan: Plan,
  { changes, limitReason }: EditDraft,
  fields: Partial<DragPreview> & { focus: Point },
): DragPreview {
  const draftIds = [...changes.walls, ...changes.openings].map(({ id }) => id);
  const replacedIds = new Set([...draftIds, ...changes.deletedIds]);
  const hostWalls = changes.openings.flatMap(({ wallId }) =>
    replacedIds.has(wallId) ? [] : (plan.walls[wallId] ?? []),
  );
  const contextWalls = new Set<Wall>(
    [...changes.walls, ...hostWalls].flatMap((wall) => [
      ...findWallsThrough(plan, getWallStart(wall)),
      ...findWallsThrough(plan, getWallEnd(wall)),
    ]),
  );
  const walls = [...[...contextWalls].filter(({ id }) => !replacedIds.has(id)), ...changes.walls];
  const unchangedOpenings = walls
    .flatMap(({ id }) => getOpeningsOfWall(plan, id))
    .filter(({ id }) => !replacedIds.has(id));
  const items = getItemsFollowingWalls(plan, changes.walls);
  const hiddenIds =
    fields.hiddenIds ??
    [...replacedIds, ...hostWalls.map(({ id }) => id)].filter(
      (id) => id in plan.walls || id in plan.openings,
    );

  return createPreview({
    walls,
    items,
    openings: [...unchangedOpenings, ...changes.openings],
    accentIds: draftIds,
    limitReason,
    ...fields,
    hiddenIds: [...hiddenIds, ...items.map(({ id }) => id)],
    // A draft that has stopped short has not reached what the finger snapped to.
    snap: limitReason ? null : (fields.snap ?? null),
  });
}
