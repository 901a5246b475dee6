import {
  getDirectionFromAngle,
  getDistance,
  getPolygonArea,
  getPositiveRings,
  getSignedArea,
  isPointInPolygon,
  movePoint,
} from '@/domain/geometry';

import {
  createPlanFromWalls,
  EMPTY_PLAN,
  getMeasuredFaces,
  getPlanGeometry,
  getWallGeometries,
  getWallOutlines,
} from '..';
import {
  commitChanges,
  createLoop,
  createRectangle,
  createWallBetween,
  drawWalls,
  getFloorAreas,
  getRoomAt,
} from '../testing/fixtures';

const ORIGIN = { x: 0, y: 0 };

describe('faces and floors', () => {
  const walls = createRectangle([0, 0], [400, 300], { thicknessCm: 20 });
  const plan = drawWalls(walls);
  const room = getRoomAt(plan, [50, 50]);

  it('measures the floor inside the faces', () => {
    expect(getPlanGeometry(plan).rooms.get(room.id)).toMatchObject({
      floorAreaCm2: 380 * 280,
      perimeterCm: 2 * (380 + 280),
    });
  });

  it('measures each face from corner to corner', () => {
    expect(getPlanGeometry(plan).walls.get(walls[0].id)).toMatchObject({
      left: { start: { x: -10, y: -10 }, end: { x: 410, y: -10 }, clearLengthCm: 420, roomId: null },
      right: { start: { x: 10, y: 10 }, end: { x: 390, y: 10 }, clearLengthCm: 380, roomId: room.id },
    });
  });

  it('bounds the outlines', () => {
    expect(getPlanGeometry(plan).bounds).toEqual({ minX: -10, minY: -10, maxX: 410, maxY: 310 });
  });

  it('has no bounds without a wall', () => {
    expect(getPlanGeometry(EMPTY_PLAN).bounds).toBeNull();
  });

  it.each([
    ['divider', 190],
    ['railing', 185],
  ])('gives each side of a %s a floor %d cm wide', (kind, widthCm) => {
    const divided = drawWalls([createWallBetween([200, 0], [200, 300], { kind })], plan);
    expect(getFloorAreas(divided)).toEqual([widthCm * 280, widthCm * 280]);
  });

  it('subtracts the body of a stub', () => {
    expect(getFloorAreas(drawWalls([createWallBetween([200, 0], [200, 110])], plan))).toEqual([
      380 * 280 - 100 * 10,
    ]);
  });

  it('gives a solid room no floor area', () => {
    expect(getFloorAreas(commitChanges(plan, { rooms: [{ ...room, kind: 'solid' }] }))).toEqual([0]);
  });

  it('ignores a chamfer that thick neighbours cover', () => {
    const chamfered = createLoop(
      [
        [0, 10],
        [10, 0],
        [400, 0],
        [400, 300],
        [0, 300],
      ],
      { thicknessCm: 60 },
    );
    const chamferedPlan = createPlanFromWalls(chamfered);
    expect(getFloorAreas(chamferedPlan)).toEqual([340 * 240]);
    expect(getPlanGeometry(chamferedPlan).walls.get(chamfered[0].id).right.clearLengthCm).toBe(0);
  });

  it('gives no floor area to a room that its walls fill', () => {
    expect(
      getFloorAreas(createPlanFromWalls(createRectangle([0, 0], [40, 40], { thicknessCm: 60 }))),
    ).toEqual([0]);
  });

  it('gives unrepaired walls the faces that they have after the commit', () => {
    const committed = getPlanGeometry(plan).walls.get(walls[1].id);
    expect(getWallGeometries(walls).get(walls[1].id).right).toEqual({ ...committed.right, roomId: null });
  });
});

