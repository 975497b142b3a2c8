import { isDeepStrictEqual } from 'node:util';

import { computeOtp, computeTotp, getStoredAccount } from '../support/runnerAccounts';

function checkAccountChange(request, keyId, previousAccount, account) {
  expect((previousAccount ?? account).id).toBe(request.credentialId);
  if (request.kind === 'save') {
    expect(account.secret).toEqual(request.draft.secret);
    if (previousAccount) expect(request.confirmedKeyIds).toContain(keyId);
    return;
  }
  expect(keyId).toBe(request.listedKeyId);
  if (account) {
    expect(request.kind).toBe('generate');
    expect(account.counter - request.initialCounter).toBeLessThanOrEqual(request.attemptCount);
  } else {
    expect(request.kind).toBe('delete');
  }
}

/**
 * An exchange changes only the requested account. An overwrite needs a confirmation for that key,
 * a deletion needs the listed key, and a counter advances at most once per explicit attempt.
 */
export function checkStorageChange(request, applet, previousAccounts) {
  const accounts = applet.getAccounts();
  for (const id of new Set([...previousAccounts, ...accounts].map((account) => account.id))) {
    const previousAccount = previousAccounts.find((account) => account.id === id);
    const account = accounts.find((account) => account.id === id);
    if (!isDeepStrictEqual(previousAccount, account)) {
      checkAccountChange(request, applet.keyId, previousAccount, account);
    }
  }
}

function checkCode(applet, { credentialId, code, validFrom, validTo }) {
  const account = getStoredAccount(applet, credentialId);
  if (account.type === 'hotp') {
    expect(code).toBe(computeOtp(account, account.counter - 1));
  } else {
    expect(code).toBe(computeTotp(account, validFrom));
    expect(code).toBe(computeTotp(account, validTo - 1));
  }
}

function checkReading(applet, { keyId, accounts, codes }) {
  const storedAccounts = applet.getAccounts();
  const readyCodes = codes.filter(({ code }) => code !== null);
  expect(keyId).toBe(applet.keyId);
  expect(accounts.map(({ credentialId }) => credentialId)).toEqual(
    storedAccounts.map(({ id }) => id),
  );
  expect([...new Set(readyCodes.map(({ credentialId }) => credentialId))]).toEqual(
    storedAccounts
      .filter(({ type, requireTouch }) => type === 'totp' && !requireTouch)
      .map(({ id }) => id),
  );
  readyCodes.forEach((result) => checkCode(applet, result));
}

/** A success is complete and true of the key that answered last. */
export function checkOutcome({ kind, credentialId, draft, listedKeyId, applet, outcome }) {
  if (outcome.status !== 'succeeded') return;
  const { result } = outcome;
  if (kind === 'read') {
    checkReading(applet, result);
  } else if (kind === 'save') {
    expect(getStoredAccount(applet, credentialId).secret).toEqual(draft.secret);
    if (result) checkReading(applet, result);
  } else if (kind === 'generate') {
    expect(applet.keyId).toBe(listedKeyId);
    expect(result).not.toHaveLength(0);
    result.forEach((codeResult) => checkCode(applet, codeResult));
  } else {
    expect(applet.keyId).toBe(listedKeyId);
    expect(getStoredAccount(applet, credentialId)).toBeUndefined();
  }
}
