import { getRoomName } from '@/domain/editor/descriptions';
import { getDirectionFromAngle, movePoint, toRadians } from '@/domain/geometry';
import { findRoomAt } from '@/domain/plan';
import {
  getOrbitPose,
  getPlanVolume,
  getWalkPose,
  TARGET_HEIGHT_RATIO,
  type CameraController,
  type Orbit,
  type Walker,
} from '@/domain/scene';
import type { ProductIndex } from '@/types/catalog';
import type { Plan, Room } from '@/types/plan';
import type { PictureView } from '@/types/rendering';

import {
  createSceneInput,
  PHOTO_FOV_DEG,
  toRenderCamera,
  type RenderCamera,
  type SceneInput,
} from './sceneInput';

export const PICTURE_ASPECT_RATIO = 16 / 9;
/** Interiors are photographed from chest height, which shows as much floor as ceiling. */
export const PHOTO_LENS = { heightCm: 130, verticalFovDeg: PHOTO_FOV_DEG };

function toWalker({ x, y, z, yaw, pitch, verticalFovDeg }: RenderCamera): Walker {
  return { x, y, headingDeg: yaw, pitchDeg: pitch, lens: { heightCm: z, verticalFovDeg } };
}

/** `camera` must look down, as every orbit does. */
function toOrbit(plan: Plan, camera: RenderCamera): Orbit {
  const heightCm = Math.min(getPlanVolume(plan).heightCm * TARGET_HEIGHT_RATIO, camera.z / 2);
  const elevation = toRadians(-camera.pitch);
  const distanceCm = (camera.z - heightCm) / Math.sin(elevation);
  const target = movePoint(camera, getDirectionFromAngle(camera.yaw), distanceCm * Math.cos(elevation));
  return { ...target, heightCm, azimuthDeg: camera.yaw + 180, elevationDeg: -camera.pitch, distanceCm };
}

export function createWalkView(walker: Walker): PictureView {
  return { camera: toRenderCamera(getWalkPose({ lens: PHOTO_LENS, ...walker })), isCutaway: false };
}

export function getControllerView(controller: CameraController): PictureView {
  return { camera: toRenderCamera(controller.getPose()), isCutaway: controller.mode === 'orbit' };
}

export function setControllerView(controller: CameraController, plan: Plan, view: PictureView): void {
  if (view.isCutaway) controller.orbitController.setOrbit(toOrbit(plan, view.camera));
  else controller.walker = toWalker(view.camera);
  controller.jumpToMode(view.isCutaway ? 'orbit' : 'walk');
}

export function createViewScene(plan: Plan, products: ProductIndex, view: PictureView): SceneInput {
  const { camera, isCutaway } = view;
  const pose = isCutaway ? getOrbitPose(toOrbit(plan, camera)) : getWalkPose(toWalker(camera));
  // The server compares cameras exactly, so the camera must not pass through the pose.
  return { ...createSceneInput(plan, products, pose, isCutaway ? 'orbit' : 'walk'), camera };
}

export function findViewRoom(plan: Plan, { camera, isCutaway }: PictureView): Room | null {
  return isCutaway ? null : findRoomAt(plan, camera);
}

export function getViewTitle(plan: Plan, view: PictureView): string {
  const room = findViewRoom(plan, view);
  if (room) return getRoomName(room);
  return view.isCutaway ? 'From above' : 'Outside';
}
