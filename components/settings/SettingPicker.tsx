import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';

import { AppIcon } from '@/components/ui/AppIcon';
import { AppText } from '@/components/ui/AppText';
import { ScreenFrame } from '@/components/ui/ScreenFrame';
import { useServices } from '@/contexts/ServicesContext';
import { useSettings } from '@/contexts/SettingsContext';

import { ListRow } from './ListRow';
import { SETTING_DESCRIPTIONS, type SettingName } from './settingOptions';

/** A full page with the options of one setting. A choice takes effect at once. */
export function SettingPicker({ name }: { name: SettingName }): ReactElement {
  const { haptics } = useServices();
  const { settings, updateSettings } = useSettings();
  const { title, options } = SETTING_DESCRIPTIONS[name];

  return (
    <ScreenFrame title={title}>
      <ScrollView role="radiogroup" aria-label={title}>
        {options.map(({ value, label, detail }) => {
          const isSelected = value === settings[name];
          return (
            <ListRow
              key={value}
              role="radio"
              aria-checked={isSelected}
              aria-label={`${label}, ${detail}`}
              trailing={isSelected && <AppIcon name="check" color="accent" />}
              onPress={() => {
                haptics.playHaptic('selection');
                updateSettings({ [name]: value });
              }}
            >
              <AppText variant="value" color={isSelected ? 'accent' : 'text'}>
                {label}
              </AppText>
              <AppText variant="detail" color="secondaryText">
                {detail}
              </AppText>
            </ListRow>
          );
        })}
      </ScrollView>
    </ScreenFrame>
  );
}
