import FIXTURE_CASES from '@/tests/fixtures/otpauth-cases.json';
import { createDraft, decodeHex } from '@/tests/support/oathReference';

import { hasOtpauthScheme, parseOtpauthUri } from './otpauthUri';

/** The secret of RFC 4226 in Base32. */
const SECRET = 'GEZDGNBVGY3TQOJQGEZDGNBVGY3TQOJQ';
const SHORT_LINK = `otpauth://totp/Example:alice?secret=${SECRET}`;
/** Every parameter differs from its default, so a lost parameter changes the draft. */
const FULL_LINK = `otpauth://hotp/My%20Bank:alice?secret=${SECRET}&issuer=My%20Bank&algorithm=SHA256&period=60&counter=12&digits=8`;
const FULL_RESULT = {
  ok: true,
  draft: createDraft({
    issuer: 'My Bank',
    type: 'hotp',
    algorithm: 'SHA256',
    period: 60,
    counter: 12,
    digits: 8,
  }),
};

function createRefusal(field: string, messagePart: string) {
  return { ok: false, field, message: expect.stringContaining(messagePart) };
}

describe('fixtures', () => {
  const refusedCases = FIXTURE_CASES.filter(({ expected }) => expected.errorField);

  test.each(FIXTURE_CASES.filter(({ expected }) => expected.draft))(
    'parses $id',
    ({ input, expected }) => {
      const { secretHex, ...fields } = expected.draft;
      expect(parseOtpauthUri(input)).toEqual({
        ok: true,
        draft: { ...fields, secret: decodeHex(secretHex), requireTouch: false },
      });
    },
  );

  test.each(refusedCases)('refuses $id', ({ input, expected }) => {
    expect(parseOtpauthUri(input)).toMatchObject({ ok: false, field: expected.errorField });
  });

  test('no refusal quotes a secret', () => {
    const refusals = refusedCases.map(({ input }) => parseOtpauthUri(input));
    expect(JSON.stringify(refusals)).not.toMatch(/[A-Z2-7]{8}|abc1|LTKM/);
  });
});

describe('messages', () => {
  test('a secret outside the Base32 alphabet', () => {
    expect(parseOtpauthUri('otpauth://totp/Test?secret=abc1')).toEqual({
      ok: false,
      field: 'secret',
      message: 'Secret is not valid Base32',
    });
  });

  test.each([
    ['empty input', ' \n', 'link', 'Paste the setup link'],
    ['a web address', 'https://example.com', 'link', 'must start with otpauth://totp/'],
    ['an export', 'otpauth-migration://offline?data=AA', 'link', 'Google Authenticator export'],
    ['a bare secret', SECRET, 'link', 'choose Enter manually'],
    ['a bare secret in groups', 'gezd gnbv gy3t qojq', 'link', 'choose Enter manually'],
    ['a Steam link', `otpauth://steam/a?secret=${SECRET}`, 'link', 'Steam'],
    ['a Yandex encoder', `${SHORT_LINK}&encoder=Yandex`, 'link', 'Yandex'],
    ['two links', `${SHORT_LINK}\n${SHORT_LINK}`, 'link', 'one link at a time'],
    ['no query', 'otpauth://totp/alice', 'secret', 'missing'],
    ['a parameter without a value', `${SHORT_LINK}&digits`, 'digits', '6 or 8'],
    ['conflicting values', `${SHORT_LINK}&period=30&Period=60`, 'period', 'two different values'],
  ])('%s', (_description, input, field, messagePart) => {
    expect(parseOtpauthUri(input)).toEqual(createRefusal(field, messagePart));
  });
});

describe('length', () => {
  test('accepts 4,096 characters', () => {
    expect(parseOtpauthUri(`${FULL_LINK}&image=`.padEnd(4096, 'a'))).toEqual(FULL_RESULT);
  });

  test('refuses 4,097 characters', () => {
    expect(parseOtpauthUri(`${FULL_LINK}&image=`.padEnd(4097, 'a'))).toEqual(
      createRefusal('link', '4,096'),
    );
  });
});

