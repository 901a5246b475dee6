import type { Services } from '@/services/types';

import { previewArServices } from './previewAr';
import { previewCapture } from './previewCapture';
import { previewFileCache } from './previewFileCache';
import { previewSharing } from './previewSharing';
import { createPreviewSocialSignIn } from './previewSocialSignIn';

/** Stand-ins for the native modules that a browser lacks. */
export function createPreviewServices(deviceServices: Services): Services {
  return {
    ...deviceServices,
    ...previewArServices,
    secureStorage: {
      getItem: async (key) => localStorage.getItem(`secure/${key}`),
      setItem: async (key, value) => localStorage.setItem(`secure/${key}`, value),
      removeItem: async (key) => localStorage.removeItem(`secure/${key}`),
    },
    fileCache: previewFileCache,
    sharing: previewSharing,
    capture: previewCapture,
    // In a browser the camera and the picker both open a file chooser, and a photo's URI is a blob URL.
    photos: { ...deviceServices.photos, readPhoto: async (uri) => (await fetch(uri)).arrayBuffer() },
    connectivity: {
      subscribe(listener) {
        const reportState = (): void => listener(navigator.onLine);
        const controller = new AbortController();
        window.addEventListener('online', reportState, { signal: controller.signal });
        window.addEventListener('offline', reportState, { signal: controller.signal });
        reportState();
        return () => controller.abort();
      },
    },
    haptics: { playTick: () => undefined, playWarning: () => undefined },
    socialSignIn: createPreviewSocialSignIn(deviceServices.apiUrl),
    getLocaleUnits: () => (navigator.language === 'en-US' ? 'imperial' : 'metric'),
  };
}
