import { getWallLength } from '..';
import {
  commitChanges,
  createRectangle,
  createWallBetween,
  describeWalls,
  drawWalls,
  getFloorAreas,
} from '../testing/fixtures';

const RED = '#FF0000';
const BLUE = '#0000FF';

describe('splitting', () => {
  it('splits both walls at a crossing', () => {
    const plan = drawWalls([createWallBetween([0, 0], [400, 0]), createWallBetween([100, -100], [100, 100])]);
    expect(describeWalls(plan)).toEqual(['0,0 100,0', '100,-100 100,0', '100,0 100,100', '100,0 400,0']);
  });

  it('passes thickness, height and both colours to every segment', () => {
    const fields = { thicknessCm: 24, heightCm: 300, colorLeft: RED, colorRight: BLUE };
    const plan = drawWalls([
      createWallBetween([0, 0], [400, 0], fields),
      createWallBetween([100, 0], [100, 100]),
    ]);
    expect(Object.values(plan.walls).filter((wall) => wall.y2 === 0)).toMatchObject([
      { x1: 0, x2: 100, ...fields },
      { x1: 100, x2: 400, ...fields },
    ]);
  });

  it('leaves the id with the first segment', () => {
    const wall = createWallBetween([400, 0], [0, 0]);
    const plan = drawWalls([wall, createWallBetween([300, 0], [300, 100])]);
    expect(plan.walls[wall.id]).toMatchObject({ x1: 400, x2: 300 });
  });

  it('releases the locked length of a wall that it splits', () => {
    const wall = createWallBetween([0, 0], [400, 0], { lockedLength: { side: 'left', lengthCm: 400 } });
    const plan = drawWalls([wall, createWallBetween([100, 0], [100, 100])]);
    expect(Object.values(plan.walls).map(({ lockedLength }) => lockedLength)).toEqual([null, null, null]);
  });

  it('keeps two collinear walls that meet end to end', () => {
    const plan = drawWalls([createWallBetween([0, 0], [200, 0]), createWallBetween([200, 0], [400, 0])]);
    expect(describeWalls(plan)).toEqual(['0,0 200,0', '200,0 400,0']);
  });
});

describe('overlaps', () => {
  const existing = createWallBetween([0, 0], [400, 0], { thicknessCm: 20, colorLeft: RED, colorRight: BLUE });

  it.each([
    ['wholly inside it', createWallBetween([100, 0], [300, 0])],
    ['in the opposite direction', createWallBetween([400, 0], [0, 0])],
    ['off its centre line', createWallBetween([50, 6], [350, 6])],
    ['slightly tilted', createWallBetween([50, -4], [350, 5])],
    ['to just before its end', createWallBetween([100, 0], [395, 0])],
  ])('leaves a wall unchanged when another is drawn along it %s', (_, wall) => {
    expect(drawWalls([existing, wall]).walls).toEqual({ [existing.id]: existing });
  });

  it('extends the existing wall, with its id and colours, over a partial overlap', () => {
    const plan = drawWalls([existing, createWallBetween([600, 0], [200, 0])]);
    expect(plan.walls).toEqual({ [existing.id]: { ...existing, x2: 600 } });
  });

  it('keeps a split that the user made under an overlap', () => {
    const halves = [createWallBetween([0, 0], [200, 0]), createWallBetween([200, 0], [400, 0])];
    const plan = drawWalls([...halves, createWallBetween([50, 0], [350, 0])]);
    expect(Object.values(plan.walls)).toEqual(halves);
  });

  it('replaces a divider with a wall drawn over it', () => {
    const divider = createWallBetween([0, 0], [400, 0], { kind: 'divider' });
    expect(Object.values(drawWalls([divider, existing]).walls)).toEqual([existing]);
  });

  it('shares the wall of a room drawn slightly off its neighbour, and keeps both square', () => {
    const plan = commitChanges(drawWalls(createRectangle([0, 0], [300, 300])), {
      walls: createRectangle([304, 100], [600, 500]),
    });
    expect(getFloorAreas(plan)).toEqual([290 * 290, 290 * 390]);
  });

  it('keeps parallel walls that only stand face to face', () => {
    const plan = drawWalls([createWallBetween([0, 0], [400, 0]), createWallBetween([100, 10], [300, 10])]);
    expect(describeWalls(plan)).toEqual(['0,0 400,0', '100,10 300,10']);
  });
});

