import { Euler, MathUtils, Quaternion, Vector3 } from 'three';

import type { DeviceAttitude } from '@/types/ar';

const SCREEN_NORMAL = new Vector3(0, 0, 1);
const Z_UP_TO_Y_UP = new Quaternion().setFromAxisAngle(new Vector3(1, 0, 0), -Math.PI / 2);

/** The time constant at rest, where it hides sensor noise. */
const RESTING_TIME_CONSTANT_SECONDS = 0.12;
/** Lagging by this angle halves the time constant, so that a turn is followed closely. */
const RESPONSIVE_ANGLE_RAD = MathUtils.degToRad(0.4);
/** Far below one screen point. */
const SETTLED_ANGLE_RAD = MathUtils.degToRad(0.01);

/** The rear camera looks along the device's -z, as a three camera does. The result's Y points up. */
export function getCameraRotation({
  yawRad,
  pitchRad,
  rollRad,
  screenRotationDeg,
}: DeviceAttitude): Quaternion {
  return Z_UP_TO_Y_UP.clone()
    .multiply(new Quaternion().setFromEuler(new Euler(pitchRad, rollRad, yawRad, 'ZXY')))
    .multiply(new Quaternion().setFromAxisAngle(SCREEN_NORMAL, -MathUtils.degToRad(screenRotationDeg)));
}

/**
 * One step of a low-pass filter, which returns `target` itself once it has settled. It works on
 * quaternions because yaw and roll jump when the phone passes through upright.
 */
export function smoothRotation(current: Quaternion, target: Quaternion, elapsedSeconds: number): Quaternion {
  const lagRad = current.angleTo(target);
  if (lagRad < SETTLED_ANGLE_RAD) return target;
  const timeConstantSeconds = RESTING_TIME_CONSTANT_SECONDS / (1 + lagRad / RESPONSIVE_ANGLE_RAD);
  return current.clone().slerp(target, 1 - Math.exp(-elapsedSeconds / timeConstantSeconds));
}
