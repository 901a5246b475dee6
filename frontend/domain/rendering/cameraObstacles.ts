import {
  getBoundsAround,
  getDirectionFromAngle,
  getDistanceToSegment,
  movePoint,
  type Point,
} from '@/domain/geometry';
import { findItemsInBounds, getItemTopCm, isPointInFootprint } from '@/domain/items';
import {
  findRoomAt,
  findWallsInBounds,
  getOffsetOnWall,
  getOpeningsOfWall,
  getWallEnd,
  getWallStart,
} from '@/domain/plan';
import { WALKER_RADIUS_CM } from '@/domain/scene';
import type { Plan, Wall } from '@/types/plan';
import type { PictureView } from '@/types/rendering';

export type CameraObstacle = 'wall' | 'furniture';

/** A surface nearer than this would fill the picture. */
const MIN_CLEARANCE_CM = 4;
const SEARCH_STEP_CM = 10;
const MAX_SEARCH_DISTANCE_CM = 600;
const SEARCH_DIRECTION_COUNT = 16;

function isInWall(plan: Plan, wall: Wall, point: Point, heightCm: number, clearanceCm: number): boolean {
  const distanceCm = getDistanceToSegment(point, getWallStart(wall), getWallEnd(wall));
  if (wall.kind !== 'wall' || heightCm > wall.heightCm || distanceCm > wall.thicknessCm / 2 + clearanceCm)
    return false;
  const offsetCm = getOffsetOnWall(wall, point);
  return !getOpeningsOfWall(plan, wall.id).some(
    (opening) =>
      opening.type === 'door' &&
      offsetCm > opening.offsetCm + clearanceCm &&
      offsetCm < opening.offsetCm + opening.widthCm - clearanceCm &&
      heightCm < opening.sillCm + opening.heightCm,
  );
}

function findObstacle(
  plan: Plan,
  point: Point,
  heightCm: number,
  clearanceCm: number,
): CameraObstacle | null {
  const bounds = getBoundsAround(point, clearanceCm);
  if (findWallsInBounds(plan, bounds).some((wall) => isInWall(plan, wall, point, heightCm, clearanceCm)))
    return 'wall';
  const isInItem = findItemsInBounds(plan, bounds).some(
    (item) =>
      heightCm > item.elevationCm &&
      heightCm < getItemTopCm(item) &&
      isPointInFootprint(item, point, -clearanceCm),
  );
  return isInItem ? 'furniture' : null;
}

/** What the camera is inside, if anything. A doorway is free. */
export function findCameraObstacle(plan: Plan, { camera, isCutaway }: PictureView): CameraObstacle | null {
  if (!isCutaway && findRoomAt(plan, camera)?.kind === 'solid') return 'wall';
  return findObstacle(plan, camera, camera.z, MIN_CLEARANCE_CM);
}

/** The nearest free position, in a room if one is near. */
export function findFreeView(plan: Plan, view: PictureView): PictureView | null {
  const { camera } = view;
  let outsideView: PictureView | null = null;
  for (let distanceCm = SEARCH_STEP_CM; distanceCm <= MAX_SEARCH_DISTANCE_CM; distanceCm += SEARCH_STEP_CM) {
    for (let index = 0; index < SEARCH_DIRECTION_COUNT; index++) {
      // Starting ahead puts a camera inside a partition into the room that it faces.
      const turnDeg = (Math.ceil(index / 2) * (index % 2 ? 360 : -360)) / SEARCH_DIRECTION_COUNT;
      const point = movePoint(camera, getDirectionFromAngle(camera.yaw + turnDeg), distanceCm);
      const room = findRoomAt(plan, point);
      if (room?.kind === 'solid' || findObstacle(plan, point, camera.z, WALKER_RADIUS_CM)) continue;
      const freeView = { ...view, camera: { ...camera, ...point } };
      if (room) return freeView;
      outsideView ??= freeView;
    }
  }
  return outsideView;
}
