import { getEntityBounds } from '@/domain/drawing';
import type { Point } from '@/domain/geometry';
import type { Plan } from '@/types/plan';

import { getOrbitPose, type ViewArea } from './orbit';
import { OrbitController, type OrbitDrag } from './OrbitController';
import type { CameraPose, SpacePoint, ViewMode } from './types';
import { getPlanVolume } from './volumes';
import { createWalker, getWalkPose, stepWalker, turnWalker, type Walker } from './walk';

const MODE_CHANGE_SECONDS = 0.7;
const VIEW_SHIFT_SECONDS = 0.1;
const STEP_SECONDS = 0.4;
const JOYSTICK_AT_REST: Point = { x: 0, y: 0 };

function mixNumbers(from: number, to: number, ratio: number): number {
  return from + (to - from) * ratio;
}

function mixPoints(from: SpacePoint, to: SpacePoint, ratio: number): SpacePoint {
  return {
    x: mixNumbers(from.x, to.x, ratio),
    y: mixNumbers(from.y, to.y, ratio),
    heightCm: mixNumbers(from.heightCm, to.heightCm, ratio),
  };
}

function getViewShift({ top, bottom }: ViewArea): number {
  return (bottom - top) / 2;
}

/** The camera of the 3D view: an orbit, a walker, and the flight from one to the other. */
export class CameraController {
  readonly orbitController: OrbitController;
  mode: ViewMode = 'orbit';
  walker: Walker | null = null;
  /** How far the picture moves up, in points, to stay centred in the uncovered area. */
  viewShift: number;
  /** 0 in orbit and 1 on foot. */
  private walkRatio = 0;
  private joystick = JOYSTICK_AT_REST;

  constructor(
    private plan: Plan,
    private area: ViewArea,
  ) {
    this.orbitController = new OrbitController(getPlanVolume(plan), area);
    this.viewShift = getViewShift(area);
  }

  setLayout(plan: Plan, area: ViewArea): void {
    this.plan = plan;
    this.area = area;
    this.orbitController.setLayout(getPlanVolume(plan), area);
  }

  setMode(mode: ViewMode): void {
    this.mode = mode;
    this.joystick = JOYSTICK_AT_REST;
    if (mode === 'walk') this.walker ??= createWalker(this.plan);
  }

  /** Changes mode with no flight. */
  jumpToMode(mode: ViewMode): void {
    this.setMode(mode);
    this.walkRatio = mode === 'walk' ? 1 : 0;
  }

  setJoystick(deflection: Point): void {
    this.joystick = deflection;
  }

  takeStep(deflection: Point): void {
    if (this.walker) this.walker = stepWalker(this.plan, this.walker, deflection, STEP_SECONDS);
  }

  focusEntities(entityIds: readonly string[]): void {
    const bounds = getEntityBounds(this.plan, entityIds);
    this.orbitController.setFocus(bounds && { ...getPlanVolume(this.plan), ...bounds });
  }

  resetView(): void {
    if (this.mode === 'walk') this.walker = createWalker(this.plan);
    else this.orbitController.resetView();
  }

  /** On foot either drag looks around. */
  dragBy(drag: OrbitDrag, delta: Point): void {
    if (this.mode === 'orbit') this.orbitController.dragBy(drag, delta);
    else if (this.walker) this.walker = turnWalker(this.walker, delta);
  }

  /** Returns `true` while the camera is still moving. */
  advanceTime(elapsedSeconds: number): boolean {
    const isOrbiting = this.orbitController.advanceTime(elapsedSeconds);
    const isWalking = this.joystick.x !== 0 || this.joystick.y !== 0;
    if (isWalking && this.walker)
      this.walker = stepWalker(this.plan, this.walker, this.joystick, elapsedSeconds);

    const animationSeconds = this.orbitController.isMotionReduced ? Infinity : elapsedSeconds;
    const step = (this.mode === 'walk' ? animationSeconds : -animationSeconds) / MODE_CHANGE_SECONDS;
    this.walkRatio = Math.max(0, Math.min(1, this.walkRatio + step));

    const finalShift = getViewShift(this.area);
    this.viewShift = mixNumbers(finalShift, this.viewShift, Math.exp(-animationSeconds / VIEW_SHIFT_SECONDS));
    if (Math.abs(this.viewShift - finalShift) < 0.5) this.viewShift = finalShift;

    const isChangingMode = this.walkRatio !== (this.mode === 'walk' ? 1 : 0);
    return isOrbiting || isWalking || isChangingMode || this.viewShift !== finalShift;
  }

  getPose(): CameraPose {
    const orbitPose = getOrbitPose(this.orbitController.orbit);
    if (!this.walker || this.walkRatio === 0) return orbitPose;
    const walkPose = getWalkPose(this.walker);
    const ratio = this.walkRatio ** 2 * (3 - 2 * this.walkRatio);
    return {
      position: mixPoints(orbitPose.position, walkPose.position, ratio),
      target: mixPoints(orbitPose.target, walkPose.target, ratio),
      // Widening late keeps the plan from shrinking while the camera is still far away.
      verticalFovDeg: mixNumbers(orbitPose.verticalFovDeg, walkPose.verticalFovDeg, ratio ** 4),
      lensShiftDeg: (walkPose.lensShiftDeg ?? 0) * ratio,
    };
  }
}
