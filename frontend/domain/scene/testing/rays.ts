import { Color, Ray, Vector3 } from 'three';

import type { Plan } from '@/types/plan';

import { getPlanMeshes } from '../planMeshes';
import type { MaterialName } from '../types';
import { METERS_PER_CM } from '../units';

/** Plan x, plan y and height, in centimetres. */
export type Triple = [number, number, number];

export interface RayHit {
  material: MaterialName;
  color: string;
  distanceCm: number;
}

/** Every front face that the segment from `start` to `end` crosses, nearest first. Painted shade is left out. */
export function castRay(plan: Plan, start: Triple, end: Triple): RayHit[] {
  const [origin, target] = [start, end].map(([x, y, heightCm]) =>
    new Vector3(x, heightCm, y).multiplyScalar(METERS_PER_CM),
  );
  const ray = new Ray(origin).lookAt(target);
  const hits: RayHit[] = [];
  for (const { material, positions, colors } of getPlanMeshes(plan).flatMap(({ meshes }) => meshes)) {
    if (material === 'occlusion' || material === 'ceilingOcclusion') continue;
    for (let vertex = 0; vertex < positions.length / 3; vertex += 3) {
      const [a, b, c] = [0, 1, 2].map((corner) => new Vector3().fromArray(positions, (vertex + corner) * 3));
      const distance = ray.intersectTriangle(a, b, c, true, new Vector3())?.distanceTo(origin) ?? Infinity;
      if (distance > origin.distanceTo(target)) continue;
      const color = `#${new Color()
        .fromArray(colors, vertex * 4)
        .getHexString()
        .toUpperCase()}`;
      hits.push({ material, color, distanceCm: distance / METERS_PER_CM });
    }
  }
  return hits.sort((a, b) => a.distanceCm - b.distanceCm);
}
