import type { AccountDraft, AccountLabel, OtpType } from '@/types/account';

import { encodeCredentialId, isSteamAccount, MAX_CREDENTIAL_ID_BYTES } from './credentialId';
import {
  type FieldResult,
  formatSecret,
  parseCounter,
  parsePeriod,
  parseSecret,
} from './fieldRules';
import { sanitizeLabelText } from './labelText';
import { hasOtpauthScheme } from './otpauthUri';
import { DEFAULT_PERIOD } from './timeStep';

/** In the order of the form. */
export const TEXT_FIELD_NAMES = ['issuer', 'name', 'secret', 'period', 'counter'] as const;

export type TextFieldName = (typeof TEXT_FIELD_NAMES)[number];

/** A draft as the user types it. */
export type AccountFormValues = Omit<AccountDraft, TextFieldName> & Record<TextFieldName, string>;

/** Messages are shown to the user. */
export type AccountFormErrors = Partial<Record<TextFieldName, string>>;

export type AccountFormResult =
  { ok: true; draft: AccountDraft } | { ok: false; errors: AccountFormErrors };

export const EMPTY_ACCOUNT_FORM: AccountFormValues = {
  issuer: '',
  name: '',
  secret: '',
  type: 'totp',
  digits: 6,
  algorithm: 'SHA1',
  period: String(DEFAULT_PERIOD),
  counter: '0',
  requireTouch: false,
};

export function toFormValues(draft: AccountDraft): AccountFormValues {
  return {
    ...draft,
    issuer: sanitizeLabelText(draft.issuer),
    name: sanitizeLabelText(draft.name),
    secret: formatSecret(draft.secret),
    period: String(draft.period),
    counter: String(draft.counter),
  };
}

function getIssuerError(issuer: string, type: OtpType): string | undefined {
  if (issuer.includes(':')) return 'Issuer cannot contain a colon';
  if (isSteamAccount({ issuer, type })) return 'Steam codes are not supported';
  return undefined;
}

function getNameError({ issuer, name }: AccountLabel): string | undefined {
  if (name === '') return 'Account name is missing';
  if (issuer === '' && name.includes(':')) {
    return 'Account name can contain a colon only when there is an issuer';
  }
  return undefined;
}

/** The error goes to the longer of the two fields that share the credential ID. */
function getLengthErrors(label: AccountLabel, type: OtpType, period: number): AccountFormErrors {
  const excessByteCount =
    encodeCredentialId({ ...label, type, period }).length - MAX_CREDENTIAL_ID_BYTES;
  if (excessByteCount <= 0) return {};
  const message = `Shorten the issuer or account name. The key has room for ${MAX_CREDENTIAL_ID_BYTES} bytes, and they are ${excessByteCount} over.`;
  return label.issuer.length > label.name.length ? { issuer: message } : { name: message };
}

function parseFormSecret(text: string): FieldResult<Uint8Array> {
  return hasOtpauthScheme(text)
    ? { ok: false, message: 'This is a setup link, not a secret. Go back and choose Paste link.' }
    : parseSecret(text);
}

function getFieldError(result: FieldResult<unknown>): string | undefined {
  return result.ok ? undefined : result.message;
}

/** The field that the type hides (period or counter) is ignored and takes its default. */
export function validateAccountForm(values: AccountFormValues): AccountFormResult {
  const { type } = values;
  const label = { issuer: sanitizeLabelText(values.issuer), name: sanitizeLabelText(values.name) };
  const secret = parseFormSecret(values.secret);
  const period = parsePeriod(type === 'totp' ? values.period.trim() : EMPTY_ACCOUNT_FORM.period);
  const counter = parseCounter(
    type === 'hotp' ? values.counter.trim() : EMPTY_ACCOUNT_FORM.counter,
  );
  const lengthErrors = getLengthErrors(label, type, period.ok ? period.value : DEFAULT_PERIOD);
  const errors: AccountFormErrors = {
    issuer: getIssuerError(label.issuer, type) ?? lengthErrors.issuer,
    name: getNameError(label) ?? lengthErrors.name,
    secret: getFieldError(secret),
    period: getFieldError(period),
    counter: getFieldError(counter),
  };
  if (errors.issuer || errors.name || !secret.ok || !period.ok || !counter.ok) {
    if (secret.ok) secret.value.fill(0);
    return { ok: false, errors };
  }
  return {
    ok: true,
    draft: {
      ...values,
      ...label,
      secret: secret.value,
      period: period.value,
      counter: counter.value,
    },
  };
}

export function getAccountFormErrors(values: AccountFormValues): AccountFormErrors {
  const result = validateAccountForm(values);
  if (!result.ok) return result.errors;
  result.draft.secret.fill(0);
  return {};
}
