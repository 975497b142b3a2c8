import glyphsByFont from '@expo/vector-icons/build/vendor/react-native-vector-icons/glyphmaps/FontAwesome6Free_meta.json';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { findBrand } from './brands';

test('every glyph is in the Brands font', () => {
  // The table is private to its module, so its first column is read from the source.
  const source = readFileSync(join(__dirname, 'brands.ts'), 'utf8');
  const glyphs = [...source.matchAll(/\['([^']+)', '#/g)].map(([, glyph]) => glyph);
  expect(glyphs).toContain('github');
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
