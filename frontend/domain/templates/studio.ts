import type { Plan } from '@/types/plan';

import { buildTemplate } from './buildTemplate';
import { STUDIO_FURNITURE } from './furniture/studioFurniture';
import {
  BATHROOM_FLOOR,
  DIVIDER,
  DOORWAY,
  DOUBLE_WINDOW,
  FRONT_DOOR,
  KITCHEN_FLOOR,
  NARROW_DOOR,
  OAK_FLOOR,
  OUTER_WALL,
  PAINTS,
  PARQUET_FLOOR,
  PARTITION,
  SMALL_WINDOW,
  WINDOW,
} from './templateParts';

export function createStudio(): Plan {
  // prettier-ignore
  return buildTemplate({
    walls: [
      { ...OUTER_WALL, path: [[0, 0], [540, 0], [540, 690], [0, 690], [0, 0]] },
      { ...PARTITION, path: [[0, 440], [330, 440], [330, 690]] },
      { ...PARTITION, path: [[195, 440], [195, 690]] },
      { ...DIVIDER, path: [[330, 440], [540, 440]] },
    ],
    rooms: [
      { ...OAK_FLOOR, label: 'Living room', position: [270, 220] },
      { ...KITCHEN_FLOOR, label: 'Kitchen', position: [430, 560] },
      { ...BATHROOM_FLOOR, label: 'Bathroom', position: [100, 560], wallColor: PAINTS.duckEgg },
      { ...PARQUET_FLOOR, label: 'Hall', position: [260, 560] },
    ],
    openings: [
      { ...FRONT_DOOR, position: [270, 689], hinge: [330, 690] },
      { ...DOORWAY, position: [262, 439] },
      { ...NARROW_DOOR, position: [194, 495], hinge: [195, 440] },
      { ...DOUBLE_WINDOW, position: [150, 1] },
      { ...DOUBLE_WINDOW, position: [390, 1] },
      { ...WINDOW, position: [539, 560] },
      { ...SMALL_WINDOW, position: [1, 560] },
    ],
    accentWalls: [{ position: [1, 220], color: PAINTS.clay }],
    items: STUDIO_FURNITURE,
  });
}
