import {
  addPoints,
  clampNumber,
  getDirection,
  getDotProduct,
  getLeftNormal,
  getMidpoint,
  getVectorLength,
  movePoint,
  scaleVector,
  subtractPoints,
  toCoordinatePairs,
  toPoints,
  type Point,
} from '@/domain/geometry';
import { getBodyThickness, type EditDraft, type EditResult, type WallSideReference } from '@/domain/plan';
import { LIMITS } from '@/types/limits.generated';
import type { Plan } from '@/types/plan';

import { commitReleasingLocks } from '../commitDraft';
import { findDraftViolation } from '../movement/draftViolations';
import { limitDrag } from '../movement/limitDrag';
import { getShiftedPositions, type RunShift } from '../movement/shiftRun';
import { draftSlideJunctions } from '../movement/slideJunctions';
import { createDraft, createUnchangedResult, refuseEdit } from '../results';
import { getFace, getSideColor } from '../topology/faces';
import { getStyleAt } from '../walls/wallDefaults';
import { commitRoom, type AddRoomResult } from './commitRoom';
import { createRingWalls, doesOutlineCrossWalls, offsetOutline } from './outlineWalls';
import { getSolidBlockFrame, type BlockEdge } from './solidBlockFrame';

export interface SolidBlockSize {
  widthCm: number;
  depthCm: number;
}

const BLOCK_WALL_THICKNESS_CM = LIMITS.minWallThicknessCm;
const INSET_CM = BLOCK_WALL_THICKNESS_CM / 2;
export const MIN_SOLID_BLOCK_SIZE_CM = LIMITS.minWallLengthCm + BLOCK_WALL_THICKNESS_CM;

/** Clockwise, starting with the back edge, which runs from `backCorner` along `direction`. */
function getBlockOutline(backCorner: Point, direction: Point, { widthCm, depthCm }: SolidBlockSize): Point[] {
  const backEdge = [backCorner, movePoint(backCorner, direction, widthCm)];
  const depth = scaleVector(getLeftNormal(direction), -depthCm);
  return [...backEdge, addPoints(backEdge[1], depth), addPoints(backEdge[0], depth)];
}

/** The outline of a block on a wall face, as near to `center` as it fits. `null` when the face is too short. */
function getOutlineAgainstFace(
  plan: Plan,
  reference: WallSideReference,
  center: Point,
  size: SolidBlockSize,
): Point[] | null {
  const face = getFace(plan, reference);
  const [start, end] = reference.side === 'right' ? [face.start, face.end] : [face.end, face.start];
  const direction = getDirection(start, end);
  const slackCm = face.clearLengthCm - size.widthCm;
  const marginCm = Math.min(LIMITS.minWallLengthCm, slackCm / 2);
  if (slackCm < 0) return null;
  const offsetCm = Math.round(getDotProduct(subtractPoints(center, start), direction) - size.widthCm / 2);
  return getBlockOutline(
    movePoint(start, direction, clampNumber(offsetCm, marginCm, slackCm - marginCm)),
    direction,
    size,
  );
}

/** Adds a column around `center`, or a chimney breast that stands `depthCm` proud of the face `againstWall`. */
export function addSolidBlock(
  plan: Plan,
  { center, againstWall, ...size }: SolidBlockSize & { center: Point; againstWall?: WallSideReference },
): AddRoomResult {
  if (!(Math.min(size.widthCm, size.depthCm) >= MIN_SOLID_BLOCK_SIZE_CM)) return refuseEdit('wall_too_short');
  const host = againstWall && plan.walls[againstWall.wallId];
  const topLeft = { x: Math.round(center.x - size.widthCm / 2), y: Math.round(center.y - size.depthCm / 2) };
  const outline = host
    ? getOutlineAgainstFace(plan, againstWall, center, size)
    : getBlockOutline(topLeft, { x: 1, y: 0 }, size);
  if (!outline || doesOutlineCrossWalls(plan, outline)) return refuseEdit('rooms_overlap');

  const style = {
    ...getStyleAt(plan, getMidpoint(outline[0], outline[2]), [], 'wall'),
    thicknessCm: BLOCK_WALL_THICKNESS_CM,
  };
  if (host) style.colorLeft = getSideColor(host, againstWall.side);
  const backOffsetCm = host ? getBodyThickness(host) / 2 : -INSET_CM;
  const ring = offsetOutline(outline, [backOffsetCm, -INSET_CM, -INSET_CM, -INSET_CM]);
  return commitRoom(plan, createRingWalls(ring, style), { kind: 'solid' });
}

