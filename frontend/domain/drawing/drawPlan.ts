import { doBoundsIntersect, type Bounds } from '@/domain/geometry';
import { EMPTY_PRODUCT_INDEX } from '@/domain/items';
import { getOpeningsOfWall, getPlanGeometry, type WallGeometry } from '@/domain/plan';
import type { ProductIndex } from '@/types/catalog';
import type { Opening, Plan, Wall } from '@/types/plan';

import { drawItems } from './drawItems';
import { memoizeByEntity } from './entityCache';
import { drawFloor, drawFloorTexture, getFloorBounds } from './floor';
import { drawOpening } from './opening';
import { drawPaintBand } from './paintBand';
import { getGeometriesBesideRailings } from './railingJoins';
import { mergeShapes, type Shape } from './shape';
import { drawWallBody } from './wallBody';
import { getFloorColor, getLineColor } from './wallFloors';

export interface DrawPlanOptions {
  /** An item whose product is not among these is drawn as its footprint. */
  products?: ProductIndex;
  /** Walls, openings and items to leave out. A hidden wall takes its openings with it. */
  hiddenIds?: readonly string[];
  /** Rooms that reach into these bounds show their floor material. Without bounds no room does. */
  textureBounds?: Bounds | null;
}

const getWallShapes = memoizeByEntity(
  (
    wall: Wall,
    geometry: WallGeometry,
    openings: readonly Opening[],
    leftFloorColor: string | null,
    rightFloorColor: string | null,
  ): Shape[] => {
    const floors = { left: leftFloorColor, right: rightFloorColor };
    const color = wall.kind === 'divider' ? getLineColor(floors.left ?? floors.right) : 'wall';
    return [
      ...drawWallBody(wall, geometry, openings, color),
      ...drawPaintBand(wall, geometry.left, openings),
      ...drawPaintBand(wall, geometry.right, openings),
      ...openings.flatMap((opening) => drawOpening(wall, opening, floors)),
    ];
  },
);
const getFloorShapes = memoizeByEntity(drawFloor);
const getTextureShapes = memoizeByEntity(drawFloorTexture);

/** The floors, items, walls and symbols of a repaired plan, merged by style and in painting order. */
export function drawPlan(
  plan: Plan,
  { products = EMPTY_PRODUCT_INDEX, hiddenIds = [], textureBounds }: DrawPlanOptions = {},
): Shape[] {
  const { walls, rooms } = getPlanGeometry(plan);
  const hiddenIdSet = new Set(hiddenIds);
  const shapeLists: Shape[][] = [drawItems(plan, products, hiddenIds)];

  rooms.forEach((geometry, roomId) => {
    const { floorRings } = geometry;
    const room = plan.rooms[roomId];
    shapeLists.push(getFloorShapes(room, floorRings));
    if (textureBounds && doBoundsIntersect(textureBounds, getFloorBounds(geometry))) {
      shapeLists.push(getTextureShapes(room, floorRings));
    }
  });

  const geometriesBesideRailings = getGeometriesBesideRailings(plan);
  walls.forEach((mitredGeometry, wallId) => {
    if (hiddenIdSet.has(wallId)) return;
    const geometry = geometriesBesideRailings.get(wallId) ?? mitredGeometry;
    const allOpenings = getOpeningsOfWall(plan, wallId);
    const openings =
      hiddenIdSet.size > 0 ? allOpenings.filter(({ id }) => !hiddenIdSet.has(id)) : allOpenings;
    const leftFloorColor = getFloorColor(plan, geometry.left);
    const rightFloorColor = getFloorColor(plan, geometry.right);
    shapeLists.push(getWallShapes(plan.walls[wallId], geometry, openings, leftFloorColor, rightFloorColor));
  });

  return mergeShapes(shapeLists);
}
