import { BufferAttribute, BufferGeometry, Mesh, type Material } from 'three';

import { writeCutPositions, type EntityMeshes, type SceneMesh } from '@/domain/scene';

export interface MergedPart {
  entity: Pick<EntityMeshes, 'type' | 'id'>;
  mesh: SceneMesh;
}

interface PartRange extends MergedPart {
  firstVertex: number;
  cutHeightCm: number;
}

const ATTRIBUTES = [
  { name: 'position', field: 'positions', itemSize: 3 },
  { name: 'normal', field: 'normals', itemSize: 3 },
  { name: 'color', field: 'colors', itemSize: 4 },
  { name: 'uv', field: 'uvs', itemSize: 2 },
] as const;

function getVertexCount({ mesh }: MergedPart): number {
  return mesh.partBottoms.length;
}

/** All the parts of one material in one draw call. */
export class MergedMesh extends Mesh<BufferGeometry, Material> {
  private ranges: PartRange[] = [];

  constructor(material: Material) {
    super(new BufferGeometry(), material);
    this.frustumCulled = false;
  }

  /** Copies only the parts that changed, unless a part's vertex count did. */
  setParts(parts: readonly MergedPart[]): void {
    const isLayoutKept =
      parts.length === this.ranges.length &&
      parts.every((part, index) => getVertexCount(part) === getVertexCount(this.ranges[index]));
    if (!isLayoutKept) this.allocateGeometry(parts);

    let firstVertex = 0;
    parts.forEach((part, index) => {
      if (this.ranges[index]?.mesh !== part.mesh) this.writePart(index, part, firstVertex);
      firstVertex += getVertexCount(part);
    });
  }

  /** Cuts each wall's parts at its height in `cutHeightsCm`. Returns `true` if any changed. */
  applyCuts(cutHeightsCm: ReadonlyMap<string, number>): boolean {
    let hasChanged = false;
    for (const range of this.ranges) {
      const cutHeightCm = cutHeightsCm.get(range.entity.id) ?? Infinity;
      if (cutHeightCm === range.cutHeightCm) continue;
      const position = this.geometry.getAttribute('position');
      writeCutPositions(
        range.mesh,
        cutHeightCm,
        position.array.subarray(range.firstVertex * 3) as Float32Array,
      );
      position.needsUpdate = true;
      range.cutHeightCm = cutHeightCm;
      hasChanged = true;
    }
    if (hasChanged) this.geometry.boundingSphere = null;
    return hasChanged;
  }

  findEntityOfFace(faceIndex: number): MergedPart['entity'] | undefined {
    return this.ranges.find((range) => faceIndex * 3 < range.firstVertex + getVertexCount(range))?.entity;
  }

  private allocateGeometry(parts: readonly MergedPart[]): void {
    this.geometry.dispose();
    this.geometry = new BufferGeometry();
    for (const { name, field, itemSize } of ATTRIBUTES) {
      const length = parts.reduce((sum, { mesh }) => sum + mesh[field].length, 0);
      if (length > 0)
        this.geometry.setAttribute(name, new BufferAttribute(new Float32Array(length), itemSize));
    }
    this.ranges = [];
  }

  private writePart(index: number, part: MergedPart, firstVertex: number): void {
    for (const { name, field, itemSize } of ATTRIBUTES) {
      if (part.mesh[field].length === 0) continue;
      const attribute = this.geometry.getAttribute(name);
      attribute.array.set(part.mesh[field], firstVertex * itemSize);
      attribute.needsUpdate = true;
    }
    this.ranges[index] = { entity: part.entity, mesh: part.mesh, firstVertex, cutHeightCm: Infinity };
    this.geometry.boundingSphere = null;
  }
}
