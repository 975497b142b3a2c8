import { getStringAsync } from 'expo-clipboard';

import { secureClipboardModule } from '@/modules/secure-clipboard';
import type { ClipboardService } from '@/types/appServices';

export const clipboardService: ClipboardService = {
  // expo-clipboard can neither mark a clip as sensitive nor expire it.
  copyCode: (code, clearDelaySeconds) =>
    secureClipboardModule.copySensitiveText(code, clearDelaySeconds),
  readText: () => getStringAsync(),
};
