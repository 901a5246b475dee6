import { convertLrgbToRgb } from 'culori/fn';

import { toHex } from '@/domain/colors/conversion';
import { getPatternRotationDeg } from '@/domain/drawing/floor';
import { getDistance, type Point } from '@/domain/geometry';
import { getPlanGeometry } from '@/domain/plan';
import {
  getPlanMeshes,
  MATERIALS,
  METERS_PER_CM,
  writeCutPositions,
  type EntityMeshes,
  type MaterialName,
  type SceneMesh,
} from '@/domain/scene';
import type { components } from '@/types/api.generated';
import { LIMITS } from '@/types/limits.generated';
import type { Plan } from '@/types/plan';

type RenderMesh = components['schemas']['RenderMesh'];
type Batch = Omit<RenderMesh, 'triangles'> & { coordinates: number[] };

/** By wall id. A wall at its full height has no entry. */
export type CutHeights = ReadonlyMap<string, number>;

const COORDINATES_PER_TRIANGLE = 9;
const CHANNELS_PER_TRIANGLE = 12;
/** Keeps the arguments of `String.fromCharCode` within the call stack. */
const ENCODING_CHUNK_BYTES = 8192;

function encodeFloats(values: readonly number[]): string {
  const bytes = new Uint8Array(new Float32Array(values).buffer);
  let binary = '';
  for (let offset = 0; offset < bytes.length; offset += ENCODING_CHUNK_BYTES)
    binary += String.fromCharCode(...bytes.subarray(offset, offset + ENCODING_CHUNK_BYTES));
  return btoa(binary);
}

/** The renderer computes real shade, so painted shade is left out. */
function isRendered(material: MaterialName): material is RenderMesh['material'] {
  return MATERIALS[material].kind !== 'occlusion';
}

function getDistanceToEntity({ meshes }: EntityMeshes, point: Point): number {
  const positions = meshes[0]?.positions ?? [];
  let distanceCm = Infinity;
  for (let offset = 0; offset < positions.length; offset += 3) {
    const vertex = { x: positions[offset] / METERS_PER_CM, y: positions[offset + 2] / METERS_PER_CM };
    distanceCm = Math.min(distanceCm, getDistance(vertex, point));
  }
  return distanceCm;
}

/** As many walls and rooms as the triangle limit allows, the nearest to `viewpoint` first. */
function selectEntities(plan: Plan, viewpoint: Point): EntityMeshes[] {
  let triangleCount = 0;
  return getPlanMeshes(plan)
    .map((entity) => ({ entity, distanceCm: getDistanceToEntity(entity, viewpoint) }))
    .sort((a, b) => a.distanceCm - b.distanceCm)
    .map(({ entity }) => entity)
    .filter(({ meshes }) => {
      for (const { material, positions } of meshes)
        if (isRendered(material)) triangleCount += positions.length / COORDINATES_PER_TRIANGLE;
      return triangleCount <= LIMITS.maxRenderTriangleCount;
    });
}

function getCutPositions(mesh: SceneMesh, cutHeightCm: number | undefined): Float32Array {
  if (cutHeightCm === undefined) return mesh.positions;
  const positions = new Float32Array(mesh.positions.length);
  writeCutPositions(mesh, cutHeightCm, positions);
  return positions;
}

/** The building's triangles, in one mesh for each material, colour and turn of a floor's pattern. */
export function encodeMeshes(
  plan: Plan,
  viewpoint: Point,
  cutHeightsCm: CutHeights,
  hasCeilings: boolean,
): RenderMesh[] {
  const { rooms } = getPlanGeometry(plan);
  const batches = new Map<string, Batch>();
  for (const { id, meshes } of selectEntities(plan, viewpoint)) {
    const floorRing = rooms.get(id)?.floorRings[0];
    const patternRotationDeg = floorRing ? getPatternRotationDeg(floorRing) : 0;
    for (const mesh of meshes) {
      const { material, colors } = mesh;
      if (!isRendered(material) || (MATERIALS[material].isCeiling && !hasCeilings)) continue;
      const positions = getCutPositions(mesh, cutHeightsCm.get(id));
      for (let index = 0; index < positions.length / COORDINATES_PER_TRIANGLE; index++) {
        const r = colors[index * CHANNELS_PER_TRIANGLE];
        const g = colors[index * CHANNELS_PER_TRIANGLE + 1];
        const b = colors[index * CHANNELS_PER_TRIANGLE + 2];
        const key = `${material} ${patternRotationDeg} ${r} ${g} ${b}`;
        let batch = batches.get(key);
        if (!batch) {
          const color = toHex(convertLrgbToRgb({ r, g, b }));
          batch = { material, color, patternRotationDeg, coordinates: [] };
          batches.set(key, batch);
        }
        const start = index * COORDINATES_PER_TRIANGLE;
        for (let offset = start; offset < start + COORDINATES_PER_TRIANGLE; offset++)
          batch.coordinates.push(positions[offset]);
      }
    }
  }
  return [...batches.values()].map(({ coordinates, ...fields }) => ({
    ...fields,
    triangles: encodeFloats(coordinates),
  }));
}
