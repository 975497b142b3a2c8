export const SAMPLE_LINKS = {
  totp: 'otpauth://totp/Dropbox:alice@example.com?secret=HPQJVZRTLIWUMSYPCYHQAJLJXEATDESW&issuer=Dropbox',
  /** The RFC 4226 secret, whose first codes are 84755224 and 94287082. */
  hotp: 'otpauth://hotp/Warehouse:alice?secret=GEZDGNBVGY3TQOJQGEZDGNBVGY3TQOJQ&digits=8&counter=0',
  /** The sample key already holds this credential ID. */
  duplicate:
    'otpauth://totp/GitHub:alice-dev?secret=EGUGZV3H3OAK5BSLXT5WTD3QU5URP6T3&issuer=GitHub',
  longName:
    'otpauth://totp/Example%20Web%20Services:continuous-deployment-administrator@production.example.com?secret=3HFX3NQCP6YFMODG',
  sevenDigits: 'otpauth://totp/Example:alice?secret=RCCAGTN6WNPTUM2H5NURVFBFCPDEXGS7&digits=7',
  website: 'https://example.com/menu',
};
