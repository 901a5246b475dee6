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
import {
  getBodyThickness,
  getOffsetOnWall,
  getOpeningsOfWall,
  type EditDraft,
  type EditLimitReason,
  type EditResult,
  type WallSideReference,
} from '@/domain/plan';
import { LIMITS } from '@/types/limits.generated';
import type { Plan, Wall } from '@/types/plan';

import { commitReleasingLocks } from '../commitDraft';
import { commitDrag } from '../commitDrag';
import { getClearanceCm } from '../movement/clearance';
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

interface SolidBlockMove {
  roomId: string;
  offset: Point;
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

function doesOutlineCoverOpening(plan: Plan, wall: Wall, outline: readonly Point[]): boolean {
  const offsets = outline.map((corner) => getOffsetOnWall(wall, corner));
  return getOpeningsOfWall(plan, wall.id).some(
    ({ offsetCm, widthCm }) => offsetCm < Math.max(...offsets) && offsetCm + widthCm > Math.min(...offsets),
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
  if (host && doesOutlineCoverOpening(plan, host, outline)) return refuseEdit('opening_blocks_edit');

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

/** Each of the block's own edges among `edges`, with how far it moves outwards to reach `sizeCm`. */
function getEdgeGrowths(edges: BlockEdge[], sizeCm: number): { edge: BlockEdge; growthCm: number }[] {
  const ownEdges = edges.filter(({ isOwn }) => isOwn);
  return ownEdges.map((edge) => ({ edge, growthCm: (sizeCm - getSizeBetween(edges)) / ownEdges.length }));
}

/** Grows a block about its centre, or away from the wall that it stands against. */
export function resizeSolidBlock(
  plan: Plan,
  { roomId, widthCm, depthCm }: SolidBlockSize & { roomId: string },
): EditResult {
  const frame = getSolidBlockFrame(plan, roomId);
  if (!frame) return createUnchangedResult(plan);
  if (!(Math.min(widthCm, depthCm) >= MIN_SOLID_BLOCK_SIZE_CM)) return refuseEdit('wall_too_short');
  const growths = [
    ...getEdgeGrowths(frame.widthEdges, widthCm),
    ...getEdgeGrowths(frame.depthEdges, depthCm),
  ];
  if (growths.some(({ edge, growthCm }) => growthCm > getClearanceCm(plan, edge.run, edge.normal))) {
    return refuseEdit('rooms_overlap');
  }
  const shifts = growths.map(({ edge, growthCm }) => getEdgeShift(edge, scaleVector(edge.normal, growthCm)));
  const draft = draftSlideJunctions(plan, getShiftedPositions(plan, shifts));
  const violation = findDraftViolation(plan, draft);
  return violation ? refuseEdit(violation) : commitReleasingLocks(plan, draft);
}

/** Moves a block as one piece, up to the walls around it. A block against a wall slides along that wall. */
export function draftMoveSolidBlock(plan: Plan, { roomId, offset }: SolidBlockMove): EditDraft {
  const frame = getSolidBlockFrame(plan, roomId);
  if (!frame) return createDraft();
  const edges = [frame.widthEdges, frame.depthEdges]
    .filter((pair) => pair.every(({ isOwn }) => isOwn))
    .flat();
  let movement: Point = { x: 0, y: 0 };
  let limitReason: EditLimitReason | undefined;
  for (const { run, normal } of edges) {
    const requestedCm = Math.max(0, getDotProduct(offset, normal));
    const clearanceCm = getClearanceCm(plan, run, normal);
    if (requestedCm > clearanceCm) limitReason = 'rooms_overlap';
    movement = movePoint(movement, normal, Math.min(requestedCm, clearanceCm));
  }

  const room = plan.rooms[roomId];
  const direction = getDirection({ x: 0, y: 0 }, movement);
  const { draft } = limitDrag(plan, getVectorLength(movement), (distanceCm) => {
    const displacement = scaleVector(direction, distanceCm);
    const shifts = edges.map((edge) => getEdgeShift(edge, displacement));
    const wallDraft = draftSlideJunctions(plan, getShiftedPositions(plan, shifts));
    // The stored polygon travels with the block, so that the room is still matched after a long move.
    const polygon = toCoordinatePairs(
      toPoints(room.polygon).map((corner) => addPoints(corner, displacement)),
    );
    return createDraft({ ...wallDraft.changes, rooms: [{ ...room, polygon }] }, wallDraft.limitReason);
  });
  return createDraft(draft.changes, draft.limitReason ?? limitReason);
}

export function moveSolidBlock(plan: Plan, { roomId, offset }: SolidBlockMove): EditResult {
  return commitDrag(plan, getVectorLength(offset), (ratio) =>
    draftMoveSolidBlock(plan, { roomId, offset: scaleVector(offset, ratio) }),
  );
}
