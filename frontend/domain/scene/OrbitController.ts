import { getVectorLength, scaleVector, type Point } from '@/domain/geometry';

import {
  DEFAULT_ORBIT_ANGLES,
  fitOrbit,
  interpolateOrbits,
  panOrbit,
  rotateOrbit,
  turnOrbitToward,
  zoomOrbit,
  type Focus,
  type Orbit,
  type ViewArea,
  type Volume,
} from './orbit';

export type OrbitDrag = 'rotate' | 'pan';

const TRANSITION_SECONDS = 0.4;
const INERTIA_DECAY_SECONDS = 0.22;
/** In points a second. */
const MIN_INERTIA_SPEED = 30;
const MAX_ZOOM_OUT_RATIO = 2;

/** The orbit camera over time: drags, inertia, and framing that lasts until the user pans or zooms. */
export class OrbitController {
  orbit: Orbit;
  isMotionReduced = false;
  private transition: { from: Orbit; to: Orbit; elapsedSeconds: number } | null = null;
  private inertia: { drag: OrbitDrag; velocity: Point } | null = null;
  private focusVolume: Volume | null = null;
  private isFraming = true;
  /** The view that the user had chosen before the current focus. */
  private chosenOrbit: Orbit | null = null;

  constructor(
    private planVolume: Volume,
    private area: ViewArea,
  ) {
    this.orbit = fitOrbit(planVolume, DEFAULT_ORBIT_ANGLES, area);
  }

  setLayout(planVolume: Volume, area: ViewArea): void {
    this.planVolume = planVolume;
    this.area = area;
    if (this.isFraming) this.startFraming(this.transition?.to ?? this.orbit);
  }

  /** Frames `focus`. With `null` it returns to the earlier view, unless the user has panned or zoomed since. */
  setFocus(focus: Focus | null): void {
    this.focusVolume = focus;
    if (!this.isFraming) this.chosenOrbit = this.orbit;
    if (focus?.facingDeg !== undefined)
      return this.startFraming(turnOrbitToward(this.orbit, focus.facingDeg));
    if (focus || !this.chosenOrbit) return this.startFraming(this.orbit);
    const { azimuthDeg, elevationDeg } = this.orbit;
    this.transition = {
      from: this.orbit,
      to: { ...this.chosenOrbit, azimuthDeg, elevationDeg },
      elapsedSeconds: 0,
    };
    this.isFraming = false;
  }

  resetView(): void {
    this.focusVolume = null;
    this.chosenOrbit = null;
    this.startFraming(DEFAULT_ORBIT_ANGLES);
  }

  setOrbit(orbit: Orbit): void {
    this.stopMotion();
    this.isFraming = false;
    this.orbit = orbit;
  }

  dragBy(drag: OrbitDrag, delta: Point): void {
    this.stopMotion();
    this.applyDrag(drag, delta);
  }

  zoomBy(factor: number): void {
    this.stopMotion();
    this.isFraming = false;
    const fitDistanceCm = fitOrbit(this.planVolume, this.orbit, this.area).distanceCm;
    this.orbit = zoomOrbit(this.orbit, factor, fitDistanceCm * MAX_ZOOM_OUT_RATIO);
  }

  startInertia(drag: OrbitDrag, velocity: Point): void {
    if (!this.isMotionReduced) this.inertia = { drag, velocity };
  }

  stopInertia(): void {
    this.inertia = null;
  }

  /** Returns `true` while the camera is still moving. */
  advanceTime(elapsedSeconds: number): boolean {
    const { transition, inertia } = this;
    if (transition) {
      transition.elapsedSeconds += this.isMotionReduced ? TRANSITION_SECONDS : elapsedSeconds;
      const progress = Math.min(1, transition.elapsedSeconds / TRANSITION_SECONDS);
      this.orbit = interpolateOrbits(transition.from, transition.to, 1 - (1 - progress) ** 3);
      if (progress === 1) this.transition = null;
    } else if (inertia) {
      const decay = Math.exp(-elapsedSeconds / INERTIA_DECAY_SECONDS);
      this.applyDrag(inertia.drag, scaleVector(inertia.velocity, INERTIA_DECAY_SECONDS * (1 - decay)));
      inertia.velocity = scaleVector(inertia.velocity, decay);
      if (getVectorLength(inertia.velocity) < MIN_INERTIA_SPEED) this.inertia = null;
    }
    return this.transition !== null || this.inertia !== null;
  }

  private stopMotion(): void {
    this.transition = null;
    this.inertia = null;
  }

  private applyDrag(drag: OrbitDrag, delta: Point): void {
    if (drag === 'pan') this.isFraming = false;
    this.orbit =
      drag === 'rotate'
        ? rotateOrbit(this.orbit, delta)
        : panOrbit(this.orbit, delta, this.area.height, this.planVolume);
  }

  private startFraming(angles: Pick<Orbit, 'azimuthDeg' | 'elevationDeg'>): void {
    this.stopMotion();
    this.isFraming = true;
    const to = fitOrbit(this.focusVolume ?? this.planVolume, angles, this.area);
    this.transition = { from: this.orbit, to, elapsedSeconds: 0 };
  }
}
