import type { Plan } from '@/types/plan';

import { buildTemplate } from './buildTemplate';
import { OFFICE_FURNITURE } from './furniture/officeFurniture';
import {
  BATHROOM_FLOOR,
  CARPET_FLOOR,
  CONCRETE_FLOOR,
  DIVIDER,
  DOOR,
  DOORWAY,
  DOUBLE_DOOR,
  DOUBLE_WINDOW,
  KITCHEN_FLOOR,
  NARROW_DOOR,
  OAK_FLOOR,
  OUTER_WALL,
  PAINTS,
  PARQUET_FLOOR,
  PARTITION,
  SMALL_WINDOW,
  TALL_WINDOW,
  WINDOW,
} from './templateParts';

export function createOffice(): Plan {
  // prettier-ignore
  return buildTemplate({
    walls: [
      { ...OUTER_WALL, path: [[0, 0], [1180, 0], [1180, 860], [0, 860], [0, 0]] },
      { ...PARTITION, path: [[780, 0], [780, 860]] },
      { ...PARTITION, path: [[780, 440], [1180, 440]] },
      { ...PARTITION, path: [[780, 580], [360, 580], [360, 860]] },
      { ...PARTITION, path: [[620, 580], [620, 860]] },
      { ...DIVIDER, path: [[0, 580], [360, 580]] },
    ],
    rooms: [
      { ...CONCRETE_FLOOR, label: 'Open office', position: [390, 290] },
      { ...OAK_FLOOR, label: 'Meeting room', position: [980, 220] },
      { ...CARPET_FLOOR, label: 'Office', position: [980, 650] },
      { ...PARQUET_FLOOR, label: 'Reception', position: [180, 720] },
      { ...KITCHEN_FLOOR, label: 'Kitchen', position: [490, 720] },
      { ...BATHROOM_FLOOR, label: 'WC', position: [700, 720], wallColor: PAINTS.duckEgg },
    ],
    openings: [
      { ...DOUBLE_DOOR, position: [180, 859] },
      { ...DOOR, position: [781, 380], hinge: [780, 440] },
      { ...DOOR, position: [781, 500], hinge: [780, 440] },
      { ...DOORWAY, position: [490, 581], widthCm: 120 },
      { ...NARROW_DOOR, position: [725, 581], hinge: [780, 580] },
      { ...TALL_WINDOW, position: [150, 1] },
      { ...TALL_WINDOW, position: [390, 1] },
      { ...TALL_WINDOW, position: [630, 1] },
      { ...TALL_WINDOW, position: [980, 1], widthCm: 240 },
      { ...DOUBLE_WINDOW, position: [1, 290] },
      { ...DOUBLE_WINDOW, position: [1179, 650] },
      { ...WINDOW, position: [490, 859] },
      { ...SMALL_WINDOW, position: [700, 859] },
    ],
    accentWalls: [
      { position: [1179, 220], color: PAINTS.sage },
      { position: [359, 720], color: PAINTS.clay },
    ],
    solidBlocks: [{ position: [540, 290], isAgainstWall: false, widthCm: 35, depthCm: 35 }],
    items: OFFICE_FURNITURE,
  });
}