describe('labels', () => {
  test.each([
    ['decodes an escape only once', 'a%2540b', 'a%40b'],
    ['keeps an unencoded ampersand', 'R&D', 'R&D'],
    ['keeps an equals sign', 'a=b', 'a=b'],
    ['mixes unencoded text, escapes and a literal percent sign', 'jörg%20100%', 'jörg 100%'],
    ['replaces invalid UTF-8', 'a%FFb', 'a\ufffdb'],
    ['keeps the joiner of an emoji', '👩\u200d💻', '👩\u200d💻'],
  ])('%s', (_description, label, name) => {
    expect(parseOtpauthUri(`otpauth://totp/${label}?secret=${SECRET}`)).toMatchObject({
      draft: { name },
    });
  });

  test('refuses an unencoded question mark that would hide the first parameter', () => {
    expect(parseOtpauthUri(`otpauth://totp/Why?:alice?digits=8&secret=${SECRET}`)).toEqual(
      createRefusal('link', 'question mark'),
    );
  });
});

describe('links as people paste them', () => {
  test.each([
    ['a line break', '\n'],
    ['a Windows line break', '\r\n'],
    ['a line break between spaces', ' \r\n   '],
    ['a line break and the marks of a quoted reply', '\n> > '],
    ['a zero-width space', '\u200b'],
    ['a zero-width joiner', '\u200d'],
    ['a soft hyphen', '\u00ad'],
    ['a direction mark', '\u200e'],
  ])('ignores %s at any index', (_description, insertedText) => {
    for (let index = 0; index <= FULL_LINK.length; index += 1) {
      const input = FULL_LINK.slice(0, index) + insertedText + FULL_LINK.slice(index);
      expect({ input, ...parseOtpauthUri(input) }).toEqual({ input, ...FULL_RESULT });
    }
  });

  test.each(['dig its', '%E2%80%8Bdigits'])('recognizes the parameter name %j', (name) => {
    expect(parseOtpauthUri(FULL_LINK.replace('digits', name))).toEqual(FULL_RESULT);
  });

  test.each(['&amp;amp;', '&#38;', '&#038;', '&#x26;'])('splits parameters at %s', (separator) => {
    expect(parseOtpauthUri(FULL_LINK.replaceAll('&', separator))).toEqual(FULL_RESULT);
  });

  test.each(['"_"', "'_'", '“_”', '<_>', '(_)', '`_`', 'Your link: _'])(
    'names the text around a link in the form %s',
    (template) => {
      expect(parseOtpauthUri(template.replace('_', FULL_LINK))).toEqual(
        createRefusal('link', 'around the link'),
      );
    },
  );

  test.each([
    [SHORT_LINK, '.', 'secret'],
    [SHORT_LINK, '>', 'secret'],
    [FULL_LINK, ',', 'digits'],
    [FULL_LINK, ').', 'digits'],
  ])('names the punctuation after %s followed by %j', (link, punctuation, field) => {
    expect(parseOtpauthUri(link + punctuation)).toEqual(createRefusal(field, 'punctuation'));
  });

  test.each([
    ['a word after the secret', `${SHORT_LINK} thanks`],
    ['a line after the secret', `${SHORT_LINK}\r\nSent from my phone`],
    ['a line after a lowercase secret', `${SHORT_LINK.toLowerCase()}\nThanks`],
    ['a paragraph after the secret', `${SHORT_LINK}\r\n\r\nBOB`],
  ])('does not decode %s as part of it', (_description, input) => {
    expect(parseOtpauthUri(input)).toEqual(createRefusal('link', 'text that follows'));
  });
});

test.each([
  ['OTPAUTH://steam/a', true],
  ['\u200b otpauth://totp/a', true],
  ['otpauth-migration://offline', true],
  ['https://example.com/otpauth:', false],
])('hasOtpauthScheme(%j) is %s', (text, expected) => {
  expect(hasOtpauthScheme(text)).toBe(expected);
});
