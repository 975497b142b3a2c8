import type { ReactElement } from 'react';

import { SettingPicker } from '@/components/settings/SettingPicker';

export default function ConnectionRoute(): ReactElement {
  return <SettingPicker name="transport" />;
}
