import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';

import { VERSION_TEXT } from '@/components/settings/appVersion';
import { getOptionLabel, SETTING_DESCRIPTIONS } from '@/components/settings/settingOptions';
import { SettingRow } from '@/components/settings/SettingRow';
import { ScreenFrame } from '@/components/ui/ScreenFrame';
import { useSettings } from '@/contexts/SettingsContext';

const PICKERS = [
  { name: 'theme', href: '/settings/theme' },
  { name: 'transport', href: '/settings/connection' },
  { name: 'clipboardClearSeconds', href: '/settings/clipboard' },
] as const;

export default function SettingsRoute(): ReactElement {
  const { settings } = useSettings();
  return (
    <ScreenFrame title="Settings">
      <ScrollView>
        {PICKERS.map(({ name, href }) => (
          <SettingRow
            key={name}
            label={SETTING_DESCRIPTIONS[name].title}
            value={getOptionLabel(name, settings)}
            onPress={() => router.navigate(href)}
          />
        ))}
        <SettingRow
          label={VERSION_TEXT}
          value="About Lazuli"
          onPress={() => router.navigate('/settings/about')}
        />
      </ScrollView>
    </ScreenFrame>
  );
}
