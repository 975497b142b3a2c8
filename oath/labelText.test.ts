import { getDisplayLabel, getPlainLabel, sanitizeLabelText } from './labelText';

describe('sanitizeLabelText', () => {
  test.each([
    ['replaces a run of line breaks by one space', 'a\r\n\u2028b', 'a b'],
    ['replaces C0 and C1 controls', 'a\u0000b\u0085c', 'a b c'],
    ['removes direction overrides, isolates and marks', 'a\u202e\u2066\u2069\u200fb', 'ab'],
    ['removes zero-width spaces', '\ufeffGit\u200bHub\u2060', 'GitHub'],
    ['trims the whitespace behind a removed character', '\u202e a ', 'a'],
    ['keeps the joiner of an emoji', '👩\u200d💻', '👩\u200d💻'],
    ['keeps the non-joiner of a Persian word', 'نامه\u200cها', 'نامه\u200cها'],
    ['keeps markup as plain text', '<b>a</b>', '<b>a</b>'],
  ])('%s', (_description, text, expectedText) => {
    expect(sanitizeLabelText(text)).toBe(expectedText);
  });
});

describe('getPlainLabel', () => {
  test.each([
    ['Example', 'alice', 'Example', 'alice'],
    ['', 'alice', 'alice', ''],
    ['Example', '', 'Example', ''],
    ['\n', '\u200b', 'Unnamed account', ''],
  ])('shows %j and %j as %j over %j', (issuer, name, title, subtitle) => {
    expect(getPlainLabel({ issuer, name })).toEqual({ title, subtitle });
  });
});

describe('getDisplayLabel', () => {
  test('isolates right-to-left text and leaves ASCII unchanged', () => {
    expect(getDisplayLabel({ issuer: 'בנק', name: 'alice' })).toEqual({
      title: '\u2068בנק\u2069',
      subtitle: 'alice',
    });
  });

  test('does not let a name close its isolate early', () => {
    expect(getDisplayLabel({ issuer: '', name: 'א\u2069\u202eב' }).title).toBe('\u2068אב\u2069');
  });
});
