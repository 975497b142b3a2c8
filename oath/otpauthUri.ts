import type { AccountDraft, AccountLabel } from '@/types/account';

import {
  type FieldResult,
  MAX_INPUT_LENGTH,
  parseAlgorithm,
  parseCounter,
  parseDigits,
  parsePeriod,
  parseSecret,
} from './fieldRules';
import { DEFAULT_PERIOD } from './timeStep';

type ParameterName = 'secret' | 'digits' | 'algorithm' | 'period' | 'counter';

export interface OtpauthFailure {
  ok: false;
  field: 'link' | ParameterName;
  /** Shown to the user. It never quotes the link. */
  message: string;
}

export type OtpauthResult = { ok: true; draft: AccountDraft } | OtpauthFailure;

export const LINK_TOO_LONG_MESSAGE = 'Link is too long. A setup link has at most 4,096 characters.';

const LINK_PATTERN = /^otpauth:\/\/(totp|hotp)\/([^?]*)\??([^]*)$/i;
const UNSUPPORTED_ENCODERS = /^(steam|yandex)$/i;

/** True for any otpauth link, also one that this app refuses. */
export function hasOtpauthScheme(text: string): boolean {
  return /^\s*otpauth(-migration)?:/i.test(text);
}

function refuseLink(message: string): OtpauthFailure {
  return { ok: false, field: 'link', message };
}

function describeInvalidPrefix(text: string): string {
  if (text === '') return 'Paste the setup link first';
  if (/^otpauth-migration:/i.test(text)) {
    return 'This is a Google Authenticator export. Get a new setup code from each service instead.';
  }
  if (/^otpauth:\/\/steam\//i.test(text)) return 'Steam codes are not supported';
  if (parseSecret(text).ok) {
    return 'This looks like a secret, not a link. Go back and choose Enter manually.';
  }
  return 'Link must start with otpauth://totp/ or otpauth://hotp/';
}

/** Returns every value of each parameter, percent-decoded, under its lowercase name. */
function parseQuery(query: string): Map<string, string[]> {
  const normalizedQuery = query.replace(/&amp;/gi, '&').replace(/%(?![0-9a-f]{2})/gi, '%25');
  const valuesByName = new Map<string, string[]>();
  new URLSearchParams(normalizedQuery).forEach((value, rawName) => {
    const name = rawName.trim().toLowerCase();
    valuesByName.set(name, [...(valuesByName.get(name) ?? []), value]);
  });
  return valuesByName;
}

/** A label decodes like a query value, except that "+" and "&" are literal. */
function decodeLabel(encodedLabel: string): string {
  const query = `label=${encodedLabel.replace(/[+&]/g, encodeURIComponent)}`;
  return parseQuery(query).get('label')?.[0] ?? '';
}

function splitLabel(label: string, issuerParameter: string): AccountLabel {
  const startsWithIssuer = issuerParameter !== '' && label.startsWith(`${issuerParameter}:`);
  const colonIndex = startsWithIssuer ? issuerParameter.length : label.indexOf(':');
  const labelIssuer = colonIndex < 0 ? '' : label.slice(0, colonIndex).trim();
  return { issuer: issuerParameter || labelIssuer, name: label.slice(colonIndex + 1).trim() };
}

function parseParameter<Value>(
  parameters: Map<string, string[]>,
  field: ParameterName,
  defaultText: string,
  parseText: (text: string) => FieldResult<Value>,
): { ok: true; value: Value } | OtpauthFailure {
  const [text = defaultText, ...repetitions] = parameters.get(field) ?? [];
  if (repetitions.some((repetition) => repetition !== text)) {
    return { ok: false, field, message: `Link has two different values for ${field}` };
  }
  const result = parseText(text);
  return result.ok ? result : { ...result, field };
}

/** `URL` is not used: it drops the query after a "#", and its errors quote the secret. */
export function parseOtpauthUri(uri: string): OtpauthResult {
  if (uri.length > MAX_INPUT_LENGTH) return refuseLink(LINK_TOO_LONG_MESSAGE);
  const text = uri.trim();
  const [, type, encodedLabel = '', query = ''] = LINK_PATTERN.exec(text) ?? [];
  if (!type) return refuseLink(describeInvalidPrefix(text));
  if (/otpauth:\/\/[th]otp\//i.test(query)) return refuseLink('Paste one link at a time');

  const parameters = parseQuery(query);
  if (parameters.get('encoder')?.some((encoder) => UNSUPPORTED_ENCODERS.test(encoder))) {
    return refuseLink('Steam and Yandex codes are not supported');
  }
  const secret = parseParameter(parameters, 'secret', '', parseSecret);
  if (!secret.ok) return secret;
  const digits = parseParameter(parameters, 'digits', '6', parseDigits);
  if (!digits.ok) return digits;
  const algorithm = parseParameter(parameters, 'algorithm', 'SHA1', parseAlgorithm);
  if (!algorithm.ok) return algorithm;
  const period = parseParameter(parameters, 'period', String(DEFAULT_PERIOD), parsePeriod);
  if (!period.ok) return period;
  const counter = parseParameter(parameters, 'counter', '0', parseCounter);
  if (!counter.ok) return counter;

  const issuers = (parameters.get('issuer') ?? []).map((issuer) => issuer.trim());
  return {
    ok: true,
    draft: {
      ...splitLabel(decodeLabel(encodedLabel), issuers.find((issuer) => issuer !== '') ?? ''),
      secret: secret.value,
      type: type.toLowerCase() === 'hotp' ? 'hotp' : 'totp',
      digits: digits.value,
      algorithm: algorithm.value,
      period: period.value,
      counter: counter.value,
      requireTouch: false,
    },
  };
}
