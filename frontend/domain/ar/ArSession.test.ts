import fc from 'fast-check';
import { Euler, Matrix4, Vector3 } from 'three';

import { toRadians, type Point } from '@/domain/geometry';
import type { DeviceAttitude } from '@/types/ar';

import { ArSession } from './ArSession';
import { getCameraRotation } from './attitude';
import { findLabelPoint, getDimensionLines } from './dimensionLines';
import { getFocalLength, getVerticalFieldOfViewDeg } from './fieldOfView';
import { snapPhoneHeightCm } from './phoneHeight';
import { projectToScreen } from './projection';

const SCREEN_SIZE = { width: 390, height: 844 };
const CENTER = { x: 195, y: 422 };
const FRAME_SECONDS = 1 / 60;
const SOFA_SIZE = { widthCm: 200, depthCm: 90, heightCm: 80 };

/** At a pitch of 0 the phone lies on its back, and at 90° it is upright. A positive yaw turns it left. */
function createAttitude(
  yawDeg: number,
  pitchDeg: number,
  rollDeg = 0,
  screenRotationDeg = 0,
): DeviceAttitude {
  return {
    yawRad: toRadians(yawDeg),
    pitchRad: toRadians(pitchDeg),
    rollRad: toRadians(rollDeg),
    screenRotationDeg,
  };
}

function playMotion(session: ArSession, attitudes: DeviceAttitude[]): void {
  for (const attitude of attitudes) {
    session.setAttitude(attitude);
    session.advanceFrame(SCREEN_SIZE, FRAME_SECONDS);
  }
}

function holdStill(session: ArSession, attitude: DeviceAttitude): void {
  playMotion(session, Array(60).fill(attitude));
}

function createSession(attitude = createAttitude(0, 60)): ArSession {
  const session = new ArSession();
  session.size = SOFA_SIZE;
  playMotion(session, [attitude]);
  return session;
}

function createPlacedSession(attitude?: DeviceAttitude): ArSession {
  const session = createSession(attitude);
  session.placePiece(CENTER);
  return session;
}

function getPieceScreenPoint({ pose, placement }: ArSession): Point {
  return projectToScreen(pose, new Vector3(placement!.x, 0, placement!.y))!;
}

function matchPoint({ x, y }: Point): object {
  return { x: expect.closeTo(x, 1), y: expect.closeTo(y, 1) };
}

function getCameraAxis(attitude: DeviceAttitude, axis: Vector3): number[] {
  return axis
    .applyQuaternion(getCameraRotation(attitude))
    .toArray()
    .map((value) => Math.round(value * 1000) / 1000 + 0);
}

describe('camera rotation', () => {
  test.each([
    ['lying on its back looks down', createAttitude(0, 0), [0, -1, 0]],
    ['held upright looks ahead', createAttitude(0, 90), [0, 0, -1]],
    ['turned left looks left', createAttitude(90, 90), [-1, 0, 0]],
  ])('a phone %s', (_name, attitude, expectedDirection) => {
    expect(getCameraAxis(attitude, new Vector3(0, 0, -1))).toEqual(expectedDirection);
  });

  test('a tablet on its left edge, with its display rotated, has an upright picture', () => {
    expect(getCameraAxis(createAttitude(90, 0, -90, 90), new Vector3(0, 1, 0))).toEqual([0, 1, 0]);
  });

  test('the angles of Android’s getOrientation give back the rotation matrix that they came from', () => {
    const angle = fc.integer({ min: -180, max: 180 }).map((angleDeg) => toRadians(angleDeg + 0.37));
    fc.assert(
      fc.property(angle, angle, angle, (x, y, z) => {
        const matrix = new Matrix4().makeRotationFromEuler(new Euler(x, y, z));
        const [, r01, , , , r11, , , r20, r21, r22] = matrix.clone().transpose().elements;
        // SensorManager.getOrientation, with the signs that expo-sensors applies.
        const attitude = {
          yawRad: -Math.atan2(r01, r11),
          pitchRad: -Math.asin(-r21),
          rollRad: Math.atan2(-r20, r22),
          screenRotationDeg: 0,
        };
        const deviceVector = new Vector3(1, 2, 3);
        const { x: east, y: north, z: up } = deviceVector.clone().applyMatrix4(matrix);

        const worldVector = deviceVector.applyQuaternion(getCameraRotation(attitude));

        expect(worldVector.distanceTo(new Vector3(east, up, -north))).toBeLessThan(1e-6);
      }),
      { seed: 1 },
    );
  });
});

