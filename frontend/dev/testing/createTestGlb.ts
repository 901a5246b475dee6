import { BoxGeometry } from 'three';

const GLB_HEADER = { magic: 0x46546c67, version: 2, byteLength: 12 };
const CHUNK_TYPES = { json: 0x4e4f534a, binary: 0x004e4942 };
const CHUNK_HEADER_BYTE_LENGTH = 8;
const FLOAT_COMPONENT_TYPE = 5126;

/** A 2 × 0.8 × 1 m box, once in the material `primary` and once in a fixed one. */
export function createTestGlb(): ArrayBuffer {
  const { array, count } = new BoxGeometry(2, 0.8, 1)
    .translate(0, 0.4, 0)
    .toNonIndexed()
    .getAttribute('position');
  const json = JSON.stringify({
    asset: { version: '2.0' },
    scene: 0,
    scenes: [{ nodes: [0] }],
    nodes: [{ mesh: 0 }],
    meshes: [{ primitives: [0, 1].map((material) => ({ attributes: { POSITION: 0 }, material })) }],
    materials: [{ name: 'primary' }, { name: 'wood' }],
    accessors: [
      {
        bufferView: 0,
        componentType: FLOAT_COMPONENT_TYPE,
        type: 'VEC3',
        count,
        min: [-1, 0, -0.5],
        max: [1, 0.8, 0.5],
      },
    ],
    bufferViews: [{ buffer: 0, byteLength: array.byteLength }],
    buffers: [{ byteLength: array.byteLength }],
  });
  const jsonBytes = new TextEncoder().encode(json.padEnd(Math.ceil(json.length / 4) * 4));
  const byteLength =
    GLB_HEADER.byteLength + 2 * CHUNK_HEADER_BYTE_LENGTH + jsonBytes.length + array.byteLength;
  const sections = [
    Uint32Array.of(GLB_HEADER.magic, GLB_HEADER.version, byteLength, jsonBytes.length, CHUNK_TYPES.json),
    jsonBytes,
    Uint32Array.of(array.byteLength, CHUNK_TYPES.binary),
    array,
  ];
  return Uint8Array.from(sections.flatMap(({ buffer }) => [...new Uint8Array(buffer)])).buffer;
}
