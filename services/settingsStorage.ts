import type { SettingsStorage } from '@/types/appServices';
import type { Settings } from '@/types/settings';

const STORAGE_KEY = 'settings';

/** The part of AsyncStorage that settings use. */
export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
}

function pickAllowedValue<const Value>(
  stored: unknown,
  defaultValue: Value,
  ...otherValues: Value[]
): Value {
  return otherValues.find((value) => value === stored) ?? defaultValue;
}

function toSettings(stored: Partial<Record<keyof Settings, unknown>> | null): Settings {
  return {
    theme: pickAllowedValue(stored?.theme, 'system', 'light', 'dark'),
    transport: pickAllowedValue(stored?.transport, 'nfc', 'reader'),
    clipboardClearSeconds: pickAllowedValue(stored?.clipboardClearSeconds, 30, 0, 60),
  };
}

/** Stores the settings as one JSON object. Each member falls back to its default on its own. */
export function createSettingsStorage(storage: KeyValueStorage): SettingsStorage {
  return {
    async readSettings() {
      try {
        return toSettings(JSON.parse((await storage.getItem(STORAGE_KEY)) ?? 'null'));
      } catch {
        return toSettings(null);
      }
    },
    writeSettings: (settings) => storage.setItem(STORAGE_KEY, JSON.stringify(settings)),
  };
}
