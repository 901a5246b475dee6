import AsyncStorage from '@react-native-async-storage/async-storage';
import NetInfo from '@react-native-community/netinfo';
import { randomUUID } from 'expo-crypto';
import * as Haptics from 'expo-haptics';
import { getLocales } from 'expo-localization';
import * as SecureStore from 'expo-secure-store';
import { AppState, Linking } from 'react-native';

import { deviceCamera } from './ar/deviceCamera';
import { deviceMotion } from './ar/deviceMotion';
import { disconnectedBilling } from './billing';
import { deviceCapture } from './capture';
import { deviceFileCache } from './fileCache';
import { openWebSocket } from './live/socket';
import { devicePhotos } from './photos';
import { deviceSharing } from './sharing';
import { createSocialSignIn } from './socialSignIn';
import type { Services } from './types';
import { uploadBytes } from './uploadBytes';

export function createDeviceServices(apiUrl: string): Services {
  // NetInfo's reachability probe requests a third-party address. The API's own responses serve instead.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return {
    apiUrl,
    openSocket: openWebSocket,
    keyValueStorage: AsyncStorage,
    secureStorage: {
      getItem: SecureStore.getItemAsync,
      setItem: SecureStore.setItemAsync,
      removeItem: SecureStore.deleteItemAsync,
    },
    fileCache: deviceFileCache,
    connectivity: {
      subscribe: (listener) => NetInfo.addEventListener((state) => listener(state.isConnected !== false)),
    },
    appActivity: {
      subscribe(listener) {
        const subscription = AppState.addEventListener('change', (state) => listener(state === 'active'));
        return () => subscription.remove();
      },
    },
    haptics: {
      playTick: () => void Haptics.selectionAsync(),
      playWarning: () => void Haptics.notificationAsync(Haptics.NotificationFeedbackType.Warning),
    },
    camera: deviceCamera,
    motion: deviceMotion,
    linking: { openUrl: (url) => Linking.openURL(url), openSettings: () => Linking.openSettings() },
    sharing: deviceSharing,
    capture: deviceCapture,
    photos: devicePhotos,
    uploadBytes,
    billing: disconnectedBilling,
    socialSignIn: createSocialSignIn(apiUrl),
    getLocaleUnits: () => (getLocales()[0].measurementSystem === 'us' ? 'imperial' : 'metric'),
    createUuid: randomUUID,
    getTimeMs: Date.now,
  };
}