describe('field of view', () => {
  test('a tall screen keeps the long side of the feed', () => {
    expect(getVerticalFieldOfViewDeg(SCREEN_SIZE)).toBeCloseTo(67);
  });

  test('a square screen shows only the short side of the feed', () => {
    expect(getVerticalFieldOfViewDeg({ width: 600, height: 600 })).toBeCloseTo(52.8, 1);
  });

  test('rotating the screen keeps the scale of the picture', () => {
    expect(getFocalLength({ width: 844, height: 390 })).toBe(getFocalLength(SCREEN_SIZE));
  });
});

describe('placement', () => {
  test('a phone tilted 45° aims as far ahead as it is high', () => {
    expect(createPlacedSession(createAttitude(0, 45)).placement).toMatchObject(matchPoint({ x: 0, y: -140 }));
  });

  test('the piece appears under the finger, however the phone is held', () => {
    const session = createSession(createAttitude(130, 50, 12));

    session.placePiece({ x: 60, y: 600 });

    expect(getPieceScreenPoint(session)).toEqual(matchPoint({ x: 60, y: 600 }));
  });

  test.each([100, 85])('at a pitch of %d° the reticle finds no floor within reach', (pitchDeg) => {
    const session = createPlacedSession(createAttitude(0, pitchDeg));

    expect(session.getStatus()).toBe('searching');
  });

  test('the reticle stays above controls that cover the middle of the screen', () => {
    const session = createSession();

    session.setBottomInset(450);

    expect(session.getReticlePoint().y).toBeLessThan(SCREEN_SIZE.height - 450);
  });

  test('nothing is placed before the first motion sample', () => {
    expect(new ArSession().placePiece({ x: 0.5, y: 0.5 })).toBe(false);
  });

  test('a tap on the piece does not move it to the floor behind it', () => {
    expect(createPlacedSession().placePiece({ x: 195, y: 340 })).toBe(false);
  });

  test('a tap beside the piece moves it without turning it', () => {
    const session = createPlacedSession();
    const { rotationDeg } = session.placement!;

    session.placePiece({ x: 40, y: 800 });

    expect(getPieceScreenPoint(session)).toEqual(matchPoint({ x: 40, y: 800 }));
    expect(session.placement?.rotationDeg).toBe(rotationDeg);
  });

  test('a drag moves the piece as far as the finger, wherever it was grabbed', () => {
    const session = createPlacedSession();

    session.startDrag({ x: 100, y: 20 });
    session.dragPiece({ x: 150, y: 100 });

    expect(getPieceScreenPoint(session)).toEqual(matchPoint({ x: CENTER.x + 50, y: CENTER.y + 80 }));
  });

  test('a drag past the horizon leaves the piece on the floor', () => {
    const session = createPlacedSession();
    const { placement } = session;

    session.startDrag(CENTER);
    session.dragPiece({ x: 195, y: 0 });

    expect(session.placement).toEqual(placement);
  });

  test('changing the phone height keeps the piece on the same spot of the picture', () => {
    const session = createPlacedSession(createAttitude(0, 45));

    session.setPhoneHeight(100);

    expect(getPieceScreenPoint(session)).toEqual(matchPoint(CENTER));
    expect(session.placement?.y).toBeCloseTo(-100);
  });

  test('the phone height stays within its range on a round number of inches', () => {
    expect(snapPhoneHeightCm(1000, 'imperial')).toBeCloseTo(78 * 2.54);
  });
});

