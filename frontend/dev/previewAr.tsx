import { useEffect, useState, type ReactElement } from 'react';

import { GlSurface } from '@/components/scene/GlSurface';
import { toRadians } from '@/domain/geometry';
import type { CameraFeedProps, CameraPermission, Motion } from '@/services/ar/types';
import type { Services } from '@/services/types';
import type { DeviceAttitude } from '@/types/ar';

import { PreviewRoomStage } from './previewRoom';

const PERMISSION_KEY = 'preview/cameraPermission';
/** Any value under this key stands for a device without motion sensors. */
const NO_MOTION_KEY = 'preview/hasNoMotionSensors';

let attitude: DeviceAttitude = { yawRad: 0, pitchRad: toRadians(73), rollRad: 0, screenRotationDeg: 0 };

/** Follows the browser's `deviceorientation` event, which the Sensors panel of Chrome's DevTools sends. */
const previewMotion: Motion = {
  isAvailable: async () => localStorage.getItem(NO_MOTION_KEY) === null,
  subscribe(listener) {
    function reportOrientation({ alpha, beta, gamma }: DeviceOrientationEvent): void {
      if (alpha === null || beta === null || gamma === null) return;
      attitude = {
        ...attitude,
        yawRad: toRadians(alpha),
        pitchRad: toRadians(beta),
        rollRad: toRadians(gamma),
      };
      listener(attitude);
    }
    window.addEventListener('deviceorientation', reportOrientation);
    listener(attitude);
    return () => window.removeEventListener('deviceorientation', reportOrientation);
  },
};

function PreviewCameraFeed({ onError }: CameraFeedProps): ReactElement {
  const [stage] = useState(() => new PreviewRoomStage());
  useEffect(() => previewMotion.subscribe((newAttitude) => stage.setAttitude(newAttitude)), [stage]);
  return <GlSurface stage={stage} onUnavailable={onError} />;
}

function askForPermission(question: string): CameraPermission {
  const permission = window.confirm(question) ? 'granted' : 'blocked';
  localStorage.setItem(PERMISSION_KEY, permission);
  return permission;
}

/** The browser's dialogs stand in for the system's camera prompt and settings page. */
export const previewArServices: Pick<Services, 'camera' | 'motion' | 'linking'> = {
  camera: {
    getPermission: async () => (localStorage.getItem(PERMISSION_KEY) ?? 'undetermined') as CameraPermission,
    requestPermission: async () => askForPermission('Allow Roomwright to use the camera?'),
    Feed: PreviewCameraFeed,
  },
  motion: previewMotion,
  linking: {
    openUrl: async (url) => void window.open(url, '_blank', 'noopener'),
    async openSettings() {
      askForPermission('Settings: allow the camera for Roomwright?');
      // The app hears of a return from the settings as a return to the foreground.
      document.dispatchEvent(new Event('visibilitychange'));
    },
  },
};
