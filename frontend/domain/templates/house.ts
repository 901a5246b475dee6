import type { Plan } from '@/types/plan';

import { buildTemplate } from './buildTemplate';
import { HOUSE_FURNITURE } from './furniture/houseFurniture';
import {
  BATHROOM_FLOOR,
  CARPET_FLOOR,
  DECKING,
  DIVIDER,
  DOOR,
  DOUBLE_DOOR,
  DOUBLE_WINDOW,
  FRONT_DOOR,
  KITCHEN_FLOOR,
  NARROW_DOOR,
  OAK_FLOOR,
  OUTER_WALL,
  PAINTS,
  PARQUET_FLOOR,
  PARTITION,
  RAILING,
  SLIDING_DOOR,
  SMALL_WINDOW,
  WINDOW,
} from './templateParts';

export function createHouse(): Plan {
  // prettier-ignore
  return buildTemplate({
    walls: [
      { ...OUTER_WALL, path: [[0, 0], [1080, 0], [1080, 960], [420, 960], [340, 1040]] },
      { ...OUTER_WALL, path: [[340, 1040], [160, 1040], [80, 960], [0, 960], [0, 0]] },
      { ...PARTITION, path: [[0, 400], [1080, 400]] },
      { ...PARTITION, path: [[500, 400], [500, 960]] },
      { ...PARTITION, path: [[660, 0], [660, 400]] },
      { ...PARTITION, path: [[860, 520], [660, 520], [660, 960]] },
      { ...PARTITION, path: [[860, 400], [860, 660]] },
      { ...PARTITION, path: [[660, 660], [1080, 660]] },
      { ...DIVIDER, path: [[320, 0], [320, 400]] },
      { ...RAILING, path: [[0, 0], [0, -240], [660, -240], [660, 0]] },
    ],
    rooms: [
      { ...OAK_FLOOR, label: 'Living room', position: [250, 680] },
      { ...KITCHEN_FLOOR, label: 'Kitchen', position: [160, 200] },
      { ...OAK_FLOOR, label: 'Dining room', position: [490, 200] },
      { ...CARPET_FLOOR, label: 'Main bedroom', position: [870, 200] },
      { ...CARPET_FLOOR, label: 'Bedroom', position: [870, 810] },
      { ...BATHROOM_FLOOR, label: 'Bathroom', position: [970, 530], wallColor: PAINTS.duckEgg },
      { ...KITCHEN_FLOOR, label: 'Utility', position: [760, 590] },
      { ...PARQUET_FLOOR, label: 'Hall', position: [580, 680] },
      { ...DECKING, label: 'Terrace', position: [330, -120] },
    ],
    openings: [
      { ...FRONT_DOOR, position: [580, 959], hinge: [660, 960] },
      { ...DOOR, position: [499, 850], hinge: [500, 960] },
      { ...DOUBLE_DOOR, position: [410, 401] },
      { ...DOOR, position: [600, 399], hinge: [660, 400] },
      { ...DOOR, position: [720, 399], hinge: [660, 400] },
      { ...NARROW_DOOR, position: [861, 460], hinge: [860, 400] },
      { ...NARROW_DOOR, position: [659, 590], hinge: [660, 660] },
      { ...DOOR, position: [661, 720], hinge: [660, 660] },
      { ...SLIDING_DOOR, position: [490, 1] },
      { ...DOUBLE_WINDOW, position: [160, 1] },
      { ...DOUBLE_WINDOW, position: [870, 1] },
      { ...DOUBLE_WINDOW, position: [870, 959] },
      { ...DOUBLE_WINDOW, position: [250, 1039], widthCm: 140 },
      { ...WINDOW, position: [121, 999], widthCm: 80 },
      { ...WINDOW, position: [379, 999], widthCm: 80 },
      { ...WINDOW, position: [1, 200] },
      { ...SMALL_WINDOW, position: [1079, 530] },
    ],
    accentWalls: [
      { position: [1, 680], color: PAINTS.sage },
      { position: [659, 200], color: PAINTS.clay },
      { position: [1079, 200], color: PAINTS.cornflower },
    ],
    solidBlocks: [{ position: [1, 680], isAgainstWall: true, widthCm: 140, depthCm: 40 }],
    items: HOUSE_FURNITURE,
  });
}
