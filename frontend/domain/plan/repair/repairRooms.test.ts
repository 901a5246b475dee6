import { createRoom, DEFAULT_FLOOR_COLOR, EMPTY_PLAN, repairPlan } from '..';
import {
  commitChanges,
  createLoop,
  createRectangle,
  createUnrepairedPlan,
  createWallBetween,
  drawWalls,
  getFloorAreas,
  getRoomAt,
} from '../testing/fixtures';
import { MAX_OPENED_ROOM_COUNT } from './repairRooms';

const FLOOR = { floorColor: '#FF0000', floorMaterial: 'tiles' };

function nameRoom(plan, point, label) {
  return commitChanges(plan, { rooms: [{ ...getRoomAt(plan, point), label, ...FLOOR }] });
}

describe('detection', () => {
  it('finds no room in an open outline', () => {
    expect(drawWalls(createRectangle([0, 0], [400, 300]).slice(1)).rooms).toEqual({});
  });

  it('makes two rooms with one dividing wall, and never the outside', () => {
    const plan = drawWalls([...createRectangle([0, 0], [400, 300]), createWallBetween([100, 0], [100, 300])]);
    expect(getFloorAreas(plan)).toEqual([90 * 290, 290 * 290]);
  });

  it('finds a hallway that is bounded by many T-junctions', () => {
    const plan = drawWalls([
      ...createRectangle([0, 0], [1200, 700]),
      createWallBetween([0, 300], [1200, 300]),
      createWallBetween([0, 400], [1200, 400]),
      ...[200, 500, 900].map((x) => createWallBetween([x, 0], [x, 300])),
      ...[300, 600, 800].map((x) => createWallBetween([x, 400], [x, 700])),
    ]);
    expect(getRoomAt(plan, [50, 350]).polygon).toEqual([
      [0, 300],
      [1200, 300],
      [1200, 400],
      [0, 400],
    ]);
  });

  it('subtracts each nested room from the one around it', () => {
    const plan = drawWalls(
      [0, 100, 200].flatMap((inset) => createRectangle([inset, inset], [600 - inset, 600 - inset])),
    );
    expect(getFloorAreas(plan)).toEqual([190 ** 2, 390 ** 2 - 210 ** 2, 590 ** 2 - 410 ** 2]);
  });

  it('leaves a stub and a bridged island out of the polygon', () => {
    const plan = drawWalls([
      ...createRectangle([0, 0], [600, 600]),
      ...createRectangle([200, 200], [400, 400]),
      createWallBetween([0, 300], [200, 300]),
      createWallBetween([500, 0], [500, 100]),
    ]);
    expect(getRoomAt(plan, [50, 50]).polygon).toEqual([
      [0, 0],
      [600, 0],
      [600, 600],
      [0, 600],
    ]);
  });

  it('subtracts an island that touches the outline at one corner', () => {
    const plan = drawWalls([
      ...createRectangle([0, 0], [600, 600]),
      ...createLoop([
        [300, 0],
        [400, 200],
        [200, 200],
      ]),
    ]);
    expect(getRoomAt(plan, [50, 50]).polygon).toHaveLength(4);
  });

  it('keeps the smallest possible column as a room', () => {
    const plan = commitChanges(EMPTY_PLAN, { walls: createRectangle([0, 0], [10, 10], { thicknessCm: 5 }) });
    expect(getFloorAreas(plan)).toEqual([25]);
  });
});

