export type OtpType = 'totp' | 'hotp';
export type HashAlgorithm = 'SHA1' | 'SHA256' | 'SHA512';

export interface AccountLabel {
  /** Empty when the account has no issuer. */
  issuer: string;
  name: string;
}

/** An account that is about to be written to a key. It exists in memory only. */
export interface AccountDraft extends AccountLabel {
  secret: Uint8Array;
  type: OtpType;
  digits: 6 | 8;
  algorithm: HashAlgorithm;
  /** Step length in seconds. TOTP only. */
  period: number;
  /** Initial counter. HOTP only. */
  counter: number;
  requireTouch: boolean;
}

/** An account as a key reports it. */
export interface KeyAccount extends AccountLabel {
  /** `[period/][issuer:]name`, unique within one key. */
  credentialId: string;
  /** The ID as stored. CALCULATE and DELETE send these bytes, never a re-encoded ID. */
  rawCredentialId: Uint8Array;
  type: OtpType;
  /** 6, 7 or 8. Only other apps write 7. */
  digits: number;
  period: number | null;
  /** Always false for HOTP, because a key does not report that flag. */
  requireTouch: boolean;
}

export interface CodeResult {
  credentialId: string;
  code: string | null;
  /** Unix seconds, inclusive. */
  validFrom: number;
  /** Unix seconds, exclusive. Null for HOTP and for results without a code. */
  validTo: number | null;
  state: 'ready' | 'needsTouch' | 'hotpPending' | 'error';
}
