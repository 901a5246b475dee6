import type { ComponentType } from 'react';

import type { DeviceAttitude } from '@/types/ar';

/** `blocked`: the system no longer shows its prompt, so only the device's settings can grant it. */
export type CameraPermission = 'undetermined' | 'granted' | 'denied' | 'blocked';

export interface CameraFeedProps {
  /** The device has no rear camera, or it could not be started. */
  onError: () => void;
}

export interface Camera {
  getPermission(): Promise<CameraPermission>;
  requestPermission(): Promise<CameraPermission>;
  /** Covers its parent with the rear camera's picture. The camera runs while it is mounted. */
  Feed: ComponentType<CameraFeedProps>;
}

export interface Motion {
  isAvailable(): Promise<boolean>;
  /** The sensors run until the returned function is called. */
  subscribe(listener: (attitude: DeviceAttitude) => void): () => void;
}
