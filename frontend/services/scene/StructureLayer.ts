import { Group } from 'three';

import { getPlanMeshes, MATERIALS, type MaterialName } from '@/domain/scene';
import { releaseGpuObjects } from '@/services/gl';
import type { Plan } from '@/types/plan';

import { MergedMesh, type MergedPart } from './MergedMesh';
import { createSurfaceMaterial } from './surfaceMaterials';

const SHADOW_CASTERS: MaterialName[] = ['wall', 'trim', 'ceiling'];

/** Walls, floors, ceilings, doors and windows, as one mesh for each material. */
export class StructureLayer extends Group {
  private readonly meshes = new Map<MaterialName, MergedMesh>();
  private plan: Plan | null = null;
  private areCeilingsShown = false;

  setPlan(plan: Plan): void {
    const previous = this.plan;
    this.plan = plan;
    if (
      previous?.walls === plan.walls &&
      previous.openings === plan.openings &&
      previous.rooms === plan.rooms
    )
      return;

    const partsByMaterial = new Map<MaterialName, MergedPart[]>();
    for (const entity of getPlanMeshes(plan)) {
      for (const mesh of entity.meshes) {
        const parts = partsByMaterial.get(mesh.material) ?? [];
        parts.push({ entity, mesh });
        partsByMaterial.set(mesh.material, parts);
      }
    }
    this.meshes.forEach((mesh, materialName) => {
      if (partsByMaterial.has(materialName)) return;
      releaseGpuObjects(mesh.removeFromParent());
      this.meshes.delete(materialName);
    });
    partsByMaterial.forEach((parts, materialName) => {
      (this.meshes.get(materialName) ?? this.addMesh(materialName)).setParts(parts);
    });
    this.setCeilingsShown(this.areCeilingsShown);
  }

  setCeilingsShown(areCeilingsShown: boolean): void {
    this.areCeilingsShown = areCeilingsShown;
    this.meshes.forEach((mesh, materialName) => {
      mesh.visible = areCeilingsShown || !MATERIALS[materialName].isCeiling;
    });
  }

  /** Returns `true` if any wall changed height. */
  applyCuts(cutHeightsCm: ReadonlyMap<string, number>): boolean {
    return [...this.meshes.values()].map((mesh) => mesh.applyCuts(cutHeightsCm)).includes(true);
  }

  /** The meshes that stop a tap. */
  getSolidMeshes(): MergedMesh[] {
    return [...this.meshes]
      .filter(
        ([materialName]) => MATERIALS[materialName].kind === 'solid' && !MATERIALS[materialName].isCeiling,
      )
      .map(([, mesh]) => mesh);
  }

  private addMesh(materialName: MaterialName): MergedMesh {
    const description = MATERIALS[materialName];
    const mesh = new MergedMesh(createSurfaceMaterial(description));
    mesh.name = materialName;
    mesh.castShadow = SHADOW_CASTERS.includes(materialName);
    mesh.receiveShadow = description.kind === 'solid';
    mesh.renderOrder = description.kind === 'occlusion' ? -1 : 0;
    this.meshes.set(materialName, mesh);
    this.add(mesh);
    return mesh;
  }
}
