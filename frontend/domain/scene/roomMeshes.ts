import { getPatternRotationDeg } from '@/domain/drawing/floor';
import { getSignedArea, rotatePoint, toPoints, type Point } from '@/domain/geometry';
import type { WallFace } from '@/domain/plan';
import type { Room, Wall } from '@/types/plan';

import { FLOOR_TEXTURES } from './floorTextures';
import { FIXED_COLORS, MATERIALS, toLinearColor } from './materials';
import { MeshBuilder } from './MeshBuilder';
import type { EntityMeshes, SceneMesh } from './types';
import { METERS_PER_CM } from './units';
import { SLAB_SPAN } from './wallBody';
import { addEdgeShade } from './wallFinish';

type Rings = readonly (readonly Point[])[];

/** A wall of kind `wall` and its face toward a room. */
export interface RoomWall {
  wall: Wall;
  face: WallFace;
}

const CEILING_SLAB_CM = 20;
const ORIGIN = { x: 0, y: 0 };

/** Groups the rings into polygons. Thick walls can pinch a floor into several, each with its own outer ring. */
function groupRings(rings: Rings): Rings[] {
  const outerRings = rings.filter((ring) => getSignedArea(ring) > 0);
  if (outerRings.length !== 1) return outerRings.map((ring) => [ring]);
  return [[outerRings[0], ...rings.filter((ring) => getSignedArea(ring) < 0)]];
}

/** Lays the pattern at true scale, turned as on the drawing. */
function mapFloorPattern(mesh: SceneMesh, outerRing: readonly Point[]): SceneMesh {
  const { pattern } = MATERIALS[mesh.material];
  if (!pattern) return mesh;
  const { widthCm, heightCm, angleDeg } = FLOOR_TEXTURES[pattern];
  const rotationDeg = getPatternRotationDeg(outerRing) + angleDeg;
  const { positions } = mesh;
  const uvs = new Float32Array((positions.length / 3) * 2);
  for (let index = 0; index < positions.length / 3; index++) {
    const point = { x: positions[index * 3] / METERS_PER_CM, y: positions[index * 3 + 2] / METERS_PER_CM };
    const { x, y } = rotatePoint(point, ORIGIN, -rotationDeg);
    uvs.set([x / widthCm, y / heightCm], index * 2);
  }
  return { ...mesh, uvs };
}

function createFloor(room: Room, floorRings: Rings): SceneMesh[] {
  const floor = new MeshBuilder(room.floorMaterial);
  for (const rings of groupRings(floorRings)) floor.addTop(rings, SLAB_SPAN, toLinearColor(room.floorColor));
  return floor.build().map((mesh) => mapFloorPattern(mesh, floorRings[0]));
}

/** The ceiling is a slab that reaches to the centre lines, so no daylight comes in along the faces. */
function createCeiling(
  room: Room,
  floorRings: Rings,
  roomWalls: readonly RoomWall[],
  heightCm: number,
): SceneMesh[] {
  const ceiling = new MeshBuilder('ceiling');
  const holes = floorRings.filter((ring) => getSignedArea(ring) < 0);
  const outline = toPoints(room.polygon);
  const span = { bottomCm: heightCm, topCm: heightCm + CEILING_SLAB_CM };
  ceiling.addUnderside([outline, ...holes], heightCm, FIXED_COLORS.ceiling);
  ceiling.addTop([outline, ...holes], span, FIXED_COLORS.ceiling);
  ceiling.addSides(outline, span, FIXED_COLORS.ceiling);
  const shade = new MeshBuilder('ceilingOcclusion');
  for (const { wall, face } of roomWalls)
    if (wall.heightCm === heightCm) addEdgeShade(shade, wall, face, heightCm);
  return [...ceiling.build(), ...shade.build()];
}

/** A solid block is its walls and this top. */
function createBlockTop(floorRings: Rings, heightCm: number): SceneMesh[] {
  const top = new MeshBuilder('wallTop');
  for (const rings of groupRings(floorRings))
    top.addTop(rings, { bottomCm: 0, topCm: heightCm }, FIXED_COLORS.wallTop);
  return top.build();
}

/** `heightCm` is that of an indoor room's ceiling or of a solid block's top. */
export function createRoomMeshes(
  room: Room,
  floorRings: Rings,
  roomWalls: readonly RoomWall[],
  heightCm: number,
): EntityMeshes {
  const meshes = room.kind === 'solid' ? createBlockTop(floorRings, heightCm) : createFloor(room, floorRings);
  if (room.kind === 'indoor') meshes.push(...createCeiling(room, floorRings, roomWalls, heightCm));
  return { type: 'room', id: room.id, meshes };
}
