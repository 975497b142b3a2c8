import type { ReactElement } from 'react';

import { SettingPicker } from '@/components/settings/SettingPicker';

export default function ThemeRoute(): ReactElement {
  return <SettingPicker name="theme" />;
}
