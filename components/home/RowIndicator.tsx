import type { ReactElement } from 'react';

import { AppIcon } from '@/components/ui/AppIcon';
import { CountdownRing } from '@/components/ui/CountdownRing';
import { IconBadge } from '@/components/ui/IconBadge';
import type { RowState } from '@/oath/codeList';
import type { CodeResult, KeyAccount } from '@/types/account';

const INDICATOR_SIZE = 38;

interface RowIndicatorProps {
  account: KeyAccount;
  rowState: RowState;
  currentCode: CodeResult | undefined;
  isCopied: boolean;
}

/** What a row shows at its trailing edge. */
export function RowIndicator({
  account,
  rowState,
  currentCode,
  isCopied,
}: RowIndicatorProps): ReactElement {
  if (isCopied) return <IconBadge icon="check" tone="success" size={INDICATOR_SIZE} />;
  if (account.type === 'hotp') return <IconBadge icon="refresh" size={INDICATOR_SIZE} />;
  if (currentCode?.validTo) {
    return (
      <CountdownRing
        endsAt={currentCode.validTo}
        durationSeconds={currentCode.validTo - currentCode.validFrom}
        size={INDICATOR_SIZE}
        strokeWidth={3}
      />
    );
  }
  if (rowState === 'needsGeneration') {
    return <IconBadge icon="hand-back-right-outline" size={INDICATOR_SIZE} />;
  }
  const icon = rowState === 'expired' ? 'timer-sand-complete' : 'alert-circle-outline';
  return <AppIcon name={icon} size={22} color="expiredText" />;
}
