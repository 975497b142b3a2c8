import type { CodeResult, KeyAccount } from '@/types/account';

import { isSteamAccount, parseCredentialId } from './credentialId';
import { KeyError } from './keyError';
import type { CalculateAllEntry } from './responses';
import type { OathSession } from './session';
import { createTotpResult, DEFAULT_PERIOD, getTimeStep, isStepEnding } from './timeStep';

export interface KeyContents {
  accounts: KeyAccount[];
  /** One result per account, followed by a second for the next step when its step is ending. */
  codes: CodeResult[];
}

function createAccount({ rawCredentialId, digits, kind }: CalculateAllEntry): KeyAccount {
  const type = kind === 'hotp' ? 'hotp' : 'totp';
  return {
    ...parseCredentialId(rawCredentialId, type),
    rawCredentialId,
    type,
    digits,
    requireTouch: kind === 'touch',
  };
}

function getInitialState(account: KeyAccount): CodeResult['state'] {
  if (isSteamAccount(account)) return 'error';
  if (account.type === 'hotp') return 'hotpPending';
  return account.requireTouch ? 'needsTouch' : 'ready';
}

function getEntryCode(entry: CalculateAllEntry | undefined): string {
  if (entry?.kind !== 'code') {
    throw new KeyError('malformedResponse', 'CALCULATE ALL responses list different credentials');
  }
  return entry.code;
}

/**
 * Lists every account with one CALCULATE ALL, which serves all accounts of the default period.
 * Another period takes its own CALCULATE. HOTP and touch accounts are never calculated.
 */
export async function readCodes(session: OathSession, unixSeconds: number): Promise<KeyContents> {
  const defaultStep = getTimeStep(unixSeconds, DEFAULT_PERIOD);
  const entries = await session.calculateAll(defaultStep);
  const entriesByStep = new Map([[defaultStep, entries]]);

  async function getDefaultPeriodCode(hexId: string, timeStep: number): Promise<string> {
    const stepEntries = entriesByStep.get(timeStep) ?? (await session.calculateAll(timeStep));
    entriesByStep.set(timeStep, stepEntries);
    return getEntryCode(stepEntries.get(hexId));
  }

  const accounts: KeyAccount[] = [];
  const codes: CodeResult[] = [];
  for (const [hexId, entry] of entries) {
    const account = createAccount(entry);
    const { credentialId, period } = account;
    accounts.push(account);

    const state = getInitialState(account);
    if (state !== 'ready' || period === null) {
      const validFrom = Math.floor(unixSeconds);
      codes.push({ credentialId, code: null, validFrom, validTo: null, state });
      continue;
    }

    const currentStep = getTimeStep(unixSeconds, period);
    const lastStep = isStepEnding(unixSeconds, period) ? currentStep + 1 : currentStep;
    for (let timeStep = currentStep; timeStep <= lastStep; timeStep += 1) {
      const code =
        period === DEFAULT_PERIOD
          ? await getDefaultPeriodCode(hexId, timeStep)
          : await session.calculateCode(account.rawCredentialId, timeStep);
      codes.push(createTotpResult(credentialId, code, timeStep, period));
    }
  }
  return { accounts, codes };
}
