import { getDistance, rotatePoint, type Point } from '@/domain/geometry';
import {
  createOpening,
  createPlanFromWalls,
  createWall,
  findRoomAt,
  getOffsetOnWall,
  getPointOnWall,
  getWallLength,
} from '@/domain/plan';
import type { Opening, Plan, Room, Wall } from '@/types/plan';

type Coordinates = readonly (readonly [number, number])[];

/** Walls from each of `corners` to the next. Repeat the first corner to close the outline. */
export function createWallChain(corners: Coordinates, fields: Partial<Wall> = {}): Wall[] {
  return corners.slice(1).map(([x2, y2], index) => {
    const [x1, y1] = corners[index];
    return createWall({ x1, y1, x2, y2, ...fields });
  });
}

/** A clockwise rectangle, so the right side of each wall looks inward. */
export function createWallRectangle(
  [x, y]: readonly [number, number],
  widthCm: number,
  depthCm: number,
  fields: Partial<Wall> = {},
): Wall[] {
  // prettier-ignore
  return createWallChain([[x, y], [x + widthCm, y], [x + widthCm, y + depthCm], [x, y + depthCm], [x, y]], fields);
}

/** The wall whose centre line passes through (`x`, `y`). */
export function getWallAt(plan: Plan, x: number, y: number): Wall {
  const wall = Object.values(plan.walls).find((candidate) => {
    const offsetCm = getOffsetOnWall(candidate, { x, y });
    const isWithinEnds = offsetCm > 0 && offsetCm < getWallLength(candidate);
    return isWithinEnds && getDistance(getPointOnWall(candidate, offsetCm), { x, y }) < 1;
  });
  if (!wall) throw new Error(`No wall passes through x=${x}, y=${y}`);
  return wall;
}

export function getRoomAt(plan: Plan, x: number, y: number): Room {
  const room = findRoomAt(plan, { x, y });
  if (!room) throw new Error(`No room contains x=${x}, y=${y}`);
  return room;
}

export function withWall(plan: Plan, x: number, y: number, fields: Partial<Wall>): Plan {
  const wall = getWallAt(plan, x, y);
  return { ...plan, walls: { ...plan.walls, [wall.id]: { ...wall, ...fields } } };
}

export function withRoom(plan: Plan, x: number, y: number, fields: Partial<Room>): Plan {
  const room = getRoomAt(plan, x, y);
  return { ...plan, rooms: { ...plan.rooms, [room.id]: { ...room, ...fields } } };
}

/** Adds an opening centred on (`x`, `y`). */
export function withOpening(plan: Plan, x: number, y: number, fields: Partial<Opening> = {}): Plan {
  const wall = getWallAt(plan, x, y);
  const opening = createOpening({ wallId: wall.id, offsetCm: 0, ...fields });
  const offsetCm = getOffsetOnWall(wall, { x, y }) - opening.widthCm / 2;
  return { ...plan, openings: { ...plan.openings, [opening.id]: { ...opening, offsetCm } } };
}

/** 4 by 3 m between centre lines, with 20 cm walls. */
export function createSingleRoomPlan(): Plan {
  return createPlanFromWalls(createWallRectangle([0, 0], 400, 300, { thicknessCm: 20 }));
}

/** Two rooms of 4 by 3 m with a partition at x = 400, drawn downward. */
export function createTwoRoomPlan(): Plan {
  // prettier-ignore
  return createPlanFromWalls([...createWallRectangle([0, 0], 800, 300), ...createWallChain([[400, 0], [400, 300]])]);
}

