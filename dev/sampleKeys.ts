import { sha1 } from '@noble/hashes/legacy.js';
import { utf8ToBytes } from '@noble/hashes/utils.js';

import { FakeOathApplet, type FakeAccount, type FakeOathAppletOptions } from './fakeOathApplet';

export type SampleKeyName =
  | 'sample'
  | 'empty'
  | 'full'
  | 'locked'
  | 'lockedYubiKey'
  | 'second'
  | 'nfcTap'
  | 'neo'
  | 'unsupported';

export const SAMPLE_PASSWORD = 'ultramarine';
/** The secret of the RFC 4226 test vectors and of the SHA-1 vectors of RFC 6238. */
export const RFC_SECRET: Uint8Array = utf8ToBytes('12345678901234567890');

const FULL_KEY_ACCOUNT_COUNT = 64;
const SALT_LENGTH = 8;

/** Unsorted, as accounts are on a key that was filled over time. */
const SAMPLE_ACCOUNTS = [
  createAccount('GitHub:alice-dev'),
  createAccount('Slack:alice@example.com'),
  createAccount('AWS:admin@example.com', { requireTouch: true }),
  createAccount('15/Office VPN:a.sample'),
  createAccount('Google:alice@example.com', { algorithm: 'SHA256', digits: 8 }),
  createAccount('Harbor Bank:alice@example.com', { type: 'hotp', digits: 8, secret: RFC_SECRET }),
  createAccount('Steam:alice'),
  createAccount('Cloudflare:alice@example.com'),
  createAccount('router-admin'),
  createAccount('PayPal:alice@example.com'),
  createAccount('60/Lab Portal:alice'),
  createAccount('Discord:alice'),
];

const EDGE_CASE_ACCOUNTS = [
  // Three IDs of the maximum length, 64 bytes.
  createAccount('Northern Regional Credit Union:alexandria.montgomery@example.com'),
  createAccount('deployment-automation-service-account@infrastructure.example.com'),
  createAccount('東京国際信用金庫オンライン:山田太郎の個人用'),
  createAccount('示例银行:王小明'),
  createAccount('예시은행:김민준'),
  createAccount('بنك المثال:ليلى'),
  createAccount('בנק לדוגמה:נועה'),
  createAccount('backup-server'),
  createAccount('Seven Digits:alice', { digits: 7 }),
  createAccount('Eight Digits:alice', { algorithm: 'SHA512', digits: 8 }),
  createAccount('Door Access:alice', { type: 'hotp', counter: 5, requireTouch: true }),
  createAccount('Control Characters:alice\u202Emoc.elpmaxe\nsecond line'),
];

const SECOND_KEY_ACCOUNTS = [
  createAccount('GitLab:alice-dev'),
  createAccount('GitHub:alice-dev', { secret: deriveBytes('second key secret') }),
  createAccount('Dropbox:alice@example.com'),
  createAccount('Microsoft:alice@example.com'),
];

const NEO_ACCOUNTS = [
  createAccount('Reddit:alice'),
  createAccount('Fastmail:alice@example.com', { algorithm: 'SHA256' }),
  createAccount('Legacy VPN:a.sample', { type: 'hotp', secret: RFC_SECRET }),
];

/** Each call returns a new applet with the same salt and secrets. */
export const SAMPLE_KEYS: Record<SampleKeyName, () => FakeOathApplet> = {
  sample: () => createApplet('sample', { accounts: SAMPLE_ACCOUNTS }),
  empty: () => createApplet('empty', {}),
  full: () => createApplet('full', { accounts: createFullKeyAccounts() }),
  locked: () =>
    createApplet('locked', { accounts: SAMPLE_ACCOUNTS, password: SAMPLE_PASSWORD, retryLimit: 5 }),
  lockedYubiKey: () =>
    createApplet('lockedYubiKey', { accounts: SAMPLE_ACCOUNTS, password: SAMPLE_PASSWORD }),
  second: () => createApplet('second', { accounts: SECOND_KEY_ACCOUNTS }),
  nfcTap: () => createApplet('nfcTap', { accounts: SAMPLE_ACCOUNTS, touchMode: 'nfcTap' }),
  neo: () => createApplet('neo', { accounts: NEO_ACCOUNTS, firmwareVersion: [1, 0, 2] }),
  unsupported: () => createApplet('unsupported', { hasOathApplet: false }),
};

function createApplet(name: SampleKeyName, options: FakeOathAppletOptions): FakeOathApplet {
  return new FakeOathApplet({ ...options, salt: deriveBytes(name).subarray(0, SALT_LENGTH) });
}

function createFullKeyAccounts(): FakeAccount[] {
  const namedAccounts = [...SAMPLE_ACCOUNTS, ...EDGE_CASE_ACCOUNTS];
  const numberedAccounts = Array.from(
    { length: FULL_KEY_ACCOUNT_COUNT - namedAccounts.length },
    (_, index) => createAccount(`Service ${String(index + 1).padStart(2, '0')}:alice@example.com`),
  );
  return [...namedAccounts, ...numberedAccounts];
}

function createAccount(id: string, overrides: Partial<FakeAccount> = {}): FakeAccount {
  return { id, secret: deriveBytes(id), ...overrides };
}

/** Returns 20 bytes that depend only on `seed`. */
function deriveBytes(seed: string): Uint8Array {
  return sha1(utf8ToBytes(seed));
}
