import { Box3, Plane, Vector3, type Intersection, type Object3D, type Raycaster } from 'three';

import type { Point } from '@/domain/geometry';
import { getMeasuredFaces } from '@/domain/plan';
import { getSideFacing, METERS_PER_CM, type SpacePoint } from '@/domain/scene';
import type { Selection } from '@/domain/tools/types';
import type { Plan } from '@/types/plan';

import { toSpacePoint } from './coordinates';
import { ItemNode } from './ItemNode';
import { MergedMesh } from './MergedMesh';

/** Near the horizon a small move of the finger would carry a dragged item far away. */
const MIN_DRAG_RAY_SLOPE = 0.06;

function findItemNode(object: Object3D | null): ItemNode | null {
  return object === null || object instanceof ItemNode ? object : findItemNode(object.parent);
}

function getHitSelection(
  plan: Plan,
  { object, face, faceIndex }: Intersection,
  eye: Point,
): Selection | null {
  const itemNode = findItemNode(object);
  if (itemNode) return { type: 'item', itemId: itemNode.item.id };
  const entity = object instanceof MergedMesh ? object.findEntityOfFace(faceIndex ?? 0) : undefined;
  if (!entity) return null;
  if (entity.type === 'room') return { type: 'room', roomId: entity.id };

  const nearSide = getSideFacing(plan.walls[entity.id], eye);
  // A tap on the top of an outer wall means the side that is in a room.
  const isOnTop = face?.normal.y === 1;
  const innerFaces = getMeasuredFaces(plan, entity.id);
  const side = isOnTop && innerFaces.length === 1 ? innerFaces[0].side : nearSide;
  return { type: 'wall', wallId: entity.id, side };
}

export function findSelection(plan: Plan, raycaster: Raycaster, objects: Object3D[]): Selection | null {
  const [hit] = raycaster.intersectObjects(objects);
  return hit ? getHitSelection(plan, hit, toSpacePoint(raycaster.ray.origin)) : null;
}

/** Where the ray enters the bounding box of `object`. */
export function intersectBox({ ray }: Raycaster, object: Object3D): SpacePoint | null {
  const point = ray.intersectBox(new Box3().setFromObject(object), new Vector3());
  return point && toSpacePoint(point);
}

/** Where the ray crosses the level plane at `heightCm`. */
export function intersectLevel({ ray }: Raycaster, heightCm: number): Point | null {
  if (Math.abs(ray.direction.y) < MIN_DRAG_RAY_SLOPE) return null;
  const point = ray.intersectPlane(new Plane(new Vector3(0, 1, 0), -heightCm * METERS_PER_CM), new Vector3());
  return point && toSpacePoint(point);
}