/** Every wall kind, opening style, floor material and room kind, with painted sides and a dark floor. */
// prettier-ignore
export function createSymbolPlan(): Plan {
  let plan = createPlanFromWalls([
    ...createWallRectangle([0, 0], 640, 900, { thicknessCm: 22 }),
    ...createWallChain([[0, 300], [640, 300]]),
    ...createWallChain([[0, 600], [640, 600]]),
    ...createWallChain([[320, 0], [320, 600]]),
    ...createWallChain([[400, 600], [400, 900]], { kind: 'divider' }),
    ...createWallChain([[0, 900], [0, 1060], [400, 1060], [400, 900]], { kind: 'railing', thicknessCm: 6, heightCm: 100 }),
    ...createWallRectangle([560, 660], 30, 30, { thicknessCm: 5 }),
  ]);
  const rooms: [number, number, Partial<Room>][] = [
    [160, 150, { label: 'Planks', floorMaterial: 'planks', floorColor: '#EBD9BC' }],
    [480, 150, { label: 'Tiles', floorMaterial: 'tiles', floorColor: '#D3E4E8' }],
    [160, 450, { label: 'Carpet', floorMaterial: 'carpet', floorColor: '#E3DBD0' }],
    [480, 450, { label: 'Dark floor', floorMaterial: 'planks', floorColor: '#4A3526' }],
    [160, 750, { label: 'Herringbone', floorMaterial: 'herringbone', floorColor: '#DDBF94' }],
    [480, 800, { label: 'Concrete', floorMaterial: 'concrete', floorColor: '#CFD1D0' }],
    [160, 980, { label: 'Balcony', kind: 'outdoor', floorColor: '#D9DED3' }],
    [575, 675, { kind: 'solid' }],
  ];
  const openings: [number, number, Partial<Opening>][] = [
    [160, 0, { type: 'window', style: 'single' }],
    [480, 0, { type: 'window', style: 'double', widthCm: 160 }],
    [640, 450, { type: 'window', style: 'sliding', widthCm: 180 }],
    [200, 900, { type: 'window', style: 'fullHeight', widthCm: 240, sillCm: 0, heightCm: 220 }],
    [320, 220, { style: 'single', hingeSide: 'end', swingDirection: 'left' }],
    [480, 300, { style: 'double', widthCm: 140 }],
    [160, 600, { style: 'sliding', widthCm: 160 }],
    [320, 520, { style: 'doorway', widthCm: 90 }],
    [0, 720, { style: 'single', widthCm: 90 }],
  ];
  const paints: [number, number, Partial<Wall>][] = [
    [160, 0, { colorRight: '#8FAE8B' }],
    [0, 150, { colorRight: '#8FAE8B' }],
    [160, 300, { colorLeft: '#8FAE8B', colorRight: '#DCA47F' }],
    [320, 150, { colorRight: '#8FAE8B' }],
    [640, 800, { colorRight: '#A9BAD6', lockedLength: { side: 'right', lengthCm: 284 } }],
  ];
  for (const [x, y, fields] of rooms) plan = withRoom(plan, x, y, fields);
  for (const [x, y, fields] of openings) plan = withOpening(plan, x, y, fields);
  for (const [x, y, fields] of paints) plan = withWall(plan, x, y, fields);
  return plan;
}

/** Slanted walls of mixed thickness, a ring-shaped room, and a fan of free walls at acute angles. */
// prettier-ignore
export function createSlantedPlan(): Plan {
  const fanCenter: Point = { x: 120, y: 1000 };
  const fanEnds = [-70, -45, -35, 0, 150].map((angleDeg) => rotatePoint({ x: 350, y: 1000 }, fanCenter, angleDeg));
  let plan = createPlanFromWalls([
    ...createWallChain([[80, 0], [680, 160], [620, 620], [260, 720], [0, 420], [80, 0]], { thicknessCm: 24 }),
    ...createWallChain([[380, 80], [260, 720]]),
    ...createWallChain([[440, 300], [540, 320], [520, 440], [420, 420], [440, 300]], { thicknessCm: 8 }),
    ...fanEnds.map(({ x, y }, index) =>
      createWall({ x1: fanCenter.x, y1: fanCenter.y, x2: x, y2: y, thicknessCm: 8 + index * 5 }),
    ),
  ]);
  plan = withRoom(plan, 180, 300, { label: 'Studio', floorMaterial: 'herringbone', floorColor: '#EBD9BC' });
  plan = withRoom(plan, 450, 560, { label: 'Gallery', floorMaterial: 'tiles', floorColor: '#E5E7E0' });
  plan = withRoom(plan, 480, 370, { label: 'WC', floorColor: '#D3E4E8' });
  plan = withOpening(plan, 230, 40, { type: 'window', style: 'double', widthCm: 150 });
  plan = withOpening(plan, 130, 570, { widthCm: 90 });
  return withOpening(plan, 290, 560, { style: 'doorway' });
}
