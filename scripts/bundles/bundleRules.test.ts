import { findViolations } from './bundleRules';

function createBundle(overrides = {}) {
  return {
    platform: 'android',
    isBytecode: true,
    byteCount: 5_500_000,
    sourcePaths: ['index.tsx', 'node_modules/icons/MaterialCommunityIcons.ttf'],
    ...overrides,
  };
}

test('accepts product code and a used font at the size limit', () => {
  expect(findViolations(createBundle())).toEqual([]);
});

test.each(['dev', 'tests', 'e2e', 'scripts'])('reports a module from %s/', (directory) => {
  const bundle = createBundle({ platform: 'ios', sourcePaths: [`${directory}/sample.ts`] });
  expect(findViolations(bundle)).toEqual([`ios bundle contains tooling: ${directory}/sample.ts`]);
});

test("accepts a package's own dev directory", () => {
  expect(findViolations(createBundle({ sourcePaths: ['node_modules/a/dev/b.js'] }))).toEqual([]);
});

test('reports an unused font', () => {
  const bundle = createBundle({ sourcePaths: ['node_modules/icons/Ionicons.ttf'] });
  expect(findViolations(bundle)).toEqual(['android bundle contains an unused font: Ionicons.ttf']);
});

test('reports Android bytecode above the size limit', () => {
  expect(findViolations(createBundle({ byteCount: 5_500_001 }))).toEqual([
    'android bundle has 5500001 bytes, limit 5500000',
  ]);
});
