import { Box3, BufferAttribute, Mesh, type BufferGeometry, type MeshStandardMaterial } from 'three';
import { GLTFLoader } from 'three/examples/jsm/loaders/GLTFLoader.js';
import { mergeGeometries } from 'three/examples/jsm/utils/BufferGeometryUtils.js';

/**
 * A product's parts merged into at most two geometries, so that it costs one draw call, or two with glass.
 * Each vertex has a `color` with alpha and a `finish`: its share of the item's colour, its gloss and its glow.
 */
export interface ProductModel {
  opaque: BufferGeometry | null;
  transparent: BufferGeometry | null;
  bounds: Box3;
}

type Part = Mesh<BufferGeometry, MeshStandardMaterial>;

const PRIMARY_MATERIAL_NAME = 'primary';

function createConstantAttribute(values: readonly number[], vertexCount: number): BufferAttribute {
  const array = new Float32Array(values.length * vertexCount);
  array.set(values);
  for (let length = values.length; length < array.length; length *= 2) array.copyWithin(length, 0, length);
  return new BufferAttribute(array, values.length);
}

function bakePart({ geometry, material, matrixWorld }: Part): BufferGeometry {
  const baked = geometry.clone().applyMatrix4(matrixWorld);
  if (!baked.hasAttribute('normal')) baked.computeVertexNormals();
  baked.deleteAttribute('uv');
  const { count } = baked.getAttribute('position');
  const { color, opacity, roughness, emissive } = material;
  const finish = [
    material.name === PRIMARY_MATERIAL_NAME ? 1 : 0,
    (1 - roughness) ** 2,
    Math.max(emissive.r, emissive.g, emissive.b),
  ];
  return baked
    .setAttribute('color', createConstantAttribute([color.r, color.g, color.b, opacity], count))
    .setAttribute('finish', createConstantAttribute(finish, count));
}

function mergeParts(parts: readonly Part[]): BufferGeometry | null {
  return parts.length > 0 ? mergeGeometries(parts.map(bakePart)) : null;
}

export async function parseProductModel(glbBytes: ArrayBuffer): Promise<ProductModel> {
  const { scene } = await new GLTFLoader().parseAsync(glbBytes, '');
  const parts: Part[] = [];
  scene.updateMatrixWorld();
  scene.traverse((object) => {
    if (object instanceof Mesh) parts.push(object as Part);
  });
  if (parts.length === 0) throw new Error('glbBytes holds no mesh.');
  return {
    opaque: mergeParts(parts.filter(({ material }) => !material.transparent)),
    transparent: mergeParts(parts.filter(({ material }) => material.transparent)),
    bounds: new Box3().setFromObject(scene),
  };
}
