import { createPlanFromWalls, EMPTY_PLAN, getPlanGeometry } from '@/domain/plan';
import type { Plan } from '@/types/plan';

import { drawPlan } from './drawPlan';
import { LAYERS } from './shape';
import { getFillColorAt, getSubpaths } from './testing/pathPoints';
import {
  createSingleRoomPlan,
  createSymbolPlan,
  createTwoRoomPlan,
  createWallChain,
  createWallRectangle,
  getWallAt,
  withOpening,
  withRoom,
  withWall,
} from './testing/samplePlans';

const RED = '#AA2222';
const BLUE = '#2222AA';

function createColoredRooms() {
  return withRoom(withRoom(createTwoRoomPlan(), 200, 150, { floorColor: RED }), 600, 150, {
    floorColor: BLUE,
  });
}

function getTextureShapes(plan: Plan, textureBounds = getPlanGeometry(plan).bounds) {
  return drawPlan(plan, { textureBounds }).filter((shape) => shape.layer === LAYERS.texture);
}

test('an empty plan has no shapes', () => {
  expect(drawPlan(EMPTY_PLAN)).toEqual([]);
});

describe('walls', () => {
  test('all wall bodies are one path, so no seam shows at a join', () => {
    const wallFills = drawPlan(createTwoRoomPlan()).filter((shape) => shape.color === 'wall');
    expect(wallFills).toHaveLength(1);
  });

  test('an outer corner is filled up to its mitre', () => {
    const shapes = drawPlan(createSingleRoomPlan());
    expect([getFillColorAt(shapes, -9, -9.5), getFillColorAt(shapes, -11, -9.5)]).toEqual(['wall', null]);
  });

  test('a door cuts a gap of exactly its width', () => {
    const shapes = drawPlan(withOpening(createSingleRoomPlan(), 200, 0, { widthCm: 80 }));
    const isWall = [159, 161, 239, 241].map((x) => getFillColorAt(shapes, x, -5) === 'wall');
    expect(isWall).toEqual([true, false, false, true]);
  });

  test('a divider is a dashed line with no body', () => {
    const plan = createPlanFromWalls(
      createWallChain(
        [
          [0, 0],
          [300, 0],
        ],
        { kind: 'divider' },
      ),
    );
    expect(drawPlan(plan)).toEqual([expect.objectContaining({ type: 'stroke', dashPx: [5, 5] })]);
  });

  test('a railing is hollow between its posts', () => {
    const shapes = drawPlan(
      createPlanFromWalls(
        createWallChain(
          [
            [0, 0],
            [180, 0],
          ],
          { kind: 'railing' },
        ),
      ),
    );
    expect([45, 90, 135].map((x) => getFillColorAt(shapes, x, 1))).toEqual([
      'windowFill',
      'wall',
      'windowFill',
    ]);
  });

  test('a railing leaves the corner of the wall that it meets whole', () => {
    const shapes = drawPlan(createSymbolPlan());
    expect([getFillColorAt(shapes, -9, 910), getFillColorAt(shapes, 400, 909)]).toEqual(['wall', 'wall']);
  });

  test('a painted side shows its true colour in front of that face only', () => {
    const shapes = drawPlan(withWall(createSingleRoomPlan(), 200, 0, { colorRight: RED }));
    expect([getFillColorAt(shapes, 200, 13), getFillColorAt(shapes, 200, -13)]).toEqual([RED, null]);
  });

  test('paint continues around an outer corner', () => {
    const plan = createPlanFromWalls(createWallRectangle([0, 0], 400, 300, { colorLeft: RED }));
    expect(getFillColorAt(drawPlan(plan), -11, -12)).toBe(RED);
  });

  test('a hidden wall takes its openings with it', () => {
    const plan = withOpening(createSingleRoomPlan(), 200, 0, { type: 'window' });
    const shapes = drawPlan(plan, { hiddenIds: [getWallAt(plan, 200, 0).id] });
    expect([getFillColorAt(shapes, 50, -1), getFillColorAt(shapes, 200, -1)]).toEqual([null, null]);
  });

  test('a hidden opening leaves its wall whole', () => {
    const plan = withOpening(createSingleRoomPlan(), 200, 0, { id: 'door' });
    expect(getFillColorAt(drawPlan(plan, { hiddenIds: ['door'] }), 200, 1)).toBe('wall');
  });

  test('a wall is redrawn when only its neighbour changed', () => {
    const plan = createSingleRoomPlan();
    drawPlan(plan);
    const shapes = drawPlan(withWall(plan, 0, 150, { thicknessCm: 60 }));
    expect(getFillColorAt(shapes, -20, -9)).toBe('wall');
  });
});

