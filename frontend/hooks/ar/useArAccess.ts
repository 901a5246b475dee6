import { useEffect, useState } from 'react';

import type { CameraPermission } from '@/services/ar/types';

import { useServices } from '../app/useServices';

export type MissingHardware = 'camera' | 'motion' | 'graphics';

export interface ArAccess {
  /** `null` until the device has answered. */
  permission: CameraPermission | null;
  missingHardware: MissingHardware | null;
  requestPermission(): void;
  setMissingHardware(hardware: MissingHardware | null): void;
}

/** Whether AR can run. It checks again when the user returns to the app, such as from the settings. */
export function useArAccess(): ArAccess {
  const { appActivity, camera, motion } = useServices();
  const [permission, setPermission] = useState<CameraPermission | null>(null);
  const [missingHardware, setMissingHardware] = useState<MissingHardware | null>(null);

  useEffect(() => {
    async function checkAccess(): Promise<void> {
      if (await motion.isAvailable()) setPermission(await camera.getPermission());
      else setMissingHardware('motion');
    }
    void checkAccess();
    return appActivity.subscribe((isActive) => void (isActive && checkAccess()));
  }, [appActivity, camera, motion]);

  return {
    permission,
    missingHardware,
    requestPermission: () => void camera.requestPermission().then(setPermission),
    setMissingHardware,
  };
}
