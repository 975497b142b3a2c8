import glyphsByFont from '@expo/vector-icons/build/vendor/react-native-vector-icons/glyphmaps/FontAwesome6Free_meta.json';

import { BRAND_TABLE, findBrand } from './brands';

test('every glyph is in the Brands font', () => {
  const glyphs = BRAND_TABLE.map(([glyph]) => glyph);
  expect(glyphs.filter((glyph) => !glyphsByFont.brands.includes(glyph))).toEqual([]);
});

test.each([
  ['GitHub', 'github'],
  [' GITHUB ', 'github'],
  ['Amazon Web Services', 'aws'],
  ['Battle.net', 'battle-net'],
  ['Digital-Ocean', 'digital-ocean'],
  ['Twitter', 'x-twitter'],
  ['gitlab.com', 'gitlab'],
  ['accounts.google.com', 'google'],
  ['amazon.co.uk', 'amazon'],
])('the issuer %j has the glyph %s', (issuer, glyph) => {
  expect(findBrand(issuer)?.glyph).toBe(glyph);
});

test.each(['', 'Example', 'GitHub Clone', 'notgithub.com', 'github.example.com', 'constructor'])(
  'the issuer %j has no brand',
  (issuer) => {
    expect(findBrand(issuer)).toBeUndefined();
  },
);
