import type { Box } from './axonometry';

const COLORS = {
  plaster: '#EFE9E1',
  sage: '#9DB198',
  wallTop: '#243247',
  oak: '#E9C795',
  wood: '#C8955A',
  sofa: '#7FA384',
  cushion: '#93B598',
  clay: '#DD9670',
  linen: '#FAF7F2',
  duvet: '#9DB4D8',
  glass: '#C5E0F4',
  leaf: '#5E9468',
};

type Range = [number, number];

const createBox = (x: Range, y: Range, z: Range, color: string): Box => ({ x, y, z, color });
const createFloor = (x: Range, y: Range, topColor: string): Box => ({
  x,
  y,
  z: [-16, 0],
  color: '#D9D2C5',
  topColor,
});

function createWall(x: Range, y: Range, heightCm: number, color = COLORS.plaster): Box {
  return { x, y, z: [0, heightCm], color, topColor: COLORS.wallTop };
}

function createTable([x1, x2]: Range, [y1, y2]: Range, heightCm: number, color: string): Box[] {
  const legs = [x1 + 3, x2 - 8].flatMap((x) =>
    [y1 + 3, y2 - 8].map((y) => createBox([x, x + 5], [y, y + 5], [0, heightCm], COLORS.wood)),
  );
  return [...legs, createBox([x1, x2], [y1, y2], [heightCm, heightCm + 5], color)];
}

function createChair(x: number, y: number, backSide: 'far' | 'near'): Box[] {
  const seat = createTable([x, x + 40], [y, y + 40], 40, COLORS.linen);
  const backY = backSide === 'far' ? y : y + 35;
  return [...seat, createBox([x, x + 40], [backY, backY + 5], [45, 84], COLORS.linen)];
}

function createWindow(x: number, paneCount: number): Box[] {
  const panes = Array.from({ length: paneCount }, (_, index) =>
    createBox([x + 6 + index * 62, x + 62 + index * 62], [2, 3], [96, 204], COLORS.glass),
  );
  return [createBox([x, x + paneCount * 62 + 6], [0, 2], [90, 210], '#FFFFFF'), ...panes];
}

const structure: Box[] = [
  createFloor([-16, 440], [-16, 600], COLORS.oak),
  createFloor([440, 756], [-16, 370], '#E4DCD0'),
  createFloor([440, 756], [370, 600], '#D5E6EC'),
  createWall([-16, 0], [-16, 600], 240, COLORS.sage),
  createWall([0, 756], [-16, 0], 240),
  ...createWindow(120, 3),
  ...createWindow(530, 2),
  createBox([0, 3], [120, 210], [120, 195], COLORS.linen),
  createBox([3, 4], [132, 198], [131, 184], COLORS.clay),
];

const livingRoom: Box[] = [
  createBox([90, 330], [70, 290], [0, 2], '#F6F0E6'),
  createBox([16, 48], [10, 42], [0, 34], COLORS.linen),
  createBox([12, 52], [6, 46], [34, 92], COLORS.leaf),
  createBox([8, 102], [62, 80], [8, 60], COLORS.sofa),
  createBox([8, 30], [80, 270], [8, 84], COLORS.sofa),
  createBox([30, 102], [80, 270], [8, 30], COLORS.sofa),
  ...[81, 144, 207].map((y) => createBox([30, 104], [y, y + 61], [30, 45], COLORS.cushion)),
  createBox([8, 102], [270, 288], [8, 60], COLORS.sofa),
  createBox([250, 326], [30, 46], [10, 78], COLORS.clay),
  createBox([250, 262], [46, 106], [10, 56], COLORS.clay),
  createBox([262, 314], [46, 106], [10, 42], '#E8AE8E'),
  createBox([314, 326], [46, 106], [10, 56], COLORS.clay),
  ...createTable([160, 220], [130, 230], 34, COLORS.wood),
  ...createChair(135, 375, 'far'),
  ...createChair(205, 375, 'far'),
  ...createChair(135, 480, 'near').slice(0, -1),
  ...createChair(205, 480, 'near').slice(0, -1),
  ...createTable([110, 270], [405, 490], 70, '#D6A468'),
  ...createChair(135, 480, 'near').slice(-1),
  ...createChair(205, 480, 'near').slice(-1),
];

const bedroom: Box[] = [
  createWall([435, 445], [0, 240], 95),
  createBox([520, 690], [4, 12], [0, 84], COLORS.wood),
  createBox([520, 690], [12, 216], [6, 28], COLORS.wood),
  createBox([524, 686], [12, 212], [28, 48], COLORS.linen),
  createBox([536, 598], [22, 58], [48, 58], '#FFFFFF'),
  createBox([612, 674], [22, 58], [48, 58], '#FFFFFF'),
  createBox([522, 689], [76, 215], [30, 53], COLORS.duvet),
  createBox([698, 736], [6, 44], [0, 46], COLORS.wood),
];

const bathroom: Box[] = [
  createWall([435, 445], [325, 375], 95),
  createWall([445, 740], [365, 375], 95),
  createWall([435, 445], [375, 420], 95),
  createWall([435, 445], [500, 584], 60),
  createBox([560, 736], [378, 456], [0, 54], '#FFFFFF'),
  createBox([570, 726], [388, 446], [54, 54], COLORS.glass),
];

const cutAwayWalls: Box[] = [
  createWall([740, 756], [0, 584], 26),
  createWall([0, 290], [584, 600], 26),
  createWall([385, 756], [584, 600], 26),
];

/** In painting order, from the far corner to the near one. */
export const FURNISHED_FLAT: readonly Box[] = [
  ...structure,
  ...livingRoom,
  ...bedroom,
  ...bathroom,
  ...cutAwayWalls,
];
