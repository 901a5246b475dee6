import { createItem } from '@/domain/plan';
import { commitChanges } from '@/domain/plan/testing/fixtures';
import { getPlanMeshes, type CameraPose } from '@/domain/scene';
import { createDividedPlan, createRoomPlan } from '@/domain/scene/testing/plans';
import { LIMITS } from '@/types/limits.generated';

import { createSceneInput, toRenderCamera, type SceneInput } from './sceneInput';

const NO_PRODUCTS = new Map();
const WALK_POSE: CameraPose = {
  position: { x: 200, y: 250, heightCm: 130 },
  target: { x: 200, y: 150, heightCm: 30 },
  verticalFovDeg: 52,
};
const ORBIT_POSE: CameraPose = { ...WALK_POSE, position: { x: 200, y: -600, heightCm: 700 } };

function decodeCoordinates({ meshes }: SceneInput, material?: string, color?: string): number[] {
  return meshes
    .filter((mesh) => mesh.material === (material ?? mesh.material) && mesh.color === (color ?? mesh.color))
    .flatMap(({ triangles }) => [
      ...new Float32Array(Uint8Array.from(atob(triangles), (character) => character.charCodeAt(0)).buffer),
    ]);
}

function getTop(coordinates: number[]): number {
  return Math.max(...coordinates.filter((_, index) => index % 3 === 1));
}

afterEach(() => jest.restoreAllMocks());

test('a pose becomes a position with yaw and pitch', () => {
  expect(toRenderCamera(WALK_POSE)).toEqual({
    x: 200,
    y: 250,
    z: 130,
    yaw: 270,
    pitch: -45,
    verticalFovDeg: 52,
  });
});

test('the floor has the triangles of the 3D view', () => {
  const plan = createRoomPlan();
  const [{ floorMaterial }] = Object.values(plan.rooms);
  const floor = getPlanMeshes(plan)
    .flatMap(({ meshes }) => meshes)
    .find(({ material }) => material === floorMaterial);

  const scene = createSceneInput(plan, NO_PRODUCTS, WALK_POSE, 'walk');

  expect(decodeCoordinates(scene, floorMaterial)).toEqual([...floor!.positions]);
});

test('a walk keeps a painted wall at full height, and leaves out painted shade', () => {
  const scene = createSceneInput(createRoomPlan({ colorRight: '#3C8C50' }), NO_PRODUCTS, WALK_POSE, 'walk');

  expect(getTop(decodeCoordinates(scene, 'wall', '#3C8C50'))).toBeCloseTo(2.5);
  expect(decodeCoordinates(scene, 'ceiling')).not.toEqual([]);
  expect(decodeCoordinates(scene, 'occlusion')).toEqual([]);
});

test('an orbit cuts the near wall and has no ceiling', () => {
  const scene = createSceneInput(createRoomPlan({ colorRight: '#3C8C50' }), NO_PRODUCTS, ORBIT_POSE, 'orbit');

  expect(getTop(decodeCoordinates(scene, 'wall', '#3C8C50'))).toBeCloseTo(0.14);
  expect(decodeCoordinates(scene, 'ceiling')).toEqual([]);
});

test('a window faces into its room', () => {
  const plan = createRoomPlan({}, { type: 'window', sillCm: 90, heightCm: 120 });

  expect(createSceneInput(plan, NO_PRODUCTS, WALK_POSE, 'walk').windows).toMatchObject([
    { x: 150, y: 0, inwardAngleDeg: 90, widthCm: 100, sillCm: 90, isDoor: false },
  ]);
});

test('an item of an unknown product has no model', () => {
  const size = { widthCm: 50, depthCm: 50, heightCm: 50 };
  const item = createItem({ productId: 'unknown', x: 100, y: 100, color: '#112233', ...size });
  const plan = commitChanges(createRoomPlan(), { items: [item] });

  expect(createSceneInput(plan, NO_PRODUCTS, WALK_POSE, 'walk').items).toMatchObject([
    { modelKey: null, category: null, x: 100, color: '#112233' },
  ]);
});

test('past the triangle limit, what is farthest from the camera is left out', () => {
  const plan = createDividedPlan({ colorLeft: '#3C8C50' });
  const pose = { ...WALK_POSE, position: { x: 10, y: 110, heightCm: 130 } };
  const fullCount = decodeCoordinates(createSceneInput(plan, NO_PRODUCTS, pose, 'walk')).length / 9;
  jest.replaceProperty(LIMITS, 'maxRenderTriangleCount', fullCount - 1);

  const scene = createSceneInput(plan, NO_PRODUCTS, pose, 'walk');

  expect(decodeCoordinates(scene).length / 9).toBeLessThan(fullCount);
  expect(decodeCoordinates(scene, 'wall', '#3C8C50')).not.toEqual([]);
});
