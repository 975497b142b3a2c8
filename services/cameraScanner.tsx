import { type ReactElement, useEffect, useEffectEvent, useState } from 'react';
import { StyleSheet } from 'react-native';
import {
  Camera,
  type CameraRuntimeError,
  useCameraDevice,
  useCameraDevices,
  useCodeScanner,
} from 'react-native-vision-camera';

import type { CameraViewProps } from '@/types/appServices';

/** On Android the device list can be empty at first and arrive in an event. */
const DEVICE_LIST_TIMEOUT_MS = 2000;

/** CameraX reopens the camera by itself after these errors. */
const RECOVERABLE_ERROR_CODES = [
  'session/recoverable-error',
  'device/camera-already-in-use',
  'system/max-cameras-in-use',
];

type StreamState = 'starting' | 'streaming' | 'stopped';

/**
 * Only `granted` is meaningful: Android reports `denied` both before the first request and after
 * a permanent refusal.
 */
export function hasCameraPermission(): boolean {
  return Camera.getCameraPermissionStatus() === 'granted';
}

export async function requestCameraPermission(): Promise<boolean> {
  // Android rejects the request while no activity exists.
  const result = await Camera.requestCameraPermission().catch(() => 'denied');
  return result === 'granted';
}

function isFatalError(error: CameraRuntimeError, streamState: StreamState): boolean {
  if (error.code === 'unknown/unknown') {
    // After the first start, this is one undecodable frame (Android) or a session restart (iOS).
    return streamState === 'starting';
  }
  return !RECOVERABLE_ERROR_CODES.includes(error.code);
}

export function QrCodeScanner({
  isActive,
  isTorchOn,
  onCameraReady,
  onCameraUnavailable,
  onCodeScanned,
}: CameraViewProps): ReactElement | null {
  const [streamState, setStreamState] = useState<StreamState>('starting');
  const backDevice = useCameraDevice('back');
  const [firstDevice] = useCameraDevices();
  const device = backDevice ?? firstDevice;

  // The hook returns the same object on every render, so the session is not reconfigured.
  const codeScanner = useCodeScanner({
    codeTypes: ['qr'],
    onCodeScanned(codes) {
      for (const { value } of codes) {
        if (value) {
          onCodeScanned(value);
        }
      }
    },
  });

  const reportMissingDevice = useEffectEvent(onCameraUnavailable);
  useEffect(() => {
    if (device !== undefined) {
      return;
    }
    const timeoutId = setTimeout(() => reportMissingDevice(), DEVICE_LIST_TIMEOUT_MS);
    return () => clearTimeout(timeoutId);
  }, [device]);

  if (device === undefined) {
    return null;
  }

  // Android drops a torch request that precedes the start of the stream.
  const canUseTorch = device.hasTorch && isActive && streamState === 'streaming';

  return (
    <Camera
      style={StyleSheet.absoluteFill}
      // Unlike the default surface view, a texture view can be clipped and drawn over.
      androidPreviewViewType="texture-view"
      device={device}
      isActive={isActive}
      torch={canUseTorch && isTorchOn ? 'on' : 'off'}
      codeScanner={codeScanner}
      onInitialized={() => onCameraReady({ hasTorch: device.hasTorch })}
      onStarted={() => setStreamState('streaming')}
      onStopped={() => setStreamState('stopped')}
      onError={(error) => {
        if (isFatalError(error, streamState)) {
          onCameraUnavailable();
        }
      }}
    />
  );
}
