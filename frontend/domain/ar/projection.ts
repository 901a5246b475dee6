import { Ray, Vector3, type Quaternion } from 'three';

import type { Point } from '@/domain/geometry';

import { getFocalLength, type ScreenSize } from './fieldOfView';

/**
 * The phone's camera. World coordinates are centimetres with Y up and the origin on the floor below it.
 * A floor point (x, y) is the world point (x, 0, y), as in a plan.
 */
export interface CameraPose {
  rotation: Quaternion;
  heightCm: number;
  screenSize: ScreenSize;
}

/** Beyond this distance an error of 1° in pitch moves a floor point by about a metre. */
export const MAX_FLOOR_DISTANCE_CM = 900;

export function getScreenRay({ rotation, heightCm, screenSize }: CameraPose, screenPoint: Point): Ray {
  const direction = new Vector3(
    screenPoint.x - screenSize.width / 2,
    screenSize.height / 2 - screenPoint.y,
    -getFocalLength(screenSize),
  );
  return new Ray(new Vector3(0, heightCm, 0), direction.normalize().applyQuaternion(rotation));
}

/** `null` when `screenPoint` is above the horizon or shows floor beyond `MAX_FLOOR_DISTANCE_CM`. */
export function findFloorPoint(pose: CameraPose, screenPoint: Point): Point | null {
  const ray = getScreenRay(pose, screenPoint);
  if (ray.direction.y >= 0) return null;
  const { x, z } = ray.at(pose.heightCm / -ray.direction.y, new Vector3());
  return Math.hypot(x, z) <= MAX_FLOOR_DISTANCE_CM ? { x, y: z } : null;
}

/** `null` when `worldPoint` is behind the camera. The result may lie outside the screen. */
export function projectToScreen(
  { rotation, heightCm, screenSize }: CameraPose,
  worldPoint: Vector3,
): Point | null {
  const { x, y, z } = new Vector3(0, -heightCm, 0).add(worldPoint).applyQuaternion(rotation.clone().invert());
  if (z >= 0) return null;
  const scale = getFocalLength(screenSize) / -z;
  return { x: screenSize.width / 2 + x * scale, y: screenSize.height / 2 - y * scale };
}
