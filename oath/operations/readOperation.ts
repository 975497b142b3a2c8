import { type KeyContents, readCodes } from '../readCodes';
import type { KeyOperation, OperationContext } from '../runner/keyOperation';
import type { OathSession } from '../session';

export interface KeyReading extends KeyContents {
  keyId: string;
}

export async function readKey(
  session: OathSession,
  context: OperationContext,
): Promise<KeyReading> {
  return { keyId: session.keyId, ...(await readCodes(session, context.getUnixSeconds())) };
}

export function createReadOperation(): KeyOperation<KeyReading> {
  return { subject: { kind: 'read' }, requiredKeyId: null, execute: readKey };
}
