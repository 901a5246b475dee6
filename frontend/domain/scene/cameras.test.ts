import { PerspectiveCamera, Vector3 } from 'three';

import { getDistance } from '@/domain/geometry';
import { findRoomAt } from '@/domain/plan';

import { CameraController } from './CameraController';
import { OUTER_WALL_CUT_CM, PARTITION_CUT_CM, writeCutPositions } from './cutaway';
import { DEFAULT_ORBIT_ANGLES, fitOrbit, getOrbitPose, panOrbit, rotateOrbit, type Orbit } from './orbit';
import { OrbitController } from './OrbitController';
import { getPlanMeshes } from './planMeshes';
import { createDividedPlan, createRoomPlan } from './testing/plans';
import type { CameraPose } from './types';
import { getFocus } from './volumes';
import { createWalker, EYE_HEIGHT_CM, moveThroughPlan, stepWalker, WALKER_RADIUS_CM } from './walk';
import { WallCuts } from './WallCuts';

const AREA = { width: 390, height: 844, top: 60, bottom: 110 };
const VOLUME = { minX: 0, minY: 0, maxX: 900, maxY: 500, heightCm: 250 };

/** The screen position of a plan point, from the centre of the view with y down. */
function projectPoint(orbit: Orbit, x: number, y: number, heightCm: number) {
  const { position, target, verticalFovDeg } = getOrbitPose(orbit);
  const camera = new PerspectiveCamera(verticalFovDeg, AREA.width / AREA.height, 1, 1e5);
  camera.position.set(position.x, position.heightCm, position.y);
  camera.lookAt(target.x, target.heightCm, target.y);
  camera.updateMatrixWorld();
  const projected = new Vector3(x, heightCm, y).project(camera);
  return { x: (projected.x * AREA.width) / 2, y: (-projected.y * AREA.height) / 2 };
}

function countFrames(controller: { advanceTime(elapsedSeconds: number): boolean }): number {
  let frameCount = 1;
  while (controller.advanceTime(1 / 60) && frameCount < 1000) frameCount++;
  return frameCount;
}

describe('orbit', () => {
  const orbit = fitOrbit(VOLUME, DEFAULT_ORBIT_ANGLES, AREA);

  it('fits the plan to the width of a phone', () => {
    const xs = [0, 900].flatMap((x) => [0, 500].map((y) => Math.abs(projectPoint(orbit, x, y, 250).x)));
    expect(Math.max(...xs)).toBeLessThanOrEqual(AREA.width / 2);
    expect(Math.max(...xs)).toBeGreaterThan(0.9 * (AREA.width / 2));
  });

  it('keeps the floor under two panning fingers', () => {
    const panned = panOrbit(orbit, { x: 20, y: -15 }, AREA.height, VOLUME);
    const { x, y } = projectPoint(panned, orbit.x, orbit.y, orbit.heightCm);
    expect(getDistance({ x, y }, { x: 20, y: -15 })).toBeLessThan(1);
  });

  it('turns the near side of the plan with the finger', () => {
    const before = projectPoint(orbit, 600, 500, 0);
    expect(projectPoint(rotateOrbit(orbit, { x: 20, y: 0 }), 600, 500, 0).x).toBeGreaterThan(before.x);
  });

  it('never goes under the floor', () => {
    expect(getOrbitPose(rotateOrbit(orbit, { x: 0, y: -5000 })).position.heightCm).toBeGreaterThan(0);
  });

  it('coasts after a flick and comes to rest', () => {
    const controller = new OrbitController(VOLUME, AREA);
    controller.startInertia('rotate', { x: 800, y: 0 });
    expect(countFrames(controller)).toBeLessThan(90);
    expect(controller.orbit.azimuthDeg).toBeGreaterThan(orbit.azimuthDeg + 30);
  });

  it('does not coast under reduced motion', () => {
    const controller = new OrbitController(VOLUME, AREA);
    controller.isMotionReduced = true;
    controller.startInertia('rotate', { x: 800, y: 0 });
    countFrames(controller);
    expect(controller.orbit).toEqual(orbit);
  });

  it('returns to the zoom that the user chose when a selection ends', () => {
    const controller = new OrbitController(VOLUME, AREA);
    controller.zoomBy(2);
    controller.setFocus({ ...VOLUME, maxX: 100, maxY: 100 });
    countFrames(controller);
    controller.setFocus(null);
    countFrames(controller);
    expect(controller.orbit.distanceCm).toBeCloseTo(orbit.distanceCm / 2);
  });

  it('turns to see the side of a selected wall that faces away', () => {
    const controller = new OrbitController(VOLUME, AREA);
    controller.setFocus(getFocus(createRoomPlan(), { type: 'wall', wallId: 'top', side: 'left' }));
    countFrames(controller);
    expect(getOrbitPose(controller.orbit).position.y).toBeLessThan(-100);
  });

  it('keeps a zoom that the user chose when the plan changes', () => {
    const controller = new OrbitController(VOLUME, AREA);
    controller.zoomBy(2);
    controller.setLayout({ ...VOLUME, maxX: 2000 }, AREA);
    countFrames(controller);
    expect(controller.orbit.distanceCm).toBeCloseTo(orbit.distanceCm / 2);
  });
});

