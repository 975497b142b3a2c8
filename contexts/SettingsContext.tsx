import {
  createContext,
  type PropsWithChildren,
  type ReactElement,
  useEffect,
  useMemo,
  useState,
} from 'react';

import { useRequiredContext } from '@/hooks/useRequiredContext';
import type { Settings } from '@/types/settings';

import { useServices } from './ServicesContext';
import { useToast } from './ToastContext';

interface SettingsContextValue {
  settings: Settings;
  updateSettings(changes: Partial<Settings>): void;
}

const SettingsContext = createContext<SettingsContextValue | null>(null);

/** Renders nothing until the stored settings are read, so the first frame has the right theme. */
export function SettingsProvider({ children }: PropsWithChildren): ReactElement | null {
  const { settingsStorage } = useServices();
  const { showToast } = useToast();
  const [settings, setSettings] = useState<Settings | null>(null);

  useEffect(() => {
    void settingsStorage.readSettings().then(setSettings);
  }, [settingsStorage]);

  const value = useMemo<SettingsContextValue | null>(
    () =>
      settings && {
        settings,
        updateSettings(changes) {
          const newSettings = { ...settings, ...changes };
          setSettings(newSettings);
          settingsStorage.writeSettings(newSettings).catch(() => {
            showToast({
              title: 'Could not save',
              detail: 'This lasts until Lazuli closes',
              isError: true,
            });
          });
        },
      },
    [settings, settingsStorage, showToast],
  );

  return value && <SettingsContext value={value}>{children}</SettingsContext>;
}

export function useSettings(): SettingsContextValue {
  return useRequiredContext(SettingsContext, 'SettingsProvider');
}
