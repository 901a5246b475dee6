import { DeviceMotion, type DeviceMotionMeasurement } from 'expo-sensors';
import { Platform } from 'react-native';

import type { DeviceAttitude } from '@/types/ar';

import { deviceMotion } from './deviceMotion';

jest.mock('expo-sensors', () => ({ DeviceMotion: { setUpdateInterval: jest.fn(), addListener: jest.fn() } }));

const rotation = { alpha: 0.1, beta: 0.2, gamma: 0.3, timestamp: 0 };

function collectAttitudes(measurement: Partial<DeviceMotionMeasurement>): DeviceAttitude[] {
  const attitudes: DeviceAttitude[] = [];
  deviceMotion.subscribe((attitude) => attitudes.push(attitude));
  jest.mocked(DeviceMotion.addListener).mock.lastCall?.[0](measurement as DeviceMotionMeasurement);
  return attitudes;
}

test('alpha, beta and gamma are yaw, pitch and roll', () => {
  expect(collectAttitudes({ rotation, orientation: 0 })).toEqual([
    { yawRad: 0.1, pitchRad: 0.2, rollRad: 0.3, screenRotationDeg: 0 },
  ]);
});

test('a sample without a rotation is skipped', () => {
  expect(collectAttitudes({ orientation: 0 })).toEqual([]);
});

test('a sideways orientation rotates the screen on Android but not on an iPhone', () => {
  const [{ screenRotationDeg }] = collectAttitudes({ rotation, orientation: 90 });

  expect(screenRotationDeg).toBe(Platform.OS === 'android' ? 90 : 0);
});
