import type { Settings } from '@/types/settings';

import { createSettingsStorage } from './settingsStorage';

const DEFAULT_SETTINGS: Settings = { theme: 'system', transport: 'nfc', clipboardClearSeconds: 30 };
const CHANGED_SETTINGS: Settings = { theme: 'dark', transport: 'reader', clipboardClearSeconds: 0 };
const STORAGE_ERROR = new Error('The storage is unavailable');

function createStorage(items: Record<string, string> = {}) {
  return createSettingsStorage({
    getItem: async (key) => items[key] ?? null,
    setItem: async (key, value) => {
      items[key] = value;
    },
  });
}

function createFailingStorage() {
  const rejectCall = () => Promise.reject(STORAGE_ERROR);
  return createSettingsStorage({ getItem: rejectCall, setItem: rejectCall });
}

test('reads the defaults on a first launch', async () => {
  expect(await createStorage().readSettings()).toEqual(DEFAULT_SETTINGS);
});

test.each<Settings>([
  DEFAULT_SETTINGS,
  CHANGED_SETTINGS,
  { theme: 'light', transport: 'nfc', clipboardClearSeconds: 60 },
])('reads back %j', async (settings) => {
  const storage = createStorage();
  await storage.writeSettings(settings);
  expect(await storage.readSettings()).toEqual(settings);
});

// Phones hold this exact key and text. Add a case for a new format; never edit this one.
test('reads what version 1.0.0 stored', async () => {
  const storage = createStorage({
    settings: '{"theme":"dark","transport":"reader","clipboardClearSeconds":60}',
  });
  expect(await storage.readSettings()).toMatchObject({
    theme: 'dark',
    transport: 'reader',
    clipboardClearSeconds: 60,
  });
});

test.each([
  ['theme', 'sepia'],
  ['theme', undefined],
  ['transport', 'bluetooth'],
  ['transport', null],
  ['clipboardClearSeconds', 45],
  ['clipboardClearSeconds', '60'],
])('replaces only %s when its value is %j', async (settingName, value) => {
  const settings = JSON.stringify({ ...CHANGED_SETTINGS, [settingName]: value });
  expect(await createStorage({ settings }).readSettings()).toEqual({
    ...CHANGED_SETTINGS,
    [settingName]: DEFAULT_SETTINGS[settingName],
  });
});

test('drops an unknown setting', async () => {
  const settings = JSON.stringify({ ...CHANGED_SETTINGS, language: 'de' });
  expect(await createStorage({ settings }).readSettings()).toEqual(CHANGED_SETTINGS);
});

test.each(['', '{"theme":"da', 'null', '[]', '7', '"dark"'])(
  'reads the defaults when the stored text is %j',
  async (settings) => {
    expect(await createStorage({ settings }).readSettings()).toEqual(DEFAULT_SETTINGS);
  },
);

test('reads the defaults when the storage fails', async () => {
  expect(await createFailingStorage().readSettings()).toEqual(DEFAULT_SETTINGS);
});

test('rejects when a write fails', async () => {
  await expect(createFailingStorage().writeSettings(DEFAULT_SETTINGS)).rejects.toBe(STORAGE_ERROR);
});
