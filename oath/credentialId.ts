import { hex } from '@scure/base';

import type { AccountDraft, AccountLabel, OtpType } from '@/types/account';

import { DEFAULT_PERIOD } from './timeStep';
import { areBytesEqual } from '../utils/bytes';

export const MAX_CREDENTIAL_ID_BYTES = 64;
const PERIOD_PREFIX = /^(\d+)\//;
/** Yubico's Android library reads a larger prefix as part of the name. */
const MAX_PERIOD_PREFIX = 2 ** 31 - 1;

const textEncoder = new TextEncoder();
const textDecoder = new TextDecoder('utf-8', { ignoreBOM: true });

type CredentialIdFields = Pick<AccountDraft, 'issuer' | 'name' | 'type' | 'period'>;

export interface ParsedCredentialId extends AccountLabel {
  credentialId: string;
  period: number | null;
}

export function formatCredentialId({ issuer, name, type, period }: CredentialIdFields): string {
  const label = issuer ? `${issuer}:${name}` : name;
  // Without "30/", a 30 s account labelled "15/x" would read back with a period of 15.
  const needsPrefix = type === 'totp' && (period !== DEFAULT_PERIOD || PERIOD_PREFIX.test(label));
  return needsPrefix ? `${period}/${label}` : label;
}

export function encodeCredentialId(fields: CredentialIdFields): Uint8Array {
  return textEncoder.encode(formatCredentialId(fields));
}

function splitPeriod(text: string): { period: number; label: string } {
  const match = PERIOD_PREFIX.exec(text);
  const period = Number(match?.[1]);
  return match && period > 0 && period <= MAX_PERIOD_PREFIX
    ? { period, label: text.slice(match[0].length) }
    : { period: DEFAULT_PERIOD, label: text };
}

function splitLabel(label: string): AccountLabel {
  const colonIndex = label.indexOf(':');
  return colonIndex > 0
    ? { issuer: label.slice(0, colonIndex), name: label.slice(colonIndex + 1) }
    : { issuer: '', name: label };
}

export function parseCredentialId(rawCredentialId: Uint8Array, type: OtpType): ParsedCredentialId {
  const text = textDecoder.decode(rawCredentialId);
  const { period, label } = type === 'totp' ? splitPeriod(text) : { period: null, label: text };
  // Different invalid UTF-8 sequences decode to the same text. The suffix keeps such IDs distinct.
  const isValidUtf8 = areBytesEqual(textEncoder.encode(text), rawCredentialId);
  const credentialId = isValidUtf8 ? text : `${text}#${hex.encode(rawCredentialId)}`;
  return { credentialId, period, ...splitLabel(label) };
}

/** Steam codes use an alphabet of their own, so the decimal code of such an account is wrong. */
export function isSteamAccount({ issuer, type }: { issuer: string; type: OtpType }): boolean {
  return type === 'totp' && issuer === 'Steam';
}
