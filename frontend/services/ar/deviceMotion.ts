import { DeviceMotion } from 'expo-sensors';
import { Dimensions, Platform } from 'react-native';

import type { Motion } from './types';

/** Under one frame at 60 Hz: Android skips a frame that comes sooner than this after the last sample. */
const UPDATE_INTERVAL_MS = 12;

/**
 * Android reports the display's rotation. iOS reports how the device is held, with the opposite sign and
 * with 0 for lying flat, so it counts only on an iPad and only when the window agrees.
 */
function getScreenRotationDeg(orientationDeg: number, previousRotationDeg: number): number {
  if (Platform.OS !== 'ios') return orientationDeg;
  const { width, height } = Dimensions.get('window');
  const isHeldSideways = Math.abs(orientationDeg) === 90;
  return Platform.isPad && isHeldSideways === width > height ? -orientationDeg : previousRotationDeg;
}

/**
 * Both platforms deliver `rotation` in radians, as yaw, pitch and roll, without a prompt. Android 12 and
 * later sample at 5 Hz unless app.json declares HIGH_SAMPLING_RATE_SENSORS.
 */
export const deviceMotion: Motion = {
  isAvailable: () => DeviceMotion.isAvailableAsync(),
  subscribe(listener) {
    let screenRotationDeg = 0;
    DeviceMotion.setUpdateInterval(UPDATE_INTERVAL_MS);
    const subscription = DeviceMotion.addListener(({ rotation, orientation }) => {
      // Android omits `rotation` until its rotation vector sensor has reported.
      if (!rotation) return;
      screenRotationDeg = getScreenRotationDeg(orientation, screenRotationDeg);
      listener({
        yawRad: rotation.alpha,
        pitchRad: rotation.beta,
        rollRad: rotation.gamma,
        screenRotationDeg,
      });
    });
    return () => subscription.remove();
  },
};
