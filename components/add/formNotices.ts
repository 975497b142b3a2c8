import { getErrorText } from '@/components/prompt/errorText';
import type { NoticeProps } from '@/components/ui/Notice';
import type { CancelledOutcome } from '@/oath/runner/operationRunner';
import type { TransportKind } from '@/types/keyTransport';

export const CLEARED_NOTICE: NoticeProps = {
  icon: 'shield-check-outline',
  tone: 'accent',
  title: 'Cleared for your safety',
  detail:
    'Lazuli forgets what you entered when you leave the app. Copy the secret first, then fill in the rest.',
};

export const LINK_CLEARED_NOTICE: NoticeProps = {
  ...CLEARED_NOTICE,
  detail: 'Lazuli forgets a link when you leave the app.',
};

/** Explains a write that ended without success. Null when the user simply cancelled it. */
export function getSaveFailureNotice(
  { errorCode, wasWriteSent }: CancelledOutcome,
  transport: TransportKind,
): NoticeProps | null {
  const errorText = errorCode && getErrorText(errorCode, transport);
  if (wasWriteSent && !errorText?.isFinal) {
    return {
      icon: 'alert-circle-outline',
      tone: 'error',
      title: 'The save was interrupted',
      detail:
        'Read your key to see whether the account is on it. The form was cleared for your safety.',
    };
  }
  if (!errorText) return null;
  const { icon, title, detail } = errorText;
  return {
    icon,
    tone: 'error',
    title,
    detail: wasWriteSent ? `${detail} The form was cleared for your safety.` : detail,
  };
}
