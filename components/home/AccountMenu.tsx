import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';

import { AccountAvatar } from '@/components/ui/AccountAvatar';
import { AppText } from '@/components/ui/AppText';
import { PillButton } from '@/components/ui/PillButton';
import { Sheet } from '@/components/ui/Sheet';
import { getDisplayLabel } from '@/oath/labelText';
import { BUTTON_GAP } from '@/theme/metrics';
import type { KeyAccount } from '@/types/account';

interface AccountMenuProps {
  account: KeyAccount | null;
  onDelete(account: KeyAccount): void;
  onDismiss(): void;
}

function describeCodeOptions({ type, digits, period, requireTouch }: KeyAccount): string {
  return [type.toUpperCase(), `${digits} digits`, period && `${period} s`, requireTouch && 'Touch']
    .filter(Boolean)
    .join(' · ');
}

export function AccountMenu({ account, onDelete, onDismiss }: AccountMenuProps): ReactElement {
  return (
    <Portal>
      <Sheet
        value={account}
        onDismiss={onDismiss}
        closesOnBackdropPress
        renderContent={(visibleAccount) => (
          <View style={styles.content}>
            <AccountSummary account={visibleAccount} />
            <PillButton
              label="Delete"
              icon="trash-can-outline"
              variant="destructive"
              onPress={() => onDelete(visibleAccount)}
            />
            <PillButton label="Cancel" variant="text" onPress={onDismiss} />
          </View>
        )}
      />
    </Portal>
  );
}

/** The label in full, since a row may have truncated it. */
function AccountSummary({ account }: { account: KeyAccount }): ReactElement {
  const { title, subtitle } = getDisplayLabel(account);
  return (
    <View style={styles.summary}>
      <AccountAvatar label={account} size={56} />
      <View style={styles.texts}>
        <AppText variant="title" role="heading">
          {title}
        </AppText>
        {subtitle !== '' && <AppText>{subtitle}</AppText>}
        <AppText variant="detail" color="secondaryText">
          {describeCodeOptions(account)}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  content: { gap: BUTTON_GAP },
  summary: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 16,
    paddingTop: 12,
    paddingBottom: 16,
  },
  texts: { flex: 1 },
});
