import { memo, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

import { AccountAvatar } from '@/components/ui/AccountAvatar';
import { AppIcon } from '@/components/ui/AppIcon';
import { AppText } from '@/components/ui/AppText';
import type { HighlightReason } from '@/contexts/RowHighlightContext';
import { useClockValue } from '@/hooks/useClockValue';
import { useColors } from '@/hooks/useColors';
import { getRowState, type ListedAccount, type RowState } from '@/oath/codeList';
import { getDisplayLabel } from '@/oath/labelText';
import { findCurrentCode } from '@/oath/timeStep';
import { AVATAR_SIZE, MIN_TOUCH_TARGET, SCREEN_MARGIN } from '@/theme/metrics';
import { TYPOGRAPHY } from '@/theme/typography';
import type { KeyAccount } from '@/types/account';

import { RowIndicator } from './RowIndicator';
import { ROW_STATUS_TEXT, spellCodeDigits } from './rowText';
import { RowCode, RowStatus } from './RowValue';

const VERTICAL_PADDING = 12;
const AVATAR_GAP = 16;
const INDICATOR_INSET = SCREEN_MARGIN - 5;
const DELETE_ACTIONS = [{ name: 'delete', label: 'Delete' }];
const HINT_BY_STATE: Record<RowState, string> = {
  ready: 'Copies the code',
  needsGeneration: 'Asks your key for a code',
  expired: 'Reads your key again',
  unsupported: 'Opens the menu',
};

/** Every row has this height in every state, so the list never shifts under a finger. */
export function useRowHeight(): number {
  const { fontScale } = useWindowDimensions();
  const textHeight = TYPOGRAPHY.label.lineHeight + TYPOGRAPHY.code.lineHeight;
  return 2 * VERTICAL_PADDING + Math.ceil(textHeight * Math.max(fontScale, 1));
}

export interface RowActions {
  pressRow(item: ListedAccount): void;
  generateCode(account: KeyAccount): void;
  openMenu(account: KeyAccount): void;
  requestDelete(account: KeyAccount): void;
}

interface AccountRowProps {
  item: ListedAccount;
  highlight: HighlightReason | null;
  actions: RowActions;
}

export const AccountRow = memo(function AccountRow({
  item,
  highlight,
  actions,
}: AccountRowProps): ReactElement {
  const { account, results } = item;
  const colors = useColors();
  const height = useRowHeight();
  const rowState = useClockValue((unixSeconds) => getRowState(item, unixSeconds));
  const currentCode = useClockValue((unixSeconds) => findCurrentCode(results, unixSeconds));
  const { title, subtitle } = getDisplayLabel(account);
  const isExpired = rowState === 'expired';
  const isHotp = account.type === 'hotp';
  const accessibilityLabel = [
    title,
    subtitle,
    account.requireTouch && 'requires touch',
    currentCode && spellCodeDigits(currentCode.code),
    rowState !== 'ready' && ROW_STATUS_TEXT[rowState],
  ].filter(Boolean);
  const indicator = (
    <RowIndicator
      account={account}
      rowState={rowState}
      currentCode={currentCode}
      isCopied={highlight === 'copied'}
    />
  );

  return (
    <View style={[{ height }, highlight && { backgroundColor: colors.container }]}>
      <TouchableRipple
        role="button"
        aria-label={accessibilityLabel.join(', ')}
        accessibilityHint={HINT_BY_STATE[rowState]}
        accessibilityActions={DELETE_ACTIONS}
        onAccessibilityAction={() => actions.requestDelete(account)}
        onPress={() => actions.pressRow(item)}
        onLongPress={() => actions.openMenu(account)}
        style={styles.pressArea}
      >
        <View style={styles.content}>
          <AccountAvatar label={account} isDimmed={isExpired} />
          <View style={styles.texts}>
            <View style={styles.labelLine}>
              <AppText
                variant="label"
                color={isExpired ? 'expiredText' : 'text'}
                numberOfLines={1}
                style={subtitle ? styles.issuer : styles.name}
              >
                {title}
              </AppText>
              {subtitle !== '' && (
                <AppText
                  variant="detail"
                  color={isExpired ? 'expiredText' : 'secondaryText'}
                  numberOfLines={1}
                  style={styles.name}
                >
                  {subtitle}
                </AppText>
              )}
              {account.requireTouch && currentCode && (
                <AppIcon name="hand-back-right-outline" size={16} color="secondaryText" />
              )}
            </View>
            <View style={styles.valueLine}>
              {currentCode && <RowCode result={currentCode} />}
              {rowState !== 'ready' && <RowStatus rowState={rowState} />}
            </View>
          </View>
        </View>
      </TouchableRipple>
      {/* A sibling of the row's button, so that a screen reader can reach it separately. */}
      <View style={[styles.indicatorSlot, !isHotp && styles.passThrough]}>
        {isHotp ? (
          <TouchableRipple
            borderless
            role="button"
            aria-label={`Generate a new code for ${[title, subtitle].filter(Boolean).join(', ')}`}
            onPress={() => actions.generateCode(account)}
            style={styles.indicator}
          >
            {indicator}
          </TouchableRipple>
        ) : (
          <View style={styles.indicator}>{indicator}</View>
        )}
      </View>
      <View style={[styles.divider, { backgroundColor: colors.divider }]} />
    </View>
  );
});

const styles = StyleSheet.create({
  pressArea: { flex: 1 },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: AVATAR_GAP,
    paddingLeft: SCREEN_MARGIN,
    paddingRight: INDICATOR_INSET + MIN_TOUCH_TARGET + 2,
  },
  // The reduced padding leaves the code slack for pixel rounding.
  texts: {
    flex: 1,
    alignSelf: 'stretch',
    paddingTop: VERTICAL_PADDING - 1,
    paddingBottom: VERTICAL_PADDING - 3,
  },
  labelLine: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  issuer: { flexShrink: 0, maxWidth: '60%' },
  name: { flexShrink: 1 },
  valueLine: { flex: 1, justifyContent: 'center' },
  indicatorSlot: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    right: INDICATOR_INSET,
    justifyContent: 'center',
  },
  passThrough: { pointerEvents: 'none' },
  indicator: {
    width: MIN_TOUCH_TARGET,
    height: MIN_TOUCH_TARGET,
    borderRadius: MIN_TOUCH_TARGET / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
  divider: {
    position: 'absolute',
    left: SCREEN_MARGIN + AVATAR_SIZE + AVATAR_GAP,
    right: SCREEN_MARGIN,
    bottom: 0,
    height: 1,
  },
});
