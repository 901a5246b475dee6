import { movePoint, type Point } from '@/domain/geometry';
import { getPointOnWall, getWallEnd, getWallLength, getWallNormal, getWallStart } from '@/domain/plan';
import type { Wall } from '@/types/plan';

import { addPane, type JoineryBuilders } from './joinery';
import { FIXED_COLORS } from './materials';

const MAX_POST_SPACING_CM = 110;
const POST_HALF_WIDTH_CM = 1.6;
const HANDRAIL_HALF_WIDTH_CM = 2.2;
const HANDRAIL_HEIGHT_CM = 3.5;
const GLASS_GAP_RATIO = 0.08;

/** Posts, a handrail and a glass infill on the centre line. */
export function addRailing({ trim, glass }: JoineryBuilders, wall: Wall): void {
  const lengthCm = getWallLength(wall);
  const normal = getWallNormal(wall, 'left');
  const getRing = (startCm: number, endCm: number, marginCm: number): Point[] => {
    const start = getPointOnWall(wall, startCm - marginCm);
    const end = getPointOnWall(wall, endCm + marginCm);
    return [
      movePoint(start, normal, marginCm),
      movePoint(end, normal, marginCm),
      movePoint(end, normal, -marginCm),
      movePoint(start, normal, -marginCm),
    ];
  };

  const postTopCm = wall.heightCm - HANDRAIL_HEIGHT_CM;
  const bayCount = Math.ceil(lengthCm / MAX_POST_SPACING_CM);
  for (let index = 0; index <= bayCount; index++) {
    const offsetCm = (index * lengthCm) / bayCount;
    trim.addBox(
      getRing(offsetCm, offsetCm, POST_HALF_WIDTH_CM),
      { bottomCm: 0, topCm: postTopCm },
      FIXED_COLORS.metal,
    );
  }
  trim.addBox(
    getRing(0, lengthCm, HANDRAIL_HALF_WIDTH_CM),
    { bottomCm: postTopCm, topCm: wall.heightCm },
    FIXED_COLORS.metal,
  );
  addPane(glass, getWallStart(wall), getWallEnd(wall), {
    bottomCm: postTopCm * GLASS_GAP_RATIO,
    topCm: postTopCm * (1 - GLASS_GAP_RATIO),
  });
}
