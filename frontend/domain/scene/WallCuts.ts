import { getPlanGeometry } from '@/domain/plan';
import type { Selection } from '@/domain/tools/types';
import type { Plan } from '@/types/plan';

import { getCutHeightCm, getSideFacing } from './cutaway';
import type { CameraPose } from './types';

const CUT_SPEED_CM_PER_SECOND = 1100;

/** The height of each wall as it drops away from the camera or rises again. */
export class WallCuts {
  /** A wall at its full height has no entry. */
  heightsCm: ReadonlyMap<string, number> = new Map();

  /**
   * With no `pose` every wall rises. A selected wall stands while its selected side faces the camera.
   * Returns `true` while any wall is still moving.
   */
  advanceTime(
    plan: Plan,
    pose: CameraPose | null,
    selection: Selection | null,
    elapsedSeconds: number,
  ): boolean {
    const stepCm = CUT_SPEED_CM_PER_SECOND * elapsedSeconds;
    const heightsCm = new Map<string, number>();
    let isMoving = false;
    getPlanGeometry(plan).walls.forEach((geometry, wallId) => {
      const wall = plan.walls[wallId];
      const selectedSide = selection?.type === 'wall' && selection.wallId === wallId ? selection.side : null;
      const isCut = pose !== null && selectedSide !== getSideFacing(wall, pose.position);
      const finalCm = isCut ? getCutHeightCm(plan, wall, geometry, pose) : wall.heightCm;
      const previousCm = this.heightsCm.get(wallId) ?? wall.heightCm;
      const heightCm = Math.max(previousCm - stepCm, Math.min(previousCm + stepCm, finalCm));
      if (heightCm < wall.heightCm) heightsCm.set(wallId, heightCm);
      isMoving ||= heightCm !== finalCm;
    });
    this.heightsCm = heightsCm;
    return isMoving;
  }
}