describe('joins', () => {
  const cases = [
    ...[10, 20, 45, 60, 90, 120, 135, 160, 170].flatMap((angleDeg) => [
      [
        [0, angleDeg],
        [20, 20],
      ],
      [
        [0, angleDeg],
        [40, 10],
      ],
      [
        [0, angleDeg, 180],
        [10, 30, 10],
      ],
    ]),
    [
      [0, 180],
      [30, 10],
    ],
    [
      [0, 120, 250],
      [30, 10, 20],
    ],
    [
      [0, 90, 180, 270],
      [30, 10, 20, 5],
    ],
    [
      [0, 75, 170, 280],
      [30, 10, 20, 8],
    ],
  ];

  describe.each(cases)('at angles %j with thicknesses %j', (anglesDeg, thicknessesCm) => {
    const walls = anglesDeg.map((angleDeg, index) => {
      const { x, y } = movePoint(ORIGIN, getDirectionFromAngle(angleDeg), 500);
      return createWallBetween([0, 0], [x, y], { thicknessCm: thicknessesCm[index] });
    });
    const outlines = [...getWallOutlines(walls).values()];

    it('tiles one body with no gap or overlap', () => {
      const union = getPositiveRings(outlines).filter((ring) => getPolygonArea(ring) > 2);
      const totalArea = outlines.reduce((sum, outline) => sum + getSignedArea(outline), 0);
      expect(union).toHaveLength(1);
      expect(getSignedArea(union[0]) / totalArea).toBeCloseTo(1, 2);
    });

    it('has no spike outside the junction', () => {
      const pointsBehind = outlines.flatMap((outline, index) => {
        const direction = getDirectionFromAngle(anglesDeg[index]);
        return outline.filter(({ x, y }) => x * direction.x + y * direction.y <= 0);
      });
      const reachCm = Math.max(...pointsBehind.map((point) => getDistance(ORIGIN, point)));
      expect(reachCm).toBeLessThanOrEqual(1.5 * Math.max(...thicknessesCm));
    });
  });

  it('mitres a corner as if the divider that meets it were not there', () => {
    const corner = [createWallBetween([0, 0], [300, 0]), createWallBetween([0, 0], [0, 300])];
    const divider = createWallBetween([0, 0], [-300, 0], { kind: 'divider' });
    expect(getWallOutlines([...corner, divider])).toEqual(
      new Map([...getWallOutlines(corner), [divider.id, []]]),
    );
  });

  it('cuts no notch into a wall that meets a short one at a sharp angle', () => {
    const long = createWallBetween([0, 0], [500, 0], { thicknessCm: 20 });
    const outlines = getWallOutlines([long, createWallBetween([0, 0], [40, 7], { thicknessCm: 20 })]);
    expect(isPointInPolygon({ x: 60, y: 9 }, outlines.get(long.id))).toBe(true);
  });
});

describe('memoisation', () => {
  const [near, far] = [createRectangle([0, 0], [400, 300]), createRectangle([1000, 0], [1400, 300])];
  const plan = drawWalls([...near, ...far]);

  it('keeps the geometry objects of walls and rooms that an edit does not reach', () => {
    const before = getPlanGeometry(plan);
    const after = getPlanGeometry(drawWalls([createWallBetween([200, 0], [200, 300])], plan));
    const { id: roomId } = getRoomAt(plan, [1100, 100]);
    expect(after.walls.get(far[0].id)).toBe(before.walls.get(far[0].id));
    expect(after.rooms.get(roomId)).toBe(before.rooms.get(roomId));
  });

  it('recomputes a wall whose neighbour changes thickness', () => {
    getPlanGeometry(plan);
    const thickened = commitChanges(plan, { walls: [{ ...near[1], thicknessCm: 30 }] });
    expect(getPlanGeometry(thickened).walls.get(near[0].id).right.clearLengthCm).toBe(380);
  });
});

describe('getMeasuredFaces', () => {
  const getSides = (plan, wall) => getMeasuredFaces(plan, wall.id).map((face) => face.side);
  const outline = createRectangle([0, 0], [400, 300]);

  it('labels the inside of an outer wall', () => {
    expect(getSides(drawWalls(outline), outline[0])).toEqual(['right']);
  });

  it('labels both sides of a partition', () => {
    const partition = createWallBetween([200, 0], [200, 300]);
    expect(getSides(drawWalls([...outline, partition]), partition)).toEqual(['left', 'right']);
  });

  it('labels a free-standing wall once, with its stored length', () => {
    expect(getMeasuredFaces(drawWalls([outline[0]]), outline[0].id)).toMatchObject([{ clearLengthCm: 400 }]);
  });

  it.each([
    [300, 'right'],
    [-300, 'left'],
  ])('labels every segment inside a turn toward y = %d', (y, side) => {
    const run = [createWallBetween([0, 0], [200, 0]), createWallBetween([200, 0], [400, 0])];
    const plan = drawWalls([...run, createWallBetween([400, 0], [400, y])]);
    expect(run.flatMap((wall) => getSides(plan, wall))).toEqual([side, side]);
  });

  it('labels the outside of a solid block', () => {
    const plan = drawWalls(outline);
    const solid = commitChanges(plan, { rooms: [{ ...getRoomAt(plan, [50, 50]), kind: 'solid' }] });
    expect(getSides(solid, outline[0])).toEqual(['left']);
  });
});
