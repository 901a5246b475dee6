import {
  clampNumber,
  getBoundsCenter,
  getDirectionFromAngle,
  getDotProduct,
  getLeftNormal,
  movePoint,
  subtractPoints,
  toRadians,
  type Bounds,
  type Point,
} from '@/domain/geometry';

import type { CameraPose, SpacePoint } from './types';

/** A camera that looks at the point (x, y, heightCm). `azimuthDeg` is the plan direction from it to the camera. */
export interface Orbit extends SpacePoint {
  azimuthDeg: number;
  elevationDeg: number;
  distanceCm: number;
}

/** A box on the plan, from the floor up to `heightCm`. */
export interface Volume extends Bounds {
  heightCm: number;
}

/** What to frame, and the plan direction from which it is best seen, if it has one. */
export interface Focus extends Volume {
  facingDeg?: number;
}

/** The view's size in points, and how much of its top and bottom other controls cover. */
export interface ViewArea {
  width: number;
  height: number;
  top: number;
  bottom: number;
}

export const ORBIT_FOV_DEG = 38;
export const DEFAULT_ORBIT_ANGLES = { azimuthDeg: 70, elevationDeg: 53 };
const MIN_ELEVATION_DEG = 8;
const MAX_ELEVATION_DEG = 88;
const MAX_OBLIQUE_DEG = 42;
const MIN_DISTANCE_CM = 150;
const ROTATION_DEG_PER_POINT = 0.4;
const FIT_RATIO = 0.96;
const MIN_FREE_HEIGHT = 120;
export const TARGET_HEIGHT_RATIO = 0.3;

function getFocalLength(viewHeight: number): number {
  return viewHeight / 2 / Math.tan(toRadians(ORBIT_FOV_DEG / 2));
}

export function getOrbitPose({ x, y, heightCm, azimuthDeg, elevationDeg, distanceCm }: Orbit): CameraPose {
  const elevation = toRadians(elevationDeg);
  const ground = movePoint({ x, y }, getDirectionFromAngle(azimuthDeg), distanceCm * Math.cos(elevation));
  return {
    position: { ...ground, heightCm: heightCm + distanceCm * Math.sin(elevation) },
    target: { x, y, heightCm },
    verticalFovDeg: ORBIT_FOV_DEG,
  };
}

/** The nearest orbit at the given angles that shows all of `volume` in the uncovered part of `area`. */
export function fitOrbit(
  volume: Volume,
  { azimuthDeg, elevationDeg }: Pick<Orbit, 'azimuthDeg' | 'elevationDeg'>,
  area: ViewArea,
): Orbit {
  const target = { ...getBoundsCenter(volume), heightCm: volume.heightCm * TARGET_HEIGHT_RATIO };
  const backward = getDirectionFromAngle(azimuthDeg);
  const sine = Math.sin(toRadians(elevationDeg));
  const cosine = Math.cos(toRadians(elevationDeg));
  const focalLength = getFocalLength(area.height);
  const maxSlopeX = (FIT_RATIO * area.width) / 2 / focalLength;
  const maxSlopeY =
    (FIT_RATIO * Math.max(MIN_FREE_HEIGHT, area.height - area.top - area.bottom)) / 2 / focalLength;

  let distanceCm = MIN_DISTANCE_CM;
  for (const x of [volume.minX, volume.maxX]) {
    for (const y of [volume.minY, volume.maxY]) {
      const offset = subtractPoints({ x, y }, target);
      const backwardCm = getDotProduct(offset, backward);
      const sidewaysCm = Math.abs(getDotProduct(offset, getLeftNormal(backward)));
      for (const riseCm of [-target.heightCm, volume.heightCm - target.heightCm]) {
        const upwardCm = Math.abs(riseCm * cosine - backwardCm * sine);
        const depthCm = Math.max(sidewaysCm / maxSlopeX, upwardCm / maxSlopeY);
        distanceCm = Math.max(distanceCm, backwardCm * cosine + riseCm * sine + depthCm);
      }
    }
  }
  return { ...target, azimuthDeg, elevationDeg, distanceCm };
}

/** Turns the plan with a finger that moved by `delta` points. */
export function rotateOrbit(orbit: Orbit, delta: Point): Orbit {
  const elevationDeg = orbit.elevationDeg + delta.y * ROTATION_DEG_PER_POINT * 0.6;
  return {
    ...orbit,
    azimuthDeg: orbit.azimuthDeg + delta.x * ROTATION_DEG_PER_POINT,
    elevationDeg: clampNumber(elevationDeg, MIN_ELEVATION_DEG, MAX_ELEVATION_DEG),
  };
}

/** Slides the floor with fingers that moved by `delta` points. The target stays within `bounds`. */
export function panOrbit(orbit: Orbit, delta: Point, viewHeight: number, bounds: Bounds): Orbit {
  const cmPerPoint = orbit.distanceCm / getFocalLength(viewHeight);
  const backward = getDirectionFromAngle(orbit.azimuthDeg);
  const foreshortening = Math.max(0.4, Math.sin(toRadians(orbit.elevationDeg)));
  const shifted = movePoint(orbit, getLeftNormal(backward), -delta.x * cmPerPoint);
  const { x, y } = movePoint(shifted, backward, (-delta.y * cmPerPoint) / foreshortening);
  return {
    ...orbit,
    x: clampNumber(x, bounds.minX, bounds.maxX),
    y: clampNumber(y, bounds.minY, bounds.maxY),
  };
}

export function zoomOrbit(orbit: Orbit, factor: number, maxDistanceCm: number): Orbit {
  return { ...orbit, distanceCm: clampNumber(orbit.distanceCm / factor, MIN_DISTANCE_CM, maxDistanceCm) };
}

/** The equivalent of `turnDeg` from -180° to 180°. */
function getShortestTurnDeg(turnDeg: number): number {
  return turnDeg - 360 * Math.round(turnDeg / 360);
}

/** The least turn of `orbit` that shows a surface facing `facingDeg` at a useful angle. */
export function turnOrbitToward(orbit: Orbit, facingDeg: number): Orbit {
  const offsetDeg = getShortestTurnDeg(orbit.azimuthDeg - facingDeg);
  return {
    ...orbit,
    azimuthDeg: facingDeg + clampNumber(offsetDeg, -MAX_OBLIQUE_DEG, MAX_OBLIQUE_DEG),
    elevationDeg: Math.min(orbit.elevationDeg, MAX_OBLIQUE_DEG),
  };
}

export function interpolateOrbits(from: Orbit, to: Orbit, ratio: number): Orbit {
  const mixField = (field: keyof Orbit): number => from[field] + (to[field] - from[field]) * ratio;
  return {
    x: mixField('x'),
    y: mixField('y'),
    heightCm: mixField('heightCm'),
    elevationDeg: mixField('elevationDeg'),
    distanceCm: mixField('distanceCm'),
    azimuthDeg: from.azimuthDeg + getShortestTurnDeg(to.azimuthDeg - from.azimuthDeg) * ratio,
  };
}
