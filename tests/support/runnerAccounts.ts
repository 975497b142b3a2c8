import { createHash } from 'node:crypto';

import { FakeOathApplet } from '@/dev/fakeOathApplet';
import { parseCredentialId } from '@/oath/credentialId';

import { computeReferenceCode, createDraft as createReferenceDraft } from './oathReference';

export const PASSWORD = 'ultramarine';
export const TOTP_ID = 'GitHub:alice';
export const MINUTE_ID = '60/Lab Portal:alice';
export const TOUCH_ID = 'AWS:admin';
export const HOTP_ID = 'Harbor Bank:alice';
export const TOUCH_HOTP_ID = 'Door Access:alice';
/** The credential ID of the default draft. No key stores it at first. */
export const NEW_ID = 'Dropbox:alice';

const ACCOUNTS = [
  { id: TOTP_ID },
  { id: MINUTE_ID, algorithm: 'SHA256', digits: 8 },
  { id: TOUCH_ID, requireTouch: true },
  { id: HOTP_ID, type: 'hotp', digits: 8, counter: 5 },
  { id: TOUCH_HOTP_ID, type: 'hotp', requireTouch: true },
];
export const ACCOUNT_IDS = ACCOUNTS.map(({ id }) => id);

function deriveBytes(seed) {
  return Uint8Array.from(createHash('sha1').update(seed).digest());
}

/** Keys of different names store the same credential IDs with different secrets. */
export function createApplet(keyName, { extraIds = [], ...options } = {}) {
  const salt = deriveBytes(keyName).subarray(0, 8);
  const accounts = [...ACCOUNTS, ...extraIds.map((id) => ({ id }))].map((account) => ({
    ...account,
    secret: deriveBytes(`${keyName} ${account.id}`),
  }));
  const applet = new FakeOathApplet({ accounts, salt, ...options });
  return Object.assign(applet, { keyId: Buffer.from(salt).toString('hex') });
}

export function getStoredAccount(applet, credentialId) {
  return applet.getAccounts().find(({ id }) => id === credentialId);
}

/** The account as a read reports it. */
export function getKeyAccount(applet, credentialId) {
  const { type, digits, requireTouch } = getStoredAccount(applet, credentialId);
  const rawCredentialId = new TextEncoder().encode(credentialId);
  return {
    ...parseCredentialId(rawCredentialId, type),
    rawCredentialId,
    type,
    digits,
    requireTouch: requireTouch && type === 'totp',
  };
}

export function createDraft(overrides = {}) {
  return createReferenceDraft({ issuer: 'Dropbox', secret: deriveBytes('draft'), ...overrides });
}

export function computeOtp(storedAccount, counter) {
  return computeReferenceCode(counter, storedAccount);
}

export function computeTotp(storedAccount, unixSeconds) {
  const period = Number(/^(\d+)\//.exec(storedAccount.id)?.[1] ?? 30);
  return computeOtp(storedAccount, Math.floor(unixSeconds / period));
}
