import {
  DataTexture,
  DoubleSide,
  LinearFilter,
  LinearMipmapLinearFilter,
  MeshBasicMaterial,
  MeshLambertMaterial,
  RepeatWrapping,
  type Material,
} from 'three';

import {
  createFloorPixels,
  FLOOR_TEXTURES,
  MAX_FLOOR_BRIGHTNESS,
  type FloorPatternName,
  type MaterialDescription,
} from '@/domain/scene';
import { createOcclusionMaterial } from '@/services/gl';

const FLOOR_ANISOTROPY = 8;
/** Stands in for the daylight that the floor reflects upward. */
const CEILING_GLOW = '#85868A';

// The pixels take long to compute and little room to keep.
const pixelsByPattern: Partial<Record<FloorPatternName, Uint8Array>> = {};

function createFloorTexture(pattern: FloorPatternName): DataTexture {
  const pixels = (pixelsByPattern[pattern] ??= createFloorPixels(pattern));
  const { sizePx } = FLOOR_TEXTURES[pattern];
  const texture = new DataTexture(pixels, sizePx, sizePx);
  texture.wrapS = texture.wrapT = RepeatWrapping;
  texture.magFilter = LinearFilter;
  texture.minFilter = LinearMipmapLinearFilter;
  texture.generateMipmaps = true;
  texture.anisotropy = FLOOR_ANISOTROPY;
  texture.needsUpdate = true;
  return texture;
}

export function createSurfaceMaterial({
  kind,
  pattern,
  isCeiling,
  hasBuriedFaces,
}: MaterialDescription): Material {
  if (kind === 'occlusion') return createOcclusionMaterial();
  if (kind === 'glass')
    return new MeshBasicMaterial({ vertexColors: true, transparent: true, depthWrite: false });
  const material = new MeshLambertMaterial({ vertexColors: true });
  if (pattern) {
    material.map = createFloorTexture(pattern);
    material.color.setScalar(MAX_FLOOR_BRIGHTNESS);
  }
  if (hasBuriedFaces)
    material.setValues({ polygonOffset: true, polygonOffsetFactor: 1, polygonOffsetUnits: 1 });
  if (isCeiling) {
    material.emissive.set(CEILING_GLOW);
    material.shadowSide = DoubleSide;
  }
  return material;
}
