import { Sphere, Vector3 } from 'three';

import { getBoundsCenter } from '@/domain/geometry';
import { METERS_PER_CM, type SpacePoint, type Volume } from '@/domain/scene';

export function toSceneVector({ x, y, heightCm }: SpacePoint): Vector3 {
  return new Vector3(x, heightCm, y).multiplyScalar(METERS_PER_CM);
}

export function toSpacePoint({ x, y, z }: Vector3): SpacePoint {
  return { x: x / METERS_PER_CM, y: z / METERS_PER_CM, heightCm: y / METERS_PER_CM };
}

export function getBoundingSphere(volume: Volume): Sphere {
  const diagonalCm = Math.hypot(volume.maxX - volume.minX, volume.maxY - volume.minY, volume.heightCm);
  const center = toSceneVector({ ...getBoundsCenter(volume), heightCm: volume.heightCm / 2 });
  return new Sphere(center, (diagonalCm / 2) * METERS_PER_CM);
}
