import { addRectangularRoom, draftAddRectangularRoom } from '@/domain/edits';
import { getBounds, type Point } from '@/domain/geometry';
import { getBodyThickness, getWallStart } from '@/domain/plan';
import type { EditDraft } from '@/domain/plan/types';
import type { Plan, Wall } from '@/types/plan';

import { createEditOutcome } from '../outcomes';
import { createDraftPreview, createPreview } from '../preview/draftPreview';
import { areWallsParallel, findWallsThrough } from '../preview/joinedWalls';
import { roundLength } from '../snapping/lengthStep';
import { snapPoint } from '../snapping/snapPoint';
import {
  createGuidedSnap,
  createPointSnap,
  findGuideLine,
  findNearestEnd,
  findSnapTargets,
  HORIZONTAL,
  VERTICAL,
  WALL_SNAP_PX,
} from '../snapping/snapTargets';
import type { LiveDimension, Drag, Snap, ToolContext } from '../types';

/** A narrower rectangle is a slip of the finger, or a room taken back to its start. */
const MIN_ROOM_DRAG_PX = 16;
/** The smallest room that has space for its two length pills inside. */
const MIN_LABELED_ROOM_PX = 130;

/** The inside corners, clockwise from the top left, of the room that `draft` adds. */
function getInsideCorners(plan: Plan, draft: EditDraft): Point[] {
  const { walls } = draft.changes;
  const { minX, minY, maxX, maxY } = getBounds(walls.map(getWallStart));
  // A side that lies on an existing wall takes that wall's thickness.
  const getInsetCm = (x1: number, y1: number, x2: number, y2: number) => {
    const wallsOnSide = findWallsThrough(plan, { x: (x1 + x2) / 2, y: (y1 + y2) / 2 });
    return (
      getBodyThickness(wallsOnSide.find((wall) => areWallsParallel(wall, { x1, y1, x2, y2 })) ?? walls[0]) / 2
    );
  };
  const left = minX + getInsetCm(minX, minY, minX, maxY);
  const right = maxX - getInsetCm(maxX, minY, maxX, maxY);
  const top = minY + getInsetCm(minX, minY, maxX, minY);
  const bottom = maxY - getInsetCm(minX, maxY, maxX, maxY);
  return [
    { x: left, y: top },
    { x: right, y: top },
    { x: right, y: bottom },
    { x: left, y: bottom },
  ];
}

/** Each axis snaps by itself: to a guide, or else to a round inside size. */
function snapRoomCorner(context: ToolContext, cornerA: Point, point: Point): Snap {
  const { plan, scale } = context;
  const targets = findSnapTargets(context, point);
  const end = findNearestEnd(targets, point, scale);
  if (end) return createPointSnap(end, 'end');

  const guides = [VERTICAL, HORIZONTAL].map((direction) =>
    findGuideLine(targets.junctions, point, direction, WALL_SNAP_PX / scale),
  );
  const cornerB = { x: guides[0]?.source.x ?? point.x, y: guides[1]?.source.y ?? point.y };
  const draft = draftAddRectangularRoom(plan, { cornerA, cornerB });
  if (draft.changes.walls.length === 0 || draft.limitReason) return createGuidedSnap(cornerB, guides);

  const [topLeft, , bottomRight] = getInsideCorners(plan, draft);
  const roundAxis = (axis: 'x' | 'y') => {
    const sizeCm = bottomRight[axis] - topLeft[axis];
    return point[axis] + Math.sign(point[axis] - cornerA[axis]) * (roundLength(context, sizeCm) - sizeCm);
  };
  return createGuidedSnap(
    { x: guides[0] ? cornerB.x : roundAxis('x'), y: guides[1] ? cornerB.y : roundAxis('y') },
    guides,
  );
}

/** The width along the top, and the depth on the side away from the finger. They are outside a small room. */
function getRoomDimensions(
  insideCorners: Point[],
  wall: Wall,
  finger: Point,
  scale: number,
): LiveDimension[] {
  const [topLeft, topRight, bottomRight, bottomLeft] = insideCorners;
  const isFingerOnRight = finger.x > (topLeft.x + topRight.x) / 2;
  const [depthStart, depthEnd] = isFingerOnRight ? [bottomLeft, topLeft] : [topRight, bottomRight];
  const isBehindWall =
    Math.min(bottomRight.x - topLeft.x, bottomRight.y - topLeft.y) * scale < MIN_LABELED_ROOM_PX;
  const fields = { side: 'right', thicknessCm: wall.thicknessCm, isBehindWall } as const;
  return [
    { start: topLeft, end: topRight, ...fields },
    { start: depthStart, end: depthEnd, ...fields },
  ];
}

export function startRoomDrawing(startContext: ToolContext, pressPoint: Point): Drag {
  const cornerA = snapPoint(startContext, pressPoint).point;

  return (context, { point, isSnapping }) => {
    const { plan, scale } = context;
    const snap = isSnapping ? snapRoomCorner(context, cornerA, point) : null;
    const cornerB = snap?.point ?? point;
    if (
      Math.min(Math.abs(cornerB.x - cornerA.x), Math.abs(cornerB.y - cornerA.y)) * scale <
      MIN_ROOM_DRAG_PX
    ) {
      return { preview: createPreview({ focus: cornerB, hasLoupe: true }), finish: () => ({ effects: [] }) };
    }

    const draft = draftAddRectangularRoom(plan, { cornerA, cornerB });
    const wall = draft.changes.walls.at(0);
    const insideCorners = wall ? getInsideCorners(plan, draft) : null;

    return {
      preview: createDraftPreview(plan, draft, {
        focus: cornerB,
        hasLoupe: true,
        snap,
        tintedRing: insideCorners,
        dimensions: wall && insideCorners ? getRoomDimensions(insideCorners, wall, cornerB, scale) : [],
      }),
      finish: () => createEditOutcome(addRectangularRoom(plan, { cornerA, cornerB })),
    };
  };
}
