import type { ReactElement } from 'react';

import { SettingPicker } from '@/components/settings/SettingPicker';

export default function ClipboardRoute(): ReactElement {
  return <SettingPicker name="clipboardClearSeconds" />;
}
