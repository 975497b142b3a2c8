import { groupCodeDigits, spellCodeDigits } from './rowText';

test.each([
  ['005924', '005 924'],
  ['9005924', '900 5924'],
  ['07081804', '0708 1804'],
])('groups %s as %s', (code, expectedText) => {
  expect(groupCodeDigits(code)).toBe(expectedText);
});

test('separates every digit for a screen reader', () => {
  expect(spellCodeDigits('005924')).toBe('0 0 5 9 2 4');
});
