import type { CodeResult, KeyAccount } from '@/types/account';
import type { TransportKind } from '@/types/keyTransport';

import { getPlainLabel } from './labelText';
import type { KeyReading } from './operations/readOperation';
import { findCurrentCode } from './timeStep';

export interface ListedAccount {
  account: KeyAccount;
  results: readonly CodeResult[];
}

/** Where a list came from. Generate and delete go back to the same key, the same way. */
export interface KeySource {
  keyId: string;
  transport: TransportKind;
}

/** The accounts of the key that was read last, sorted by issuer and then name. */
export interface CodeList extends KeySource {
  items: readonly ListedAccount[];
}

export type CodeListEvent =
  | { type: 'keyRead'; reading: KeyReading; transport: TransportKind }
  | { type: 'codesGenerated'; keyId: string; credentialId: string; results: CodeResult[] }
  | { type: 'accountDeleted'; keyId: string; credentialId: string }
  /** `reading` is null when the read that follows the PUT failed. */
  | {
      type: 'accountSaved';
      credentialId: string;
      reading: KeyReading | null;
      transport: TransportKind;
    }
  /** A PUT or DELETE was sent, and the key may or may not have applied it. */
  | { type: 'writeInterrupted'; credentialId: string }
  | { type: 'cleared' };

const collator = new Intl.Collator(undefined, { sensitivity: 'base', numeric: true });

/** True when the key gives a code only on an explicit request. */
function requiresGeneration(account: KeyAccount): boolean {
  return account.type === 'hotp' || account.requireTouch;
}

export type RowState = 'ready' | 'needsGeneration' | 'expired' | 'unsupported';

export function getRowState({ account, results }: ListedAccount, unixSeconds: number): RowState {
  if (results.some((result) => result.state === 'error')) return 'unsupported';
  if (findCurrentCode(results, unixSeconds)) return 'ready';
  return requiresGeneration(account) ? 'needsGeneration' : 'expired';
}

function sortAccounts(accounts: KeyAccount[]): KeyAccount[] {
  return accounts
    .map((account) => ({ account, ...getPlainLabel(account) }))
    .sort(
      (left, right) =>
        collator.compare(left.title, right.title) ||
        collator.compare(left.subtitle, right.subtitle),
    )
    .map(({ account }) => account);
}

function groupResults(codes: CodeResult[]): Map<string, CodeResult[]> {
  const resultsById = new Map<string, CodeResult[]>();
  for (const result of codes) {
    resultsById.set(result.credentialId, [...(resultsById.get(result.credentialId) ?? []), result]);
  }
  return resultsById;
}

/** A read returns no code for an HOTP or touch account, so its generated code is carried over. */
function canKeepResults(previous: KeyAccount, current: KeyAccount): boolean {
  return (
    requiresGeneration(current) &&
    previous.type === current.type &&
    previous.digits === current.digits &&
    previous.requireTouch === current.requireTouch
  );
}

function createItems(
  reading: KeyReading,
  previousItems: readonly ListedAccount[],
): ListedAccount[] {
  const resultsById = groupResults(reading.codes);
  const previousById = new Map(previousItems.map((item) => [item.account.credentialId, item]));
  return sortAccounts(reading.accounts).map((account) => {
    const previous = previousById.get(account.credentialId);
    return previous && canKeepResults(previous.account, account)
      ? previous
      : { account, results: resultsById.get(account.credentialId) ?? [] };
  });
}

function omitAccount(list: CodeList, credentialId: string): CodeList {
  const items = list.items.filter((item) => item.account.credentialId !== credentialId);
  return { ...list, items };
}

function applyReading(
  list: CodeList | null,
  reading: KeyReading,
  transport: TransportKind,
): CodeList {
  const previousItems = list?.keyId === reading.keyId ? list.items : [];
  return { keyId: reading.keyId, transport, items: createItems(reading, previousItems) };
}

export function reduceCodeList(list: CodeList | null, event: CodeListEvent): CodeList | null {
  switch (event.type) {
    case 'keyRead':
      return applyReading(list, event.reading, event.transport);
    case 'codesGenerated': {
      if (list?.keyId !== event.keyId) return list;
      const items = list.items.map((item) =>
        item.account.credentialId === event.credentialId
          ? { ...item, results: event.results }
          : item,
      );
      return { ...list, items };
    }
    case 'accountDeleted':
      return list?.keyId === event.keyId ? omitAccount(list, event.credentialId) : list;
    case 'accountSaved':
      if (!event.reading) return null;
      // A code generated from the replaced secret must not be carried over.
      return applyReading(
        list && omitAccount(list, event.credentialId),
        event.reading,
        event.transport,
      );
    case 'writeInterrupted':
      // That account's row may be wrong now, and only a read can tell.
      return list?.items.some((item) => item.account.credentialId === event.credentialId)
        ? null
        : list;
    case 'cleared':
      return null;
  }
}
