import type { Settings } from '@/types/settings';

export type SettingName = keyof Settings;

interface SettingDescription<Value> {
  title: string;
  options: { value: Value; label: string; detail: string }[];
}

export const SETTING_DESCRIPTIONS: { [Name in SettingName]: SettingDescription<Settings[Name]> } = {
  theme: {
    title: 'Theme',
    options: [
      { value: 'system', label: 'System', detail: 'Match your phone' },
      { value: 'light', label: 'Light', detail: 'Always light' },
      { value: 'dark', label: 'Dark', detail: 'Always dark' },
    ],
  },
  transport: {
    title: 'Connection',
    options: [
      { value: 'nfc', label: 'NFC', detail: 'Hold the key to your phone' },
      { value: 'reader', label: 'Card reader', detail: 'Uses NFC while no reader is attached' },
    ],
  },
  clipboardClearSeconds: {
    title: 'Clear clipboard',
    options: [
      { value: 0, label: 'Off', detail: 'A code stays until you copy something else' },
      { value: 30, label: 'After 30 seconds', detail: 'Enough to switch apps and paste' },
      { value: 60, label: 'After 60 seconds', detail: 'More time to paste' },
    ],
  },
};

export function getOptionLabel<Name extends SettingName>(name: Name, settings: Settings): string {
  const { options } = SETTING_DESCRIPTIONS[name];
  return options.find((option) => option.value === settings[name])?.label ?? '';
}
