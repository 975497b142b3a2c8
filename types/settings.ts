import type { TransportKind } from './keyTransport';

export type ThemePreference = 'system' | 'light' | 'dark';
/** 0 leaves the code on the clipboard. */
export type ClipboardClearSeconds = 0 | 30 | 60;

/** The only record that the app persists. */
export interface Settings {
  theme: ThemePreference;
  transport: TransportKind;
  clipboardClearSeconds: ClipboardClearSeconds;
}
