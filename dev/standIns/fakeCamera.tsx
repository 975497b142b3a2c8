import { type ReactElement, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';

import type { CameraService, CameraViewProps } from '@/types/appServices';
import { createListenerSet } from '@/utils/listenerSet';

export type CameraMode = 'working' | 'denied' | 'absent';

export interface FakeCamera extends CameraService {
  /** Applies the next time that Scan QR opens or the app returns to the foreground. */
  setMode(mode: CameraMode): void;
  /** Holds a QR code with `text` in front of the camera. */
  showCode(text: string): void;
}

/** `simulateBackgroundCycle` simulates leaving the app, during which the user allows the camera. */
export function createFakeCamera(simulateBackgroundCycle: () => void): FakeCamera {
  const scanListeners = createListenerSet<string>();
  let mode: CameraMode = 'working';

  function CameraView({
    isActive,
    isTorchOn,
    onCameraReady,
    onCameraUnavailable,
    onCodeScanned,
  }: CameraViewProps): ReactElement {
    useEffect(() => onCameraReady({ hasTorch: true }), [onCameraReady]);
    useEffect(() => {
      if (mode === 'absent') onCameraUnavailable();
    }, [onCameraUnavailable]);
    useEffect(
      () => (isActive ? scanListeners.subscribe(onCodeScanned) : undefined),
      [isActive, onCodeScanned],
    );

    const backgroundColor = isTorchOn ? '#8B8FA3' : '#4A4E5E';
    return <View testID="camera-view" style={[StyleSheet.absoluteFill, { backgroundColor }]} />;
  }

  return {
    CameraView,
    hasPermission: () => mode !== 'denied',
    requestPermission: async () => mode !== 'denied',
    async openSystemSettings() {
      mode = 'working';
      simulateBackgroundCycle();
    },
    setMode(newMode) {
      mode = newMode;
    },
    showCode: scanListeners.notifyListeners,
  };
}
