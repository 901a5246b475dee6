import { Camera as ExpoCamera, CameraView, PermissionStatus, type PermissionResponse } from 'expo-camera';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { Camera, CameraFeedProps, CameraPermission } from './types';

function toCameraPermission({ status, canAskAgain }: PermissionResponse): CameraPermission {
  if (status === PermissionStatus.GRANTED) return 'granted';
  if (status === PermissionStatus.UNDETERMINED) return 'undetermined';
  return canAskAgain ? 'denied' : 'blocked';
}

/** Setting `ratio` would make Android fit the picture inside the view, where `domain/ar` expects a crop. */
function DeviceCameraFeed({ onError }: CameraFeedProps): ReactElement {
  return <CameraView facing="back" mute onMountError={onError} style={StyleSheet.absoluteFill} />;
}

export const deviceCamera: Camera = {
  getPermission: async () => toCameraPermission(await ExpoCamera.getCameraPermissionsAsync()),
  requestPermission: async () => toCameraPermission(await ExpoCamera.requestCameraPermissionsAsync()),
  Feed: DeviceCameraFeed,
};
