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
import { joinWrappedLines, removeBlankCharacters, removeFormatCharacters } from './pastedText';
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
const LINK_PREFIX = /otpauth:\/\/[th]otp\//i;
const UNSUPPORTED_ENCODERS = /^(steam|yandex)$/i;
/** "&" as HTML escapes it, once or repeatedly. */
const ESCAPED_AMPERSAND = /&(?:amp;|#0*38;|#x0*26;)+/gi;
const TRAILING_PUNCTUATION = /[.,;:!?)\]>"'`”’]$/;
const BLANK_LINE = /\n\s*\n/;
/** A whole secret in one letter case, then whitespace, then text with the other case. */
const WORD_AFTER_SECRET =
  /[?&;][Ss]ecret=(?:[A-Z2-7=]{16,}\s[^?&;%]*[a-z]|[a-z2-7=]{16,}\s[^?&;%]*[A-Z])/;
/** The first parameter's name, when an unencoded "?" in the label has started the query early. */
const NAME_WITH_LABEL_REMAINDER = /\?(digits|algorithm|period|counter)$/;

/** True for any otpauth link, also one that this app refuses. */
export function hasOtpauthScheme(text: string): boolean {
  return /^otpauth(-migration)?:/i.test(removeBlankCharacters(text));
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
  if (LINK_PREFIX.test(text)) {
    return 'Remove the text, quotes or brackets around the link. It must start with otpauth://';
  }
  if (parseSecret(text).ok) {
    return 'This looks like a secret, not a link. Go back and choose Enter manually.';
  }
  return 'Link must start with otpauth://totp/ or otpauth://hotp/';
}

/** A secret may contain whitespace, so words that follow it would be decoded as part of it. */
function hasTextAfterLink(text: string): boolean {
  return BLANK_LINE.test(text) || WORD_AFTER_SECRET.test(text);
}

/** Returns every value of each parameter, percent-decoded, under its lowercase name. */
function parseQuery(query: string): Map<string, string[]> {
  const normalizedQuery = query
    .replace(ESCAPED_AMPERSAND, '&')
    .replace(/%(?![0-9a-f]{2})/gi, '%25');
  const valuesByName = new Map<string, string[]>();
  new URLSearchParams(normalizedQuery).forEach((value, rawName) => {
    const name = removeBlankCharacters(rawName).toLowerCase();
    const values = valuesByName.get(name) ?? [];
    values.push(value);
    valuesByName.set(name, values);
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
  if (TRAILING_PUNCTUATION.test(text)) {
    return { ok: false, field, message: `Remove the punctuation mark after the link’s ${field}` };
  }
  const result = parseText(text);
  return result.ok ? result : { ...result, field };
}

/** `URL` is not used: it drops the query after a "#", and its errors quote the secret. */
export function parseOtpauthUri(uri: string): OtpauthResult {
  if (uri.length > MAX_INPUT_LENGTH) return refuseLink(LINK_TOO_LONG_MESSAGE);
  const visibleText = removeFormatCharacters(uri).trim();
  const text = joinWrappedLines(visibleText);
  const [, type, encodedLabel = '', query = ''] = LINK_PATTERN.exec(text) ?? [];
  if (!type) return refuseLink(describeInvalidPrefix(text));
  if (LINK_PREFIX.test(query)) return refuseLink('Paste one link at a time');
  if (hasTextAfterLink(visibleText)) return refuseLink('Remove the text that follows the link');

  const parameters = parseQuery(query);
  if (parameters.get('encoder')?.some((encoder) => UNSUPPORTED_ENCODERS.test(encoder))) {
    return refuseLink('Steam and Yandex codes are not supported');
  }
  const secret = parseParameter(parameters, 'secret', '', parseSecret);
  if (!secret.ok) return secret;
  if ([...parameters.keys()].some((name) => NAME_WITH_LABEL_REMAINDER.test(name))) {
    return refuseLink('Link has a question mark in its account name. Remove that one.');
  }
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
