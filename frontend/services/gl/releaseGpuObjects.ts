import { DirectionalLight, Line, Mesh, Texture, type Material, type Object3D } from 'three';

function releaseMaterial(material: Material): void {
  for (const value of Object.values(material)) if (value instanceof Texture) value.dispose();
  material.dispose();
}

/** Frees the GPU copies of everything under `root`. The objects stay usable: three uploads them again. */
export function releaseGpuObjects(root: Object3D): void {
  root.traverse((object) => {
    if (object instanceof Mesh || object instanceof Line) {
      object.geometry.dispose();
      [object.material].flat().forEach(releaseMaterial);
    } else if (object instanceof DirectionalLight) {
      object.shadow.dispose();
      object.shadow.map = null;
      object.shadow.needsUpdate = true;
    }
  });
}
