import {
  CircleGeometry,
  CylinderGeometry,
  Group,
  Mesh,
  MeshBasicMaterial,
  PlaneGeometry,
  RingGeometry,
  SphereGeometry,
  Vector3,
  type BufferGeometry,
  type Line3,
} from 'three';

import { METERS_PER_CM } from '@/domain/scene/units';

const UP = new Vector3(0, 1, 0);
const END_DOT_RADIUS_RATIO = 3;

function createMarker(geometry: BufferGeometry, color: string, opacity: number): Mesh {
  return new Mesh(geometry, new MeshBasicMaterial({ color, opacity, transparent: true, depthWrite: false }));
}

function createFloorMarker(geometry: BufferGeometry, color: string, opacity: number): Mesh {
  return createMarker(geometry.rotateX(-Math.PI / 2), color, opacity);
}

/** A white ring and dot of radius 1. The dark disc below keeps them visible on a white floor. */
export function createReticle(): Group {
  const disc = createFloorMarker(new CircleGeometry(1.06, 64), '#0F172A', 0.22);
  disc.renderOrder = -1;
  return new Group().add(
    disc,
    createFloorMarker(new RingGeometry(0.84, 1, 64), '#FFFFFF', 1),
    createFloorMarker(new CircleGeometry(0.16, 24), '#FFFFFF', 1),
  );
}

/** A translucent square of side 1. */
export function createFootprintMarker(): Mesh {
  const marker = createFloorMarker(new PlaneGeometry(1, 1), '#3B82F6', 0.34);
  marker.renderOrder = -2;
  return marker;
}

/** A line with a dot at each end. It is a mesh because GL lines are one pixel wide. */
export class DimensionMarker extends Group {
  private readonly rod = createMarker(new CylinderGeometry(1, 1, 1, 8), '#FFFFFF', 1);
  private readonly startDot = createMarker(new SphereGeometry(END_DOT_RADIUS_RATIO, 12, 8), '#FFFFFF', 1);
  private readonly endDot = this.startDot.clone();

  constructor() {
    super();
    this.add(this.rod, this.startDot, this.endDot);
    this.scale.setScalar(METERS_PER_CM);
  }

  /** `line` is in centimetres. */
  setLine(line: Line3, radiusCm: number): void {
    line.getCenter(this.rod.position);
    this.rod.quaternion.setFromUnitVectors(UP, line.delta(new Vector3()).normalize());
    this.rod.scale.set(radiusCm, line.distance(), radiusCm);
    this.startDot.position.copy(line.start);
    this.endDot.position.copy(line.end);
    this.startDot.scale.setScalar(radiusCm);
    this.endDot.scale.setScalar(radiusCm);
  }
}
