import {
  BackSide,
  DoubleSide,
  FrontSide,
  Group,
  Mesh,
  MeshPhongMaterial,
  Vector3,
  type BufferGeometry,
  type WebGLProgramParametersWithUniforms,
} from 'three';

import { METERS_PER_CM } from '@/domain/scene/units';
import type { PlacedItem } from '@/types/plan';

import type { ProductModel } from './productModel';

export type ItemSize = Pick<PlacedItem, 'widthCm' | 'depthCm' | 'heightCm'>;

/** Keeps the scale finite for a model that is flat on one axis. */
const MIN_MODEL_SIZE = new Vector3(1e-4, 1e-4, 1e-4);

/** Darkens a surface as it turns away from the eye, which keeps rounded forms legible in flat light. */
const GLOW_AND_FORM_SHADING = `
  totalEmissiveRadiance += 0.6 * vFinish.z * diffuseColor.rgb;
  diffuseColor.rgb *= mix(0.6, 1.08, sqrt(saturate(dot(normal, normalize(vViewPosition)))));
`;

/** Applies the `finish` attribute of a `ProductModel`. */
function applyVertexFinish(shader: WebGLProgramParametersWithUniforms): void {
  shader.vertexShader = shader.vertexShader.replace(
    'void main() {',
    'attribute vec3 finish;\nvarying vec3 vFinish;\nvoid main() {\nvFinish = finish;',
  );
  shader.fragmentShader = shader.fragmentShader
    .replace('void main() {', 'varying vec3 vFinish;\nvoid main() {')
    .replace(
      '#include <color_fragment>',
      'diffuseColor = vec4(mix(vColor.rgb, diffuse, vFinish.x), vColor.a);',
    )
    .replace('#include <specularmap_fragment>', 'float specularStrength = vFinish.y;')
    .replace('#include <emissivemap_fragment>', GLOW_AND_FORM_SHADING);
}

function createPart(
  geometry: BufferGeometry,
  isTransparent: boolean,
): Mesh<BufferGeometry, MeshPhongMaterial> {
  const material = new MeshPhongMaterial({
    vertexColors: true,
    specular: '#808080',
    shininess: 36,
    transparent: isTransparent,
    depthWrite: !isTransparent,
    // Imported models have open surfaces, such as leaves. Two-sided glass would cost a second draw call.
    side: isTransparent ? FrontSide : DoubleSide,
    shadowSide: BackSide,
  });
  material.onBeforeCompile = applyVertexFinish;
  const part = new Mesh(geometry, material);
  part.castShadow = part.receiveShadow = !isTransparent;
  return part;
}

/** One copy of a model with its own size and colour. Its origin is the centre of its footprint. */
export class ProductMesh extends Group {
  private readonly parts: Mesh<BufferGeometry, MeshPhongMaterial>[] = [];

  constructor(private readonly model: ProductModel) {
    super();
    if (model.opaque) this.parts.push(createPart(model.opaque, false));
    if (model.transparent) this.parts.push(createPart(model.transparent, true));
    const center = model.bounds.getCenter(new Vector3());
    for (const part of this.parts) part.position.set(-center.x, -model.bounds.min.y, -center.z);
    this.add(...this.parts);
  }

  setSize({ widthCm, depthCm, heightCm }: ItemSize): void {
    const modelSize = this.model.bounds.getSize(new Vector3()).max(MIN_MODEL_SIZE);
    this.scale.set(widthCm, heightCm, depthCm).multiplyScalar(METERS_PER_CM).divide(modelSize);
  }

  /** Colours the parts whose material is named `primary`. */
  setColor(color: string): void {
    for (const { material } of this.parts) material.color.set(color);
  }

  /** The geometry belongs to the `ModelCache`. */
  override dispose(): void {
    for (const { material } of this.parts) material.dispose();
  }
}
