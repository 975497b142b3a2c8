import type { ReactElement } from 'react';

import { AppIcon } from '@/components/ui/AppIcon';
import { AppText } from '@/components/ui/AppText';

import { ListRow } from './ListRow';

interface SettingRowProps {
  label: string;
  value: string;
  onPress(): void;
}

/** A label over its value, which opens a page. */
export function SettingRow({ label, value, onPress }: SettingRowProps): ReactElement {
  return (
    <ListRow
      role="button"
      aria-label={`${label}, ${value}`}
      onPress={onPress}
      trailing={<AppIcon name="chevron-right" color="secondaryText" />}
    >
      <AppText variant="detail" color="secondaryText">
        {label}
      </AppText>
      <AppText variant="value">{value}</AppText>
    </ListRow>
  );
}