describe('cutaway', () => {
  const lookFrom = (y: number): CameraPose => ({
    position: { x: 200, y, heightCm: 900 },
    target: { x: 200, y: 150, heightCm: 0 },
    verticalFovDeg: 40,
  });
  const getCutHeights = (
    pose: CameraPose | null,
    selection: Parameters<WallCuts['advanceTime']>[2] = null,
  ) => {
    const cuts = new WallCuts();
    cuts.advanceTime(createDividedPlan(), pose, selection, Infinity);
    return Object.fromEntries(cuts.heightsCm);
  };

  it('drops the outer wall and the partition in front of the target', () => {
    expect(getCutHeights(lookFrom(-900))).toEqual({ top: OUTER_WALL_CUT_CM, partition: PARTITION_CUT_CM });
  });

  it('leaves the far outer wall standing', () => {
    expect(getCutHeights(lookFrom(900))).not.toHaveProperty('top');
  });

  it('raises a wall whose selected side faces the camera', () => {
    expect(getCutHeights(lookFrom(-900), { type: 'wall', wallId: 'top', side: 'left' })).not.toHaveProperty(
      'top',
    );
  });

  it('cuts nothing on foot', () => {
    expect(getCutHeights(null)).toEqual({});
  });

  it('leaves no lintel over a door in a cut wall', () => {
    const meshes = getPlanMeshes(createRoomPlan({}, {})).find(({ id }) => id === 'top')!.meshes;
    const body = meshes.find(({ material }) => material === 'wallTop')!;
    const positions = new Float32Array(body.positions.length);
    writeCutPositions(body, 14, positions);
    const topXs: number[] = [];
    for (let offset = 0; offset < positions.length; offset += 9) {
      if (positions[offset + 1] > 0)
        topXs.push((positions[offset] + positions[offset + 3] + positions[offset + 6]) / 3);
    }
    expect(topXs.length).toBeGreaterThan(0);
    expect(topXs.filter((x) => x > 1.01 && x < 1.99)).toEqual([]);
  });
});

describe('walk', () => {
  it('stops at a wall however long the step', () => {
    const { y } = moveThroughPlan(createRoomPlan(), { x: 150, y: 100 }, { x: 0, y: -5000 });
    expect(y).toBeCloseTo(5 + WALKER_RADIUS_CM);
  });

  it('slides along a wall that it meets at an angle', () => {
    expect(moveThroughPlan(createRoomPlan(), { x: 100, y: 40 }, { x: 150, y: -150 }).x).toBeCloseTo(250);
  });

  it('passes through a narrow door from off its centre', () => {
    expect(
      moveThroughPlan(createRoomPlan({}, { widthCm: 62 }), { x: 115, y: 80 }, { x: 0, y: -200 }).y,
    ).toBeLessThan(-50);
  });

  it('does not pass through a window', () => {
    const plan = createRoomPlan({}, { type: 'window', style: 'fullHeight', sillCm: 0 });
    expect(moveThroughPlan(plan, { x: 150, y: 80 }, { x: 0, y: -200 }).y).toBeGreaterThan(0);
  });

  it.each([
    ['divider', true],
    ['railing', false],
  ] as const)('crosses a %s: %s', (kind, isCrossed) => {
    expect(moveThroughPlan(createDividedPlan({ kind }), { x: 150, y: 200 }, { x: 0, y: -150 }).y < 100).toBe(
      isCrossed,
    );
  });

  it('walks to the right of the heading when the joystick is pushed right', () => {
    const walker = { x: 200, y: 150, headingDeg: -90, pitchDeg: 0 };
    expect(stepWalker(createRoomPlan(), walker, { x: 1, y: 0 }, 0.2)).toMatchObject({
      x: expect.closeTo(230),
      y: 150,
    });
  });

  it('starts in the largest room', () => {
    const plan = createDividedPlan();
    expect(findRoomAt(plan, createWalker(plan))).toBe(findRoomAt(plan, { x: 200, y: 200 }));
  });

  it('flies down to eye height and then rests', () => {
    const controller = new CameraController(createRoomPlan(), AREA);
    controller.setMode('walk');
    expect(countFrames(controller)).toBeLessThan(60);
    expect(controller.getPose().position.heightCm).toBeCloseTo(EYE_HEIGHT_CM);
  });
});
