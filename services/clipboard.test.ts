import { getStringAsync } from 'expo-clipboard';

import { secureClipboardModule } from '@/modules/secure-clipboard';

import { clipboardService } from './clipboard';

jest.mock('expo-clipboard', () => ({ getStringAsync: jest.fn() }));
jest.mock('@/modules/secure-clipboard', () => ({
  secureClipboardModule: { copySensitiveText: jest.fn() },
}));

const copySensitiveText = jest.mocked(secureClipboardModule.copySensitiveText);

beforeEach(() => {
  jest.resetAllMocks();
});

test.each([0, 30, 60] as const)('copies a code as sensitive with a %i s delay', async (delay) => {
  await clipboardService.copyCode('007081', delay);

  expect(copySensitiveText.mock.calls).toEqual([['007081', delay]]);
});

test('rejects when the native copy fails', async () => {
  copySensitiveText.mockRejectedValue(new Error('Clipboard unavailable'));

  await expect(clipboardService.copyCode('007081', 30)).rejects.toThrow('Clipboard unavailable');
});

test('reads the clipboard text', async () => {
  jest.mocked(getStringAsync).mockResolvedValue('otpauth://totp/Example');

  await expect(clipboardService.readText()).resolves.toBe('otpauth://totp/Example');
});