describe('identity', () => {
  const outline = createRectangle([0, 0], [600, 300]);
  const kitchenPlan = nameRoom(drawWalls(outline), [50, 50], 'Kitchen');
  const kitchen = getRoomAt(kitchenPlan, [50, 50]);
  const partition = createWallBetween([100, 0], [100, 300]);
  const twoRoomPlan = nameRoom(drawWalls([partition], kitchenPlan), [50, 50], 'Pantry');
  const getLabels = (plan) => [getRoomAt(plan, [50, 50]).label, getRoomAt(plan, [550, 50]).label];

  it('leaves a room untouched when a wall is added outside it', () => {
    const plan = drawWalls([createWallBetween([200, 0], [200, -200])], kitchenPlan);
    expect(plan.rooms).toBe(kitchenPlan.rooms);
  });

  it('keeps id, name and floor when every corner moves', () => {
    const walls = outline.map((wall) => ({
      ...wall,
      x1: wall.x1 + 90,
      y1: wall.y1 + 70,
      x2: wall.x2 + 90,
      y2: wall.y2 + 70,
    }));
    const plan = commitChanges(kitchenPlan, { walls });
    expect(Object.values(plan.rooms)).toMatchObject([{ id: kitchen.id, label: 'Kitchen', ...FLOOR }]);
  });

  it('gives the larger part of a split the name, and both parts the floor', () => {
    const plan = drawWalls([partition], kitchenPlan);
    expect(getRoomAt(plan, [550, 50])).toMatchObject({ id: kitchen.id, label: 'Kitchen', ...FLOOR });
    expect(getRoomAt(plan, [50, 50])).toMatchObject({ label: null, ...FLOOR });
  });

  it('keeps both names on their sides when a partition is dragged most of the way across', () => {
    const plan = commitChanges(twoRoomPlan, {
      walls: Object.values(twoRoomPlan.walls).map((wall) => ({
        ...wall,
        x1: wall.x1 === 100 ? 500 : wall.x1,
        x2: wall.x2 === 100 ? 500 : wall.x2,
      })),
    });
    expect(getLabels(plan)).toEqual(['Pantry', 'Kitchen']);
  });

  it('gives a merged room the name of its larger part', () => {
    expect(getLabels(commitChanges(twoRoomPlan, { deletedIds: [partition.id] }))).toEqual([
      'Kitchen',
      'Kitchen',
    ]);
  });

  it('brings both names back when a partition is redrawn nearby', () => {
    const merged = commitChanges(twoRoomPlan, { deletedIds: [partition.id] });
    expect(getLabels(drawWalls([createWallBetween([140, 0], [140, 300])], merged))).toEqual([
      'Pantry',
      'Kitchen',
    ]);
  });

  it('stores an opened room as not enclosed', () => {
    const plan = commitChanges(kitchenPlan, { deletedIds: [outline[0].id] });
    expect(plan.rooms).toEqual({ [kitchen.id]: { ...kitchen, isEnclosed: false } });
  });

  it('brings an opened room back when it is closed with another shape', () => {
    const opened = commitChanges(kitchenPlan, { deletedIds: [outline[0].id] });
    const plan = drawWalls(
      [createWallBetween([0, 0], [300, -200]), createWallBetween([300, -200], [600, 0])],
      opened,
    );
    expect(getRoomAt(plan, [50, 50])).toMatchObject({ id: kitchen.id, label: 'Kitchen', ...FLOOR });
  });

  it('does not give the name of an opened room to a cupboard on its floor', () => {
    const opened = commitChanges(kitchenPlan, { deletedIds: [outline[0].id] });
    expect(
      getRoomAt(drawWalls(createRectangle([100, 100], [180, 180]), opened), [150, 150]).label,
    ).toBeNull();
  });

  it('does not pass a floor to a room built around it', () => {
    const plan = drawWalls(createRectangle([-50, -50], [650, 350]), kitchenPlan);
    expect(getRoomAt(plan, [-25, -25])).toMatchObject({ label: null, floorColor: DEFAULT_FLOOR_COLOR });
  });

  it("gives a new region the kind of the draft's room that covers it", () => {
    const column = createRoom({
      kind: 'solid',
      polygon: [
        [98, 98],
        [142, 98],
        [142, 142],
        [98, 142],
      ],
    });
    const plan = commitChanges(kitchenPlan, {
      walls: createRectangle([100, 100], [140, 140]),
      rooms: [column],
    });
    expect(getRoomAt(plan, [120, 120])).toMatchObject({ id: column.id, kind: 'solid' });
  });

  it("discards a draft's new room that covers no region", () => {
    const room = createRoom({
      polygon: [
        [900, 0],
        [990, 0],
        [990, 90],
      ],
    });
    expect(commitChanges(kitchenPlan, { rooms: [room] })).toBe(kitchenPlan);
  });

  it('limits the opened rooms and forgets blank ones first', () => {
    const polygon = [
      [0, 0],
      [100, 0],
      [100, 100],
    ];
    const blankRooms = Array.from({ length: 80 }, () => createRoom({ polygon, updatedAt: 2 }));
    const namedRoom = createRoom({ polygon, label: 'Study', updatedAt: 1 });
    const { rooms } = repairPlan(createUnrepairedPlan({ rooms: [...blankRooms, namedRoom] }));
    expect(Object.keys(rooms)).toHaveLength(MAX_OPENED_ROOM_COUNT);
    expect(rooms[namedRoom.id].label).toBe('Study');
  });
});
