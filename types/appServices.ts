import type { ComponentType } from 'react';

import type { KeyTransport, NfcTransport } from './keyTransport';
import type { ClipboardClearSeconds, Settings, ThemePreference } from './settings';
import type { Unsubscribe } from './subscription';

export interface AppLifecycle {
  isInForeground(): boolean;
  /** Calls `listener` after each change of `isInForeground`. */
  subscribeToForeground(listener: (isInForeground: boolean) => void): Unsubscribe;
  /** False also while a system sheet or dialog covers the app. */
  isActive(): boolean;
  subscribeToActive(listener: () => void): Unsubscribe;
  /** Android pauses the app under a permission dialog. That pause does not count as background. */
  runPermissionRequest<Result>(requestPermission: () => Promise<Result>): Promise<Result>;
}

export interface CameraViewProps {
  isActive: boolean;
  isTorchOn: boolean;
  onCameraReady(capabilities: { hasTorch: boolean }): void;
  /** The phone has no camera, or the camera failed to start. */
  onCameraUnavailable(): void;
  /** Repeats for as long as a QR code is in view. */
  onCodeScanned(text: string): void;
}

export interface CameraService {
  hasPermission(): boolean;
  /** Resolves with false, without a dialog, when the system no longer asks. */
  requestPermission(): Promise<boolean>;
  openSystemSettings(): Promise<void>;
  /** Fills its parent. */
  CameraView: ComponentType<CameraViewProps>;
}

export interface ClipboardService {
  /** Marks the clip as sensitive and restarts the delay after which it is cleared. */
  copyCode(code: string, clearDelaySeconds: ClipboardClearSeconds): Promise<void>;
  readText(): Promise<string>;
}

/** A null member means that the platform does not expose it. */
export interface ClockStatus {
  /** Phone time minus network time; positive when the phone is fast. */
  offsetMs: number | null;
  isAutomaticTimeEnabled: boolean | null;
}

export interface ClockService {
  getClockStatus(): ClockStatus;
  openDateSettings(): Promise<void>;
}

export type HapticEvent = 'contact' | 'success' | 'error' | 'selection';

export interface HapticsService {
  playHaptic(event: HapticEvent): void;
}

export interface SettingsStorage {
  /** Never rejects: a missing or unreadable value is replaced by its default. */
  readSettings(): Promise<Settings>;
  writeSettings(settings: Settings): Promise<void>;
}

export interface SystemAppearance {
  /** Makes system dialogs, the keyboard and `useColorScheme` follow `preference`. */
  setThemePreference(preference: ThemePreference): void;
}

/** Every device capability that the app uses. Each entry point supplies one set. */
export interface AppServices {
  transports: { nfc: NfcTransport; reader: KeyTransport };
  appearance: SystemAppearance;
  camera: CameraService;
  clipboard: ClipboardService;
  clock: ClockService;
  haptics: HapticsService;
  lifecycle: AppLifecycle;
  settingsStorage: SettingsStorage;
}