function getSizeBetween([first, second]: BlockEdge[]): number {
  return first.extentCm + second.extentCm;
}

export function getSolidBlockSize(plan: Plan, roomId: string): SolidBlockSize | null {
  const frame = getSolidBlockFrame(plan, roomId);
  return frame && { widthCm: getSizeBetween(frame.widthEdges), depthCm: getSizeBetween(frame.depthEdges) };
}

function getEdgeShift({ run }: BlockEdge, displacement: Point): RunShift {
  return { run, distanceCm: getDotProduct(displacement, getLeftNormal(run.direction)) };
}

function getResizeShifts(edges: BlockEdge[], sizeCm: number): RunShift[] {
  const ownEdges = edges.filter(({ isOwn }) => isOwn);
  const growthCm = (sizeCm - getSizeBetween(edges)) / ownEdges.length;
  return ownEdges.map((edge) => getEdgeShift(edge, scaleVector(edge.normal, growthCm)));
}

/** Grows a block about its centre, or away from the wall that it stands against. */
export function resizeSolidBlock(
  plan: Plan,
  { roomId, widthCm, depthCm }: SolidBlockSize & { roomId: string },
): EditResult {
  const frame = getSolidBlockFrame(plan, roomId);
  if (!frame) return createUnchangedResult(plan);
  if (!(Math.min(widthCm, depthCm) >= MIN_SOLID_BLOCK_SIZE_CM)) return refuseEdit('wall_too_short');
  const shifts = [
    ...getResizeShifts(frame.widthEdges, widthCm),
    ...getResizeShifts(frame.depthEdges, depthCm),
  ];
  const draft = draftSlideJunctions(plan, getShiftedPositions(plan, shifts));
  const violation = findDraftViolation(plan, draft);
  return violation ? refuseEdit(violation) : commitReleasingLocks(plan, draft);
}

/** Moves a block as one piece. A block against a wall slides along it. */
export function draftMoveSolidBlock(
  plan: Plan,
  { roomId, offset }: { roomId: string; offset: Point },
): EditDraft {
  const frame = getSolidBlockFrame(plan, roomId);
  const lengthCm = getVectorLength(offset);
  if (!frame || lengthCm === 0) return createDraft();
  const edges = [frame.widthEdges, frame.depthEdges]
    .filter((pair) => pair.every(({ isOwn }) => isOwn))
    .flat();
  return limitDrag(plan, lengthCm, (distanceCm) => {
    const displacement = scaleVector(offset, distanceCm / lengthCm);
    const draft = draftSlideJunctions(
      plan,
      getShiftedPositions(
        plan,
        edges.map((edge) => getEdgeShift(edge, displacement)),
      ),
    );
    // The stored polygon travels with the block, so that the room is still matched after a long move.
    const room = plan.rooms[roomId];
    const movement = edges.reduce(
      (total, { normal }) => movePoint(total, normal, getDotProduct(displacement, normal) / 2),
      { x: 0, y: 0 },
    );
    const polygon = toCoordinatePairs(toPoints(room.polygon).map((corner) => addPoints(corner, movement)));
    return createDraft({ ...draft.changes, rooms: [{ ...room, polygon }] }, draft.limitReason);
  }).draft;
}
