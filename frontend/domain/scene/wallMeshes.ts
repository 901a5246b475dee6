import type { Point } from '@/domain/geometry';
import { getWallEnd, getWallStart, type WallGeometry } from '@/domain/plan';
import type { Opening, RoomKind, Wall, WallSide } from '@/types/plan';

import { addDoor } from './door';
import { FIXED_COLORS } from './materials';
import { MeshBuilder } from './MeshBuilder';
import { addRailing } from './railing';
import type { EntityMeshes } from './types';
import { addWallBody, SLAB_SPAN } from './wallBody';
import { addCornerShades, addEdgeShade, addSkirting } from './wallFinish';
import { addWindow } from './window';

/** The kind of room on each side of a wall, or `null` outside every room. */
export type SideKinds = Record<WallSide, RoomKind | null>;

const SIDES: WallSide[] = ['left', 'right'];

/** `bodyOutline` differs from the outline in `geometry` beside a railing, where only the slab is mitred. */
export function createWallMeshes(
  wall: Wall,
  geometry: WallGeometry,
  bodyOutline: readonly Point[],
  openings: readonly Opening[],
  sideKinds: SideKinds,
): EntityMeshes {
  const body = new MeshBuilder('wall');
  const tops = new MeshBuilder('wallTop');
  const occlusion = new MeshBuilder('occlusion');
  const joinery = { trim: new MeshBuilder('trim'), glass: new MeshBuilder('glass') };
  const isExterior = sideKinds.left !== 'indoor' || sideKinds.right !== 'indoor';

  if (sideKinds.left === null || sideKinds.right === null) {
    const hasFloor = sideKinds.left !== sideKinds.right;
    const isFloorEdge = wall.kind === 'divider' && hasFloor;
    body.addSides(
      isFloorEdge ? [getWallStart(wall), getWallEnd(wall)] : geometry.outline,
      SLAB_SPAN,
      FIXED_COLORS.plinth,
    );
  }
  if (wall.kind === 'railing') {
    body.addTop([geometry.outline], SLAB_SPAN, FIXED_COLORS.plinth);
    addRailing(joinery, wall);
  }
  if (wall.kind === 'wall') {
    const isSlabExposed = bodyOutline !== geometry.outline || openings.some(({ sillCm }) => sillCm === 0);
    if (isSlabExposed) body.addTop([geometry.outline], SLAB_SPAN, FIXED_COLORS.threshold);
    addWallBody({ faces: body, tops }, wall, bodyOutline, openings);
    for (const opening of openings) {
      if (opening.type === 'door') addDoor(joinery, wall, opening, isExterior);
      else addWindow(joinery, wall, opening);
    }
    for (const side of SIDES) {
      if (sideKinds[side] !== 'indoor' || geometry[side].clearLengthCm === 0) continue;
      addSkirting(joinery.trim, wall, geometry[side], openings);
      addEdgeShade(occlusion, wall, geometry[side], 0);
      addCornerShades(occlusion, wall, geometry[side], openings);
    }
  }
  const meshes = [body, tops, joinery.trim, joinery.glass, occlusion].flatMap((builder) => builder.build());
  return { type: 'wall', id: wall.id, meshes };
}
