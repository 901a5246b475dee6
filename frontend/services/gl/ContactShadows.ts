import { BufferGeometry, Float32BufferAttribute, Mesh, MeshBasicMaterial } from 'three';

import { rotatePoint } from '@/domain/geometry';
import { METERS_PER_CM } from '@/domain/scene/units';
import type { PlacedItem } from '@/types/plan';

export type Footprint = Pick<PlacedItem, 'x' | 'y' | 'rotationDeg' | 'widthCm' | 'depthCm' | 'elevationCm'>;

/** Rings from the inside out. `offsetRatio` is in blur widths from the footprint's edge. */
const RINGS = [
  { offsetRatio: -1, opacity: 0.3 },
  { offsetRatio: -0.3, opacity: 0.21 },
  { offsetRatio: 0.3, opacity: 0.06 },
  { offsetRatio: 1, opacity: 0 },
];
const MAX_BLUR_CM = 16;
const CORNER_POINT_COUNT = 4;
const RING_POINT_COUNT = 4 * CORNER_POINT_COUNT;
/** Clears a rug. */
const LIFT_CM = 2;

/** The vertex positions of one rounded rectangle for each of `RINGS`. */
function getRingPositions(footprint: Footprint): number[] {
  const { x, y, widthCm, depthCm, rotationDeg, elevationCm } = footprint;
  const blurCm = Math.min(MAX_BLUR_CM, widthCm / 3, depthCm / 3);
  const positions: number[] = [];
  for (const { offsetRatio } of RINGS) {
    const radiusCm = blurCm * (offsetRatio + 1.4);
    for (let index = 0; index < RING_POINT_COUNT; index++) {
      const corner = Math.floor(index / CORNER_POINT_COUNT);
      const angle = ((corner + (index % CORNER_POINT_COUNT) / (CORNER_POINT_COUNT - 1)) * Math.PI) / 2;
      const cornerX = (corner === 0 || corner === 3 ? 1 : -1) * (widthCm / 2 - 1.4 * blurCm);
      const cornerY = (corner < 2 ? 1 : -1) * (depthCm / 2 - 1.4 * blurCm);
      const point = rotatePoint(
        { x: x + cornerX + radiusCm * Math.cos(angle), y: y + cornerY + radiusCm * Math.sin(angle) },
        footprint,
        rotationDeg,
      );
      positions.push(
        point.x * METERS_PER_CM,
        (elevationCm + LIFT_CM) * METERS_PER_CM,
        point.y * METERS_PER_CM,
      );
    }
  }
  return positions;
}

function createShadowIndices(): number[] {
  const indices: number[] = [];
  for (let index = 1; index + 1 < RING_POINT_COUNT; index++) indices.push(0, index + 1, index);
  for (let inner = 0; inner < (RINGS.length - 1) * RING_POINT_COUNT; inner++) {
    const next = inner - (inner % RING_POINT_COUNT) + ((inner + 1) % RING_POINT_COUNT);
    indices.push(
      inner,
      next,
      next + RING_POINT_COUNT,
      inner,
      next + RING_POINT_COUNT,
      inner + RING_POINT_COUNT,
    );
  }
  return indices;
}

const SHADOW_INDICES = createShadowIndices();
const SHADOW_COLORS = RINGS.flatMap(({ opacity }) =>
  Array.from({ length: RING_POINT_COUNT }, () => [0, 0, 0, opacity]).flat(),
);
const SHADOW_VERTEX_COUNT = RINGS.length * RING_POINT_COUNT;

/** A material that darkens what lies just behind it by each vertex's alpha. */
export function createOcclusionMaterial(): MeshBasicMaterial {
  return new MeshBasicMaterial({
    vertexColors: true,
    transparent: true,
    depthWrite: false,
    polygonOffset: true,
    polygonOffsetFactor: -1,
    polygonOffsetUnits: -2,
  });
}

/** Soft dark patches under any number of items, in one draw call. */
export class ContactShadows extends Mesh {
  private footprints: readonly Footprint[] = [];

  constructor() {
    super(new BufferGeometry(), createOcclusionMaterial());
    this.renderOrder = -1;
    this.frustumCulled = false;
  }

  /** Only the patches whose footprint object changed are computed again. */
  setFootprints(footprints: readonly Footprint[]): void {
    if (footprints.length !== this.footprints.length) this.allocateGeometry(footprints.length);
    footprints.forEach((footprint, index) => {
      if (footprint === this.footprints[index]) return;
      const position = this.geometry.getAttribute('position');
      position.array.set(getRingPositions(footprint), index * SHADOW_VERTEX_COUNT * 3);
      position.needsUpdate = true;
    });
    this.footprints = footprints;
  }

  private allocateGeometry(shadowCount: number): void {
    const firstVertices = Array.from({ length: shadowCount }, (_, index) => index * SHADOW_VERTEX_COUNT);
    const colors = firstVertices.flatMap(() => SHADOW_COLORS);
    this.geometry.dispose();
    this.geometry = new BufferGeometry()
      .setAttribute('position', new Float32BufferAttribute(shadowCount * SHADOW_VERTEX_COUNT * 3, 3))
      .setAttribute('color', new Float32BufferAttribute(colors, 4))
      .setIndex(firstVertices.flatMap((firstVertex) => SHADOW_INDICES.map((index) => firstVertex + index)));
    this.footprints = [];
  }
}
