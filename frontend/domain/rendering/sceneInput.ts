import { getAngleDeg, getDistance, subtractPoints, toDegrees } from '@/domain/geometry';
import { findProduct, getItemModelKey } from '@/domain/items';
import { getPlanGeometry, getPointOnWall, getWallNormal } from '@/domain/plan';
import { findWallBehindItem, WallCuts, type CameraPose, type ViewMode } from '@/domain/scene';
import { getRoomHeightCm, getRoomWalls, getSideKinds } from '@/domain/scene/planMeshes';
import type { components } from '@/types/api.generated';
import type { ProductIndex } from '@/types/catalog';
import type { Plan } from '@/types/plan';

import { encodeMeshes, type CutHeights } from './renderMeshes';

type Schemas = components['schemas'];

export type SceneInput = Schemas['SceneInput'];
export type RenderCamera = Schemas['RenderCamera'];

/** The vertical field of view of a 21 mm lens at 16:9, which is usual for interiors. */
export const PHOTO_FOV_DEG = 52;

export function toRenderCamera({ position, target, verticalFovDeg }: CameraPose): RenderCamera {
  return {
    x: position.x,
    y: position.y,
    z: position.heightCm,
    yaw: getAngleDeg(subtractPoints(target, position)),
    pitch: toDegrees(Math.atan2(target.heightCm - position.heightCm, getDistance(position, target))),
    verticalFovDeg,
  };
}

function getCutHeights(plan: Plan, pose: CameraPose): CutHeights {
  const cuts = new WallCuts();
  cuts.advanceTime(plan, pose, null, Infinity);
  return cuts.heightsCm;
}

/** The windows and doors between an indoor room and the open air. */
function listWindows(plan: Plan): SceneInput['windows'] {
  const { walls } = getPlanGeometry(plan);
  return Object.values(plan.openings).flatMap(({ wallId, type, offsetCm, widthCm, heightCm, sillCm }) => {
    const wall = plan.walls[wallId];
    const geometry = walls.get(wallId);
    if (!geometry) return [];
    const { left, right } = getSideKinds(plan, geometry);
    if ((left === 'indoor') === (right === 'indoor')) return [];
    return {
      ...getPointOnWall(wall, offsetCm + widthCm / 2),
      inwardAngleDeg: getAngleDeg(getWallNormal(wall, left === 'indoor' ? 'left' : 'right')),
      widthCm,
      heightCm,
      sillCm,
      wallThicknessCm: wall.thicknessCm,
      isDoor: type === 'door',
    };
  });
}

function listRooms(plan: Plan): SceneInput['rooms'] {
  return [...getPlanGeometry(plan).rooms].flatMap(([roomId, geometry]) => {
    const room = plan.rooms[roomId];
    const outline = geometry.floorRings[0] ?? [];
    if (room.kind !== 'indoor' || outline.length < 3) return [];
    return {
      polygon: outline.map(({ x, y }): [number, number] => [x, y]),
      heightCm: getRoomHeightCm(room, getRoomWalls(plan, geometry)),
    };
  });
}

function listItems(plan: Plan, products: ProductIndex, cutHeightsCm: CutHeights): SceneInput['items'] {
  return Object.values(plan.items).flatMap((item) => {
    const { x, y, rotationDeg, widthCm, depthCm, heightCm, elevationCm, color } = item;
    const product = findProduct(item, products);
    const wall = product?.mount === 'wall' ? findWallBehindItem(plan, item) : undefined;
    const cutHeightCm = (wall && cutHeightsCm.get(wall.id)) ?? Infinity;
    if (elevationCm + heightCm / 2 > cutHeightCm) return [];
    const modelKey = product ? getItemModelKey(item, product) : null;
    const category = product?.category ?? null;
    return { modelKey, category, x, y, rotationDeg, widthCm, depthCm, heightCm, elevationCm, color };
  });
}

/** What the 3D view shows from `pose`, in the form that the server renders. */
export function createSceneInput(
  plan: Plan,
  products: ProductIndex,
  pose: CameraPose,
  viewMode: ViewMode,
): SceneInput {
  const isCutaway = viewMode === 'orbit';
  const cutHeightsCm = isCutaway ? getCutHeights(plan, pose) : new Map<string, number>();
  return {
    camera: toRenderCamera(pose),
    isCutaway,
    meshes: encodeMeshes(plan, pose.position, cutHeightsCm, !isCutaway),
    windows: listWindows(plan),
    rooms: listRooms(plan),
    items: listItems(plan, products, cutHeightsCm),
  };
}