describe('floors', () => {
  test('each room is filled with its true colour', () => {
    const shapes = drawPlan(createColoredRooms());
    expect([getFillColorAt(shapes, 200, 150), getFillColorAt(shapes, 600, 150)]).toEqual([RED, BLUE]);
  });

  test('the floor runs through a doorway from the side that the door opens away from', () => {
    const shapes = drawPlan(withOpening(createColoredRooms(), 400, 150, { swingDirection: 'left' }));
    expect([397, 403].map((x) => getFillColorAt(shapes, x, 150))).toEqual([RED, RED]);
  });

  test('the threshold of an entrance stops at the outer face', () => {
    const shapes = drawPlan(withOpening(createColoredRooms(), 200, 0));
    expect([getFillColorAt(shapes, 200, -4), getFillColorAt(shapes, 200, -6)]).toEqual([RED, null]);
  });

  test('a room inside a room keeps its own colour', () => {
    const plan = createPlanFromWalls([
      ...createWallRectangle([0, 0], 900, 900),
      ...createWallRectangle([300, 300], 300, 300),
    ]);
    const shapes = drawPlan(
      withRoom(withRoom(plan, 100, 100, { floorColor: RED }), 450, 450, { floorColor: BLUE }),
    );
    expect([getFillColorAt(shapes, 100, 100), getFillColorAt(shapes, 450, 450)]).toEqual([RED, BLUE]);
  });

  test('a solid block is filled like a wall', () => {
    expect(getFillColorAt(drawPlan(createSymbolPlan()), 575, 676)).toBe('wall');
  });

  test('tiles are 30 cm apart', () => {
    const [texture] = getTextureShapes(
      withRoom(createSingleRoomPlan(), 200, 150, { floorMaterial: 'tiles' }),
    );
    const rowYs = getSubpaths(texture.path)
      .filter(([start, end]) => start.y === end.y)
      .map(([start]) => start.y);
    expect(rowYs.sort((a, b) => a - b)).toEqual([30, 60, 90, 120, 150, 180, 210, 240, 270]);
  });

  test.each(['planks', 'herringbone', 'tiles', 'carpet', 'concrete'] as const)(
    'the %s pattern stays inside the faces',
    (floorMaterial) => {
      const [texture] = getTextureShapes(withRoom(createSingleRoomPlan(), 200, 150, { floorMaterial }));
      const points = getSubpaths(texture.path).flat();
      expect(points.length).toBeGreaterThan(20);
      expect(points.filter(({ x, y }) => x < 10 || x > 390 || y < 10 || y > 290)).toEqual([]);
    },
  );

  test('a pattern is light on a dark floor and dark on a light one', () => {
    const getPatternColor = (floorColor: string) =>
      getTextureShapes(withRoom(createSingleRoomPlan(), 200, 150, { floorMaterial: 'planks', floorColor }))[0]
        .color;
    expect([getPatternColor('#202020'), getPatternColor('#F0F0F0')]).toEqual(['#FFFFFF', '#000000']);
  });

  test('a plain floor is hatched only outdoors', () => {
    const plan = createSingleRoomPlan();
    expect(getTextureShapes(plan)).toHaveLength(0);
    expect(getTextureShapes(withRoom(plan, 200, 150, { kind: 'outdoor' }))).toHaveLength(1);
  });

  test('a room outside textureBounds has no pattern', () => {
    const plan = withRoom(createTwoRoomPlan(), 600, 150, { floorMaterial: 'planks' });
    expect(getTextureShapes(plan, { minX: 0, minY: 0, maxX: 300, maxY: 300 })).toEqual([]);
  });
});
