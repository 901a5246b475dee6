import { commitChanges, createLoop, createWallBetween, drawWalls } from '@/domain/plan/testing/fixtures';

import { createFloorPixels, FLOOR_TEXTURES, MAX_FLOOR_BRIGHTNESS } from './floorTextures';
import { getPlanMeshes } from './planMeshes';
import { createDividedPlan, createRoomPlan, updateRooms } from './testing/plans';
import { castRay } from './testing/rays';
import type { FloorPatternName } from './types';

const WINDOW = { type: 'window', sillCm: 90, heightCm: 120 } as const;

describe('walls', () => {
  it('shows each side in its own colour, on its face', () => {
    const plan = createRoomPlan({ colorLeft: '#8FAE8B', colorRight: '#DCA47F' });
    expect(castRay(plan, [150, -50, 100], [150, 0, 100])).toEqual([
      { material: 'wall', color: '#8FAE8B', distanceCm: expect.closeTo(45) },
    ]);
    expect(castRay(plan, [150, 50, 100], [150, 0, 100])[0].color).toBe('#DCA47F');
  });

  it('covers a junction of unequal walls with exactly one top', () => {
    const plan = drawWalls([
      createWallBetween([0, 0], [200, 0], { thicknessCm: 30 }),
      createWallBetween([0, 0], [-100, 170], { thicknessCm: 20 }),
      createWallBetween([0, 0], [-120, -90], { thicknessCm: 24 }),
    ]);
    for (let angle = 0.1; angle < 2 * Math.PI; angle += 0.4) {
      const [x, y] = [9 * Math.cos(angle), 9 * Math.sin(angle)];
      expect(castRay(plan, [x, y, 300], [x, y, 200])).toHaveLength(1);
    }
  });

  it('lets no ray out of a closed room with slanted walls', () => {
    // prettier-ignore
    const plan = drawWalls(createLoop([[0, 0], [420, 60], [330, 310], [150, 220], [-40, 340]]));
    for (let angle = 0.01; angle < 2 * Math.PI; angle += 0.13) {
      for (const heightCm of [-300, 130, 700]) {
        expect(
          castRay(
            plan,
            [150, 120, 120],
            [150 + 600 * Math.cos(angle), 120 + 600 * Math.sin(angle), heightCm],
          ),
        ).not.toEqual([]);
      }
    }
  });

  it('keeps a wall whole where a railing meets it', () => {
    const plan = drawWalls(
      [createWallBetween([150, 0], [150, -200], { kind: 'railing', heightCm: 100 })],
      createRoomPlan(),
    );
    expect(castRay(plan, [151, -50, 200], [151, 0, 200])[0].distanceCm).toBeCloseTo(45);
  });

  it('runs skirting along the room side only', () => {
    const plan = createRoomPlan();
    expect(castRay(plan, [150, 50, 4], [150, 0, 4])[0].material).toBe('trim');
    expect(castRay(plan, [150, -50, 4], [150, 0, 4])[0].material).toBe('wall');
  });

  it('gives a divider no body', () => {
    expect(castRay(createDividedPlan({ kind: 'divider' }), [150, 50, 4], [150, 150, 4])).toEqual([]);
  });
});

describe('openings', () => {
  it.each(['single', 'double', 'sliding', 'doorway'] as const)('leaves a way through a %s door', (style) => {
    const plan = createRoomPlan({}, { style });
    expect(castRay(plan, [175, 100, 4], [175, -100, 4])).toEqual([]);
    expect(castRay(plan, [175, 100, 230], [175, -100, 230])[0].material).toBe('wall');
  });

  it('floors a doorway with a threshold', () => {
    expect(castRay(createRoomPlan({}, {}), [150, 1, 50], [150, 1, -5])).toMatchObject([
      { distanceCm: expect.closeTo(50) },
    ]);
  });

  it('opens a leaf on its hinge side toward its swing side', () => {
    const plan = createRoomPlan({}, { hingeSide: 'end', swingDirection: 'right' });
    expect(castRay(plan, [150, 50, 150], [250, 50, 150])[0].material).toBe('trim');
    expect(castRay(plan, [150, 50, 150], [50, 50, 150])).toEqual([]);
    expect(castRay(plan, [150, -50, 150], [250, -50, 150])).toEqual([]);
  });

  it.each(['single', 'double', 'sliding', 'fullHeight'] as const)(
    'has only glass across a %s window',
    (style) => {
      const plan = createRoomPlan({}, { ...WINDOW, style });
      expect(castRay(plan, [125, 50, 140], [125, -50, 140]).map(({ material }) => material)).toEqual([
        'glass',
      ]);
      expect(castRay(plan, [125, 50, 50], [125, -50, 50])[0].material).toBe('wall');
    },
  );
});

describe('rooms', () => {
  it('lays the floor in its colour and material', () => {
    const plan = updateRooms(createRoomPlan(), { floorColor: '#B9AB99', floorMaterial: 'tiles' });
    expect(castRay(plan, [150, 100, 50], [150, 100, -50])).toMatchObject([
      { material: 'tiles', color: '#B9AB99' },
    ]);
  });

  it('maps a pattern at true scale', () => {
    const meshes = getPlanMeshes(updateRooms(createRoomPlan(), { floorMaterial: 'tiles' })).flatMap(
      (entity) => entity.meshes,
    );
    const us = meshes.find(({ material }) => material === 'tiles')!.uvs.filter((_, index) => index % 2 === 0);
    expect((Math.max(...us) - Math.min(...us)) * FLOOR_TEXTURES.tiles.widthCm).toBeCloseTo(390, 2);
  });

  it.each(Object.keys(FLOOR_TEXTURES) as FloorPatternName[])(
    'keeps the mean colour of the swatch under %s',
    (pattern) => {
      const reds = createFloorPixels(pattern).filter((_, index) => index % 4 === 0);
      const meanBrightness =
        (reds.reduce((sum, red) => sum + red, 0) / reds.length / 255) * MAX_FLOOR_BRIGHTNESS;
      expect(meanBrightness).toBeCloseTo(1, 1);
    },
  );

  it('puts a ceiling over an indoor room only', () => {
    expect(castRay(createRoomPlan(), [150, 100, 50], [150, 100, 400])).toMatchObject([
      { material: 'ceiling' },
    ]);
    expect(
      castRay(updateRooms(createRoomPlan(), { kind: 'outdoor' }), [150, 100, 50], [150, 100, 400]),
    ).toEqual([]);
  });

  it('closes a solid block at the height of its walls', () => {
    const plan = updateRooms(createRoomPlan(), { kind: 'solid' });
    expect(castRay(plan, [150, 100, 300], [150, 100, -50])).toMatchObject([
      { distanceCm: expect.closeTo(50) },
    ]);
  });
});

it('meshes again only what an edit changed', () => {
  const plan = createDividedPlan();
  const meshes = new Set(getPlanMeshes(plan));
  const painted = commitChanges(plan, { walls: [{ ...plan.walls.top, colorRight: '#8FAE8B' }] });
  const rebuiltWalls = getPlanMeshes(painted).filter(
    (entity) => entity.type === 'wall' && !meshes.has(entity),
  );
  expect(rebuiltWalls.map(({ id }) => id)).toEqual(['top']);
});
