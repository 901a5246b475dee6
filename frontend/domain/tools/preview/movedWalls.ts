import { getDistanceToSegment, type Bounds, type Point } from '@/domain/geometry';
import { getPlanGeometry, getWallEnd, getWallLength, getWallStart } from '@/domain/plan';
import type { EditDraft } from '@/domain/plan/types';
import type { Plan, Wall } from '@/types/plan';

import type { LiveDimension, DragPreview, ToolContext } from '../types';
import { createFaceDimension, getMeasuredDraftFace } from './draftFaces';
import { createDraftPreview } from './draftPreview';
import { getFloorPatches } from './floorPatches';

const UNCHANGED_TOLERANCE_CM = 0.01;
const MAX_DIMENSION_COUNT = 2;

/** The dimensions of those of `walls` whose length the draft changes, nearest to `point` first. */
function getDimensions(plan: Plan, draft: EditDraft, walls: Wall[], point: Point): LiveDimension[] {
  return walls
    .filter((wall) => {
      const originalLengthCm = wall.id in plan.walls ? getWallLength(plan.walls[wall.id]) : 0;
      return Math.abs(getWallLength(wall) - originalLengthCm) > UNCHANGED_TOLERANCE_CM;
    })
    .map((wall) => ({ wall, distanceCm: getDistanceToSegment(point, getWallStart(wall), getWallEnd(wall)) }))
    .sort((a, b) => a.distanceCm - b.distanceCm)
    .slice(0, MAX_DIMENSION_COUNT)
    .flatMap(({ wall }) => {
      const face = getMeasuredDraftFace(plan, draft.changes, wall, point);
      return face ? [createFaceDimension(face, wall)] : [];
    });
}

/** The moved entities, and the rooms whose area label would be out of date. */
function getHiddenIds(plan: Plan, walls: Wall[]): string[] {
  const geometries = getPlanGeometry(plan).walls;
  const hiddenIds = new Set<string>();
  for (const { id } of walls) {
    const geometry = geometries.get(id);
    if (!geometry) continue;
    hiddenIds.add(id);
    if (geometry.left.roomId) hiddenIds.add(geometry.left.roomId);
    if (geometry.right.roomId) hiddenIds.add(geometry.right.roomId);
  }
  return [...hiddenIds];
}

function isWallInBounds({ x1, y1, x2, y2, thicknessCm }: Wall, { minX, minY, maxX, maxY }: Bounds): boolean {
  return (
    Math.max(x1, x2) + thicknessCm >= minX &&
    Math.min(x1, x2) - thicknessCm <= maxX &&
    Math.max(y1, y2) + thicknessCm >= minY &&
    Math.min(y1, y2) - thicknessCm <= maxY
  );
}

/**
 * The preview of a draft that moves existing walls: floors follow, and changed lengths are shown.
 * `draggedWalls` have the accent colour, also while the draft leaves them where they are. A drag can
 * move a run across the whole plan, so only the walls on the screen are drawn.
 */
export function createMovePreview(
  { plan, visibleBounds }: ToolContext,
  draft: EditDraft,
  draggedWalls: Wall[],
  fields: Pick<DragPreview, 'focus' | 'hasLoupe' | 'snap'>,
): DragPreview {
  const { changes } = draft;
  const draftIds = new Set([...changes.walls.map(({ id }) => id), ...changes.deletedIds]);
  const allWalls = [...changes.walls, ...draggedWalls.filter(({ id }) => !draftIds.has(id))];
  const walls = allWalls.filter((wall) => isWallInBounds(wall, visibleBounds));
  const openings = changes.openings.filter(({ wallId }) => walls.some(({ id }) => id === wallId));
  return createDraftPreview(
    plan,
    { ...draft, changes: { ...changes, walls, openings } },
    {
      ...fields,
      accentIds: draggedWalls.map(({ id }) => id),
      floorPatches: walls.flatMap((wall) => getFloorPatches(plan, wall)),
      dimensions: getDimensions(plan, draft, walls, fields.focus),
      hiddenIds: [...getHiddenIds(plan, allWalls), ...changes.deletedIds],
    },
  );
}
