import type { EditResult } from '@/domain/plan';
import type { Plan } from '@/types/plan';

import { setWallLength, type ConflictResolution, type MovingEnd } from '../lengths/setWallLength';
import { getSideAt } from './planFixtures';

/** Types `lengthCm` on the face nearest to (x, y). */
export function typeLength(
  plan: Plan,
  [x, y]: number[],
  lengthCm: number,
  movingEnd: MovingEnd = 'end',
  conflictResolution?: ConflictResolution,
): EditResult {
  return setWallLength(plan, { ...getSideAt(plan, x, y), lengthCm, movingEnd, conflictResolution });
}
