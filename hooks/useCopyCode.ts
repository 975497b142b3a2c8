import { useCallback } from 'react';
import { Keyboard } from 'react-native';

import { useRowHighlight } from '@/contexts/RowHighlightContext';
import { useServices } from '@/contexts/ServicesContext';
import { useSettings } from '@/contexts/SettingsContext';
import { useToast } from '@/contexts/ToastContext';
import { findCurrentCode } from '@/oath/timeStep';
import type { CodeResult } from '@/types/account';
import { getUnixSeconds } from '@/utils/clock';

/** Copies the result that is current at the moment of the call, if there is one. */
export function useCopyCode(): (results: readonly CodeResult[]) => Promise<void> {
  const { clipboard, haptics } = useServices();
  const { clipboardClearSeconds } = useSettings().settings;
  const { showToast } = useToast();
  const { highlightRow } = useRowHighlight();

  return useCallback(
    async (results) => {
      const current = findCurrentCode(results, getUnixSeconds());
      if (!current) return;
      Keyboard.dismiss();
      try {
        await clipboard.copyCode(current.code, clipboardClearSeconds);
      } catch {
        haptics.playHaptic('error');
        showToast({ title: 'Could not copy', detail: 'Try again', isError: true });
        return;
      }
      haptics.playHaptic('selection');
      highlightRow({ credentialId: current.credentialId, reason: 'copied' });
      const detail = clipboardClearSeconds > 0 ? `Clears in ${clipboardClearSeconds} s` : undefined;
      showToast({ title: 'Copied', detail });
    },
    [clipboard, clipboardClearSeconds, haptics, highlightRow, showToast],
  );
}
