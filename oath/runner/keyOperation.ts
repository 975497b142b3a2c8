import type { AccountLabel } from '@/types/account';

import type { OathSession } from '../session';

/** What the prompt tells the user that the operation is for. It holds no secret. */
export type OperationSubject =
  { kind: 'read' } | { kind: 'generate' | 'save' | 'delete'; label: AccountLabel };

export interface OperationContext {
  getUnixSeconds(): number;
  /** The only key on which a save may replace an account. */
  overwriteKeyId: string | null;
  /** Shows the touch prompt if `calculation` stays pending, and reports whether it did. */
  watchForTouch(calculation: Promise<string>): Promise<{ code: string; didWaitForTouch: boolean }>;
  reportWriteSent(): void;
}

export interface KeyOperation<Result> {
  subject: OperationSubject;
  /** Any other key is refused before it is unlocked. Null accepts every key. */
  requiredKeyId: string | null;
  /** Runs on an unlocked session, once per attempt. */
  execute(session: OathSession, context: OperationContext): Promise<Result>;
}

/** A key waits this long for its button. */
export const TOUCH_WINDOW_MS = 15_000;
