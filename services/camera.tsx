import { createElement, type ReactElement } from 'react';
import { Linking } from 'react-native';

import type { AppLifecycle, CameraService, CameraViewProps } from '@/types/appServices';

/**
 * Loads react-native-vision-camera on first use. On Android, version 4.7.3 reads the device list
 * at import and sends no update when CameraX finishes initializing, so an import during app start
 * can leave the list empty until the process ends.
 */
function loadCameraScanner(): typeof import('./cameraScanner') {
  // eslint-disable-next-line @typescript-eslint/no-require-imports
  return require('./cameraScanner');
}

function CameraView(props: CameraViewProps): ReactElement {
  return createElement(loadCameraScanner().QrCodeScanner, props);
}

function hasPermission(): boolean {
  return loadCameraScanner().hasCameraPermission();
}

export function createCameraService(lifecycle: AppLifecycle): CameraService {
  return {
    CameraView,
    hasPermission,
    async requestPermission() {
      const { requestCameraPermission } = loadCameraScanner();
      return hasPermission() || lifecycle.runPermissionRequest(requestCameraPermission);
    },
    openSystemSettings: () => Linking.openSettings(),
  };
}
