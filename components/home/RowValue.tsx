import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { useClockValue } from '@/hooks/useClockValue';
import type { RowState } from '@/oath/codeList';
import { EXPIRY_MARGIN_SECONDS, type ReadyCode } from '@/oath/timeStep';

import { groupCodeDigits, ROW_STATUS_TEXT } from './rowText';

// Enlarged text shrinks to the row's width instead of being cut.
const FIT_TO_WIDTH_PROPS = { numberOfLines: 1, adjustsFontSizeToFit: true };

export function RowCode({ result: { code, validTo } }: { result: ReadyCode }): ReactElement {
  const isExpiring = useClockValue(
    (unixSeconds) => validTo !== null && validTo - unixSeconds <= EXPIRY_MARGIN_SECONDS,
  );
  return (
    <AppText variant="code" color={isExpiring ? 'warning' : 'accent'} {...FIT_TO_WIDTH_PROPS}>
      {groupCodeDigits(code)}
    </AppText>
  );
}

export function RowStatus({ rowState }: { rowState: Exclude<RowState, 'ready'> }): ReactElement {
  if (rowState === 'unsupported') {
    return (
      <AppText variant="detail" color="secondaryText" numberOfLines={2} adjustsFontSizeToFit>
        {ROW_STATUS_TEXT.unsupported}
      </AppText>
    );
  }
  const isExpired = rowState === 'expired';
  return (
    <AppText
      variant="header"
      color={isExpired ? 'expiredText' : 'accent'}
      style={isExpired && styles.expired}
      {...FIT_TO_WIDTH_PROPS}
    >
      {ROW_STATUS_TEXT[rowState]}
    </AppText>
  );
}

const styles = StyleSheet.create({
  expired: { fontWeight: '400' },
});
