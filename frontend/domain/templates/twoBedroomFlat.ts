import type { Plan } from '@/types/plan';

import { buildTemplate } from './buildTemplate';
import { FLAT_FURNITURE } from './furniture/flatFurniture';
import {
  BATHROOM_FLOOR,
  CARPET_FLOOR,
  DECKING,
  DIVIDER,
  DOOR,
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

export function createTwoBedroomFlat(): Plan {
  // prettier-ignore
  return buildTemplate({
    walls: [
      { ...OUTER_WALL, path: [[0, 0], [820, 0], [820, 900], [0, 900], [0, 0]] },
      { ...PARTITION, path: [[460, 0], [460, 470], [320, 470], [320, 900]] },
      { ...PARTITION, path: [[460, 380], [820, 380]] },
      { ...PARTITION, path: [[590, 380], [590, 600]] },
      { ...PARTITION, path: [[820, 600], [460, 600], [460, 900]] },
      { ...DIVIDER, path: [[0, 470], [320, 470]] },
      { ...RAILING, path: [[0, 0], [0, -160], [460, -160], [460, 0]] },
    ],
    rooms: [
      { ...OAK_FLOOR, label: 'Living room', position: [230, 230] },
      { ...KITCHEN_FLOOR, label: 'Kitchen', position: [160, 680] },
      { ...CARPET_FLOOR, label: 'Main bedroom', position: [640, 190] },
      { ...CARPET_FLOOR, label: 'Bedroom', position: [640, 750] },
      { ...BATHROOM_FLOOR, label: 'Bathroom', position: [700, 490], wallColor: PAINTS.duckEgg },
      { ...PARQUET_FLOOR, label: 'Hall', position: [390, 700] },
      { ...DECKING, label: 'Balcony', position: [230, -80] },
    ],
    openings: [
      { ...FRONT_DOOR, position: [390, 899], hinge: [320, 900] },
      { ...DOOR, position: [400, 469], hinge: [460, 470] },
      { ...DOOR, position: [520, 379], hinge: [460, 380] },
      { ...NARROW_DOOR, position: [591, 545], hinge: [590, 600] },
      { ...DOOR, position: [520, 601], hinge: [460, 600] },
      { ...SLIDING_DOOR, position: [230, 1] },
      { ...DOUBLE_WINDOW, position: [640, 1] },
      { ...DOUBLE_WINDOW, position: [640, 899] },
      { ...DOUBLE_WINDOW, position: [160, 899] },
      { ...WINDOW, position: [1, 680] },
      { ...SMALL_WINDOW, position: [819, 490] },
    ],
    accentWalls: [
      { position: [1, 230], color: PAINTS.sage },
      { position: [819, 190], color: PAINTS.cornflower },
      { position: [819, 750], color: PAINTS.clay },
    ],
    items: FLAT_FURNITURE,
  });
}
