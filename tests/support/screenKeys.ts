// Keys for screen tests, and their codes from node:crypto, which shares nothing with the app.
import { FakeOathApplet } from '@/dev/fakeOathApplet';

import { computeReferenceCode } from './oathReference';

/** The secret of RFC 4226, appendix D. */
export const RFC_SECRET = Buffer.from('12345678901234567890');
export const RFC_SECRET_BASE32 = 'GEZDGNBVGY3TQOJQGEZDGNBVGY3TQOJQ';
/** The last 8 digits of the truncated values of RFC 4226, appendix D, indexed by counter. */
export const RFC_HOTP_CODES = ['84755224', '94287082', '37359152'];
export const PASSWORD = 'correct horse';

export function createAccount(id, overrides = {}) {
  return { id, secret: Buffer.from(`secret of ${id}`.slice(0, 64)), ...overrides };
}

export const TOTP_ACCOUNT = createAccount('GitHub:alice');
export const OTHER_TOTP_ACCOUNT = createAccount('Slack:bob');
export const TOUCH_ACCOUNT = createAccount('AWS:admin', { requireTouch: true });
export const HOTP_ACCOUNT = createAccount('Bank:carol', {
  type: 'hotp',
  digits: 8,
  secret: RFC_SECRET,
});

/** The account that `NEW_ACCOUNT_LINK` describes. */
export const NEW_ACCOUNT = createAccount('Dropbox:dave', { secret: RFC_SECRET });
export const NEW_ACCOUNT_LINK = `otpauth://totp/Dropbox:dave?secret=${RFC_SECRET_BASE32}`;

/** Each applet has its own salt, so two calls give two different keys. */
export function createApplet(accounts = [], options = {}) {
  return new FakeOathApplet({ accounts, ...options });
}

export function createNumberedAccounts(accountCount) {
  return Array.from({ length: accountCount }, (_, index) =>
    createAccount(`Service ${index + 1}:user`),
  );
}

export function getStoredIds(applet) {
  return applet.getAccounts().map((account) => account.id);
}

export { getStoredAccount } from './runnerAccounts';

/** The RFC 6238 code of `account`, by default at the current time of the fake clock. */
export function calculateTotp(
  { secret, algorithm = 'SHA1', digits = 6, period = 30 },
  unixSeconds = Date.now() / 1000,
) {
  return computeReferenceCode(Math.floor(unixSeconds / period), { secret, algorithm, digits });
}
