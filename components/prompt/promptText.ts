import { type DisplayLabel, getDisplayLabel } from '@/oath/labelText';
import type { OperationSubject } from '@/oath/runner/keyOperation';
import type { ActiveOperation, OperationDetails } from '@/oath/runner/operationState';

import { ANTENNA_POSITION } from './antennaPosition';
import { getErrorText } from './errorText';

export interface PromptText {
  title: string;
  detail: string;
}

const TEXT_BY_OPERATION: Record<OperationSubject['kind'], { progress: string; success: string }> = {
  read: { progress: 'Reading your key', success: 'Codes are ready' },
  generate: { progress: 'Getting your code', success: 'Your code is ready' },
  save: { progress: 'Saving to your key', success: 'Saved to your key' },
  delete: { progress: 'Deleting from your key', success: 'Deleted from your key' },
};

/** A read concerns no single account, and shows no text that names one. */
function getSubjectLabel(subject: OperationSubject): DisplayLabel {
  return getDisplayLabel(subject.kind === 'read' ? { issuer: '', name: '' } : subject.label);
}

function getWaitingText({
  subject,
  transport,
  requiresNewDiscovery,
}: OperationDetails): PromptText {
  if (requiresNewDiscovery) {
    return {
      title: 'Lift your key, then hold it again',
      detail: 'A fresh tap counts as the touch.',
    };
  }
  const isNfc = transport === 'nfc';
  const instruction = isNfc
    ? 'Keep it still until you see a check.'
    : 'Lay it flat on the reader, or plug it in.';
  return {
    title: isNfc
      ? `Hold key to the ${ANTENNA_POSITION} of the phone`
      : 'Put your key on the reader',
    detail:
      subject.kind === 'delete'
        ? `This deletes ${getSubjectLabel(subject).title} from the key.`
        : instruction,
  };
}

function getOverwriteText(subject: OperationSubject): PromptText {
  const { title, subtitle } = getSubjectLabel(subject);
  return {
    title: `Replace ${title}?`,
    detail: `This key already has ${subtitle || 'this account'}. Replacing it erases the old secret for good, and its codes stop working.`,
  };
}

export function getPromptText(state: ActiveOperation): PromptText {
  const { subject, transport } = state.details;
  switch (state.status) {
    case 'waiting':
      return getWaitingText(state.details);
    case 'talking':
      return { title: TEXT_BY_OPERATION[subject.kind].progress, detail: 'Keep it still.' };
    case 'awaitingTouch':
      return {
        title: 'Touch your key',
        detail: `Press its button to get the code for ${getSubjectLabel(subject).title}.`,
      };
    case 'needsPassword':
      return {
        title: 'Enter the key’s password',
        detail: 'It is forgotten when you leave the app.',
      };
    case 'needsOverwriteConfirmation':
      return getOverwriteText(subject);
    case 'done':
      return {
        title: TEXT_BY_OPERATION[subject.kind].success,
        detail: 'You can take the key away.',
      };
    case 'failed':
      return getErrorText(state.errorCode, transport);
  }
}

export function getPasswordError(
  state: Extract<ActiveOperation, { status: 'needsPassword' }>,
): string | undefined {
  if (!state.wasRejected) return undefined;
  if (state.retryCount === null) return 'Wrong password';
  return `Wrong password. ${state.retryCount} ${state.retryCount === 1 ? 'try' : 'tries'} left.`;
}

/** The one line that the iOS system sheet shows while it covers the app's own. */
export function getSystemSheetText(state: ActiveOperation): string {
  const passwordError = state.status === 'needsPassword' ? getPasswordError(state) : undefined;
  return passwordError ?? getPromptText(state).title;
}
