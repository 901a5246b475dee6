import earcut from 'earcut';

import { getSignedArea, type Point } from '@/domain/geometry';

import type { LinearColor } from './materials';
import type { MaterialName, SceneMesh, SpacePoint } from './types';
import { METERS_PER_CM } from './units';

type Ring = readonly Point[];

/** A height range in centimetres. */
export interface Span {
  bottomCm: number;
  topCm: number;
}

const MIN_EDGE_LENGTH_CM = 0.001;
const QUAD_INDICES = [0, 1, 2, 0, 2, 3];

function triangulateRings(rings: readonly Ring[], points: Ring): number[] {
  const coordinates: number[] = [];
  for (let index = 0; index < points.length; index++) coordinates.push(points[index].x, points[index].y);
  const holeIndices: number[] = [];
  for (let index = 1, offset = 0; index < rings.length; index++) {
    offset += rings[index - 1].length;
    holeIndices.push(offset);
  }
  return earcut(coordinates, holeIndices);
}

/** Collects the triangles of one material. It takes plan centimetres and writes scene metres. */
export class MeshBuilder {
  private readonly positions: number[] = [];
  private readonly normals: number[] = [];
  private readonly colors: number[] = [];
  private readonly partBottoms: number[] = [];

  constructor(private readonly material: MaterialName) {}

  /** An upright rectangle that faces to the left of the direction from `start` to `end`. It fades to `endAlpha`. */
  addFace(
    start: Point,
    end: Point,
    { bottomCm, topCm }: Span,
    color: LinearColor,
    endAlpha = color[3],
  ): void {
    const lengthCm = Math.hypot(end.x - start.x, end.y - start.y);
    if (lengthCm < MIN_EDGE_LENGTH_CM) return;
    const x1 = start.x * METERS_PER_CM;
    const z1 = start.y * METERS_PER_CM;
    const x2 = end.x * METERS_PER_CM;
    const z2 = end.y * METERS_PER_CM;
    const y1 = bottomCm * METERS_PER_CM;
    const y2 = topCm * METERS_PER_CM;
    const x = (end.y - start.y) / lengthCm;
    const z = (start.x - end.x) / lengthCm;
    this.positions.push(x2, y1, z2, x1, y1, z1, x1, y2, z1, x2, y1, z2, x1, y2, z1, x2, y2, z2);
    this.normals.push(x, 0, z, x, 0, z, x, 0, z, x, 0, z, x, 0, z, x, 0, z);
    this.partBottoms.push(y1, y1, y1, y1, y1, y1);
    const r = color[0];
    const g = color[1];
    const b = color[2];
    const a = color[3];
    // prettier-ignore
    this.colors.push(
      r, g, b, endAlpha, r, g, b, a, r, g, b, a,
      r, g, b, endAlpha, r, g, b, a, r, g, b, endAlpha,
    );
  }

  /** The outward faces of a clockwise `ring`. */
  addSides(ring: Ring, span: Span, color: LinearColor): void {
    for (let index = 0; index < ring.length; index++)
      this.addFace(ring[index], ring[(index + 1) % ring.length], span, color);
  }

  /** The top of the part that fills `span` over `rings`: an outer ring and its holes. */
  addTop(rings: readonly Ring[], span: Span, color: LinearColor): void {
    this.addLevelPolygon(rings, span.topCm, span.bottomCm, 1, color);
  }

  addUnderside(rings: readonly Ring[], heightCm: number, color: LinearColor): void {
    this.addLevelPolygon(rings, heightCm, heightCm, -1, color);
  }

  /** A solid over a convex four-cornered `ring` of either direction. On the floor it has no underside. */
  addBox(ring: Ring, span: Span, color: LinearColor): void {
    const corners = getSignedArea(ring) > 0 ? ring : [...ring].reverse();
    this.addSides(corners, span, color);
    this.addLevelTriangles(corners, QUAD_INDICES, span.topCm, span.bottomCm, 1, color);
    if (span.bottomCm > 0)
      this.addLevelTriangles(corners, QUAD_INDICES, span.bottomCm, span.bottomCm, -1, color);
  }

  /** A level rectangle with `color` at its first two corners and `farColor` at the other two. */
  addGradient(corners: readonly SpacePoint[], color: LinearColor, farColor: LinearColor): void {
    for (let index = 0; index < QUAD_INDICES.length; index++) {
      const { x, y, heightCm } = corners[QUAD_INDICES[index]];
      this.positions.push(x * METERS_PER_CM, heightCm * METERS_PER_CM, y * METERS_PER_CM);
      this.normals.push(0, 1, 0);
      this.partBottoms.push(0);
      this.addColor(QUAD_INDICES[index] < 2 ? color : farColor);
    }
  }

  /** A list of one mesh, or an empty list if nothing was added. */
  build(): SceneMesh[] {
    if (this.positions.length === 0) return [];
    return [
      {
        material: this.material,
        positions: new Float32Array(this.positions),
        normals: new Float32Array(this.normals),
        colors: new Float32Array(this.colors),
        uvs: new Float32Array(0),
        partBottoms: new Float32Array(this.partBottoms),
      },
    ];
  }

  private addColor(color: LinearColor): void {
    this.colors.push(color[0], color[1], color[2], color[3]);
  }

  private addLevelPolygon(
    rings: readonly Ring[],
    heightCm: number,
    partBottomCm: number,
    normalY: 1 | -1,
    color: LinearColor,
  ): void {
    const points = rings.length === 1 ? rings[0] : rings.flat();
    this.addLevelTriangles(points, triangulateRings(rings, points), heightCm, partBottomCm, normalY, color);
  }

  private addLevelTriangles(
    points: Ring,
    indices: readonly number[],
    heightCm: number,
    partBottomCm: number,
    normalY: 1 | -1,
    color: LinearColor,
  ): void {
    const y = heightCm * METERS_PER_CM;
    const partBottom = partBottomCm * METERS_PER_CM;
    const scale = METERS_PER_CM;
    for (let index = 0; index < indices.length; index += 3) {
      const a = points[indices[index]];
      const second = points[indices[index + 1]];
      const third = points[indices[index + 2]];
      const isClockwise = (second.x - a.x) * (third.y - a.y) > (second.y - a.y) * (third.x - a.x);
      const isReversed = isClockwise === (normalY === 1);
      const b = isReversed ? third : second;
      const c = isReversed ? second : third;
      this.positions.push(
        a.x * scale,
        y,
        a.y * scale,
        b.x * scale,
        y,
        b.y * scale,
        c.x * scale,
        y,
        c.y * scale,
      );
      this.normals.push(0, normalY, 0, 0, normalY, 0, 0, normalY, 0);
      this.partBottoms.push(partBottom, partBottom, partBottom);
      this.addColor(color);
      this.addColor(color);
      this.addColor(color);
    }
  }
}