describe('loose ends', () => {
  const host = createWallBetween([0, 0], [400, 0], { thicknessCm: 30 });

  it.each([
    ['inside the body', 8],
    ['on the face', 15],
    ['just short of the face', 18],
    ['just past the centre line', -6],
    ['on the far face', -15],
  ])('joins an end that stops %s', (_, y) => {
    const plan = drawWalls([host, createWallBetween([100, 200], [100, y])]);
    expect(describeWalls(plan)).toEqual(['0,0 100,0', '100,0 400,0', '100,200 100,0']);
  });

  it('leaves an end that stops clear of the face', () => {
    expect(describeWalls(drawWalls([host, createWallBetween([100, 200], [100, 25])]))).toHaveLength(2);
  });

  it('lengthens a slanted wall along its own line', () => {
    const plan = drawWalls([host, createWallBetween([300, 200], [110, 10])]);
    expect(describeWalls(plan)).toContain('300,200 100,0');
  });

  it('makes a square corner of two ends that nearly meet', () => {
    const plan = drawWalls([createWallBetween([0, 0], [396, 0]), createWallBetween([400, 4], [400, 300])]);
    expect(describeWalls(plan)).toEqual(['0,0 400,0', '400,0 400,300']);
  });

  it('joins an end that a thickened wall swallows', () => {
    const plan = drawWalls([host, createWallBetween([100, 200], [100, 25])]);
    const thickened = commitChanges(plan, { walls: [{ ...host, thicknessCm: 60 }] });
    expect(describeWalls(thickened)).toContain('100,200 100,0');
  });

  it('keeps a jog that is narrower than its walls', () => {
    const fields = { thicknessCm: 30 };
    const jog = [
      host,
      createWallBetween([400, 0], [400, 12], fields),
      createWallBetween([400, 12], [700, 12], fields),
    ];
    expect(Object.values(drawWalls(jog).walls)).toEqual(jog);
  });

  it('leaves an existing corner in place when a slanted wall grazes it', () => {
    const room = createRectangle([0, 0], [300, 300]);
    const plan = drawWalls([...room, createWallBetween([204, 400], [404, 200])]);
    expect(room.map(({ id }) => plan.walls[id])).toEqual(room);
  });
});

describe('remnants', () => {
  it('discards a wall of zero length', () => {
    expect(drawWalls([createWallBetween([50, 50], [50, 50])]).walls).toEqual({});
  });

  it('makes one corner when a corner is dragged onto its neighbour', () => {
    const [top, right, ...others] = createRectangle([0, 0], [400, 300]);
    const plan = commitChanges(drawWalls([top, right, ...others]), {
      walls: [
        { ...top, x2: 400, y2: 300 },
        { ...right, y1: 300 },
      ],
    });
    expect(describeWalls(plan)).toEqual(['0,0 400,300', '0,300 0,0', '400,300 0,300']);
  });

  it('shifts a new partition onto a junction under 10 cm away without tilting it', () => {
    const plan = drawWalls([
      ...createRectangle([0, 0], [400, 300]),
      createWallBetween([200, 0], [200, -100]),
      createWallBetween([206, 0], [206, 300]),
    ]);
    expect(describeWalls(plan)).toEqual(expect.arrayContaining(['200,0 200,-100', '200,0 200,300']));
  });

  it('tilts a new wall whose far end starts at an existing corner, and moves no corner', () => {
    const room = createRectangle([0, 0], [400, 300]);
    const plan = drawWalls([...room, createWallBetween([0, 0], [394, 300])]);
    expect(describeWalls(plan)).toEqual([...describeWalls(drawWalls(room)), '0,0 400,300'].sort());
  });
});

it('stores coordinates without float noise', () => {
  expect(describeWalls(drawWalls([createWallBetween([0.1 + 0.2, -1e-12], [400.00000001, 0])]))).toEqual([
    '0.3,0 400,0',
  ]);
});

it('keeps the length of a slanted wall to 0.001 cm', () => {
  const wall = createWallBetween([0, 0], [510 * Math.cos(0.4), 510 * Math.sin(0.4)]);
  expect(getWallLength(drawWalls([wall]).walls[wall.id])).toBeCloseTo(510, 3);
});