describe('motion', () => {
  test('turning left moves the piece right by the angle of the turn', () => {
    const session = createSession(createAttitude(0, 90));
    session.placePiece({ x: 195, y: 700 });

    holdStill(session, createAttitude(10, 90));

    const expectedX = CENTER.x + getFocalLength(SCREEN_SIZE) * Math.tan(toRadians(10));
    expect(getPieceScreenPoint(session).x).toBeCloseTo(expectedX);
  });

  test('after a full turn, across the ±180° seam, the piece is where it was', () => {
    const session = createPlacedSession();
    const yawsDeg = Array.from({ length: 180 }, (_, index) => ((2 * index + 180) % 360) - 180);

    playMotion(
      session,
      yawsDeg.map((yawDeg) => createAttitude(yawDeg, 60)),
    );
    holdStill(session, createAttitude(0, 60));

    expect(getPieceScreenPoint(session)).toEqual(matchPoint(CENTER));
  });

  test.each([
    [25, 'placed'],
    [70, 'outOfView'],
    [180, 'outOfView'],
  ])('after turning %d° the status is %s', (yawDeg, expectedStatus) => {
    const session = createPlacedSession();

    holdStill(session, createAttitude(yawDeg, 60));

    expect(session.getStatus()).toBe(expectedStatus);
  });

  test('the jump in yaw and roll at upright does not move the picture', () => {
    const session = createSession(createAttitude(0, 89.99));
    session.placePiece({ x: 195, y: 700 });

    playMotion(session, [createAttitude(180, 89.99, -180)]);

    expect(getPieceScreenPoint(session)).toEqual({ x: expect.closeTo(195, 0), y: expect.closeTo(700, 0) });
  });

  test('sensor noise of 0.2°, which is 2.2 points, moves the piece by under half a point', () => {
    const session = createPlacedSession();

    const offsets = Array.from({ length: 120 }, (_, index) => {
      playMotion(session, [createAttitude(0, 60 + 0.2 * Math.sin(index * 2.4))]);
      return Math.abs(getPieceScreenPoint(session).y - CENTER.y);
    });

    expect(Math.max(...offsets)).toBeLessThan(0.5);
  });

  test('a turn of 60° a second is followed within two frames', () => {
    const session = createSession();
    const attitudes = Array.from({ length: 60 }, (_, index) => createAttitude(index, 60));

    playMotion(session, attitudes);

    expect(session.pose.rotation.angleTo(getCameraRotation(attitudes[59]))).toBeLessThan(toRadians(2));
  });

  test('no further frame is needed once the phone is still', () => {
    const session = createSession();

    holdStill(session, createAttitude(30, 50));

    expect(session.advanceFrame(SCREEN_SIZE, FRAME_SECONDS)).toBe(false);
  });
});

describe('dimension lines', () => {
  test('the labels of a small piece do not overlap', () => {
    const { pose, placement } = createPlacedSession();
    const lines = getDimensionLines(placement!, { widthCm: 20, depthCm: 20, heightCm: 30 });

    const [width, depth, height] = Object.values(lines).map((line) =>
      findLabelPoint(pose, placement!, line)!,
    );

    const doOverlap = (a: Point, b: Point): boolean => Math.abs(a.x - b.x) < 56 && Math.abs(a.y - b.y) < 22;
    expect([doOverlap(width, depth), doOverlap(width, height), doOverlap(depth, height)]).not.toContain(true);
  });

  test('each is as long as its dimension', () => {
    const { widthCm, depthCm, heightCm } = getDimensionLines({ x: 50, y: -300, rotationDeg: 33 }, SOFA_SIZE);

    expect([widthCm, depthCm, heightCm].map((line) => Math.round(line.distance()))).toEqual([200, 90, 80]);
  });

  test.each([0, 180])('at a rotation of %d° the width runs along the near side', (rotationDeg) => {
    const { widthCm } = getDimensionLines({ x: 0, y: -300, rotationDeg }, SOFA_SIZE);

    expect(widthCm.start.z).toBeGreaterThan(-255);
  });
});
