import type { FloorMaterial } from '@/types/plan';

export type FloorPatternName = Exclude<FloorMaterial, 'plain'>;

export type MaterialName =
  'wall' | 'wallTop' | 'trim' | 'glass' | 'ceiling' | 'occlusion' | 'ceilingOcclusion' | FloorMaterial;

/** Unindexed triangles in metres with Y up, counter-clockwise seen from the front. */
export interface SceneMesh {
  material: MaterialName;
  positions: Float32Array;
  normals: Float32Array;
  /** Linear RGBA. */
  colors: Float32Array;
  /** In repeats of the material's pattern. Empty unless the material has one. */
  uvs: Float32Array;
  /** For each vertex, the height at which its part begins. A cut below that height removes the part. */
  partBottoms: Float32Array;
}

/** The meshes of a wall, with its openings, or of a room. It keeps its identity while they are unchanged. */
export interface EntityMeshes {
  type: 'wall' | 'room';
  id: string;
  meshes: readonly SceneMesh[];
}

/** A plan point in centimetres, with its height above the floor. */
export interface SpacePoint {
  x: number;
  y: number;
  heightCm: number;
}

export interface CameraPose {
  position: SpacePoint;
  target: SpacePoint;
  verticalFovDeg: number;
  /** The part of the pitch that shifts the picture and does not tilt it, so that verticals stay upright. */
  lensShiftDeg?: number;
}

export type ViewMode = 'orbit' | 'walk';
