import type { CodeResult } from '@/types/account';

import { createTotpResult, findCurrentCode } from './timeStep';

const TWO_STEPS = [createTotpResult('a', '111111', 1, 30), createTotpResult('a', '222222', 2, 30)];

test.each([
  [29.999, undefined],
  [30, '111111'],
  [59.999, '111111'],
  [60, '222222'],
  [89.999, '222222'],
  [90, undefined],
])('of the steps 30-60 and 60-90, the code at %d s is %s', (unixSeconds, expectedCode) => {
  expect(findCurrentCode(TWO_STEPS, unixSeconds)?.code).toBe(expectedCode);
});

test.each([0, 1_000_000])('an HOTP code from 100 s is current at %d s', (unixSeconds) => {
  const result: CodeResult = {
    credentialId: 'a',
    code: '755224',
    validFrom: 100,
    validTo: null,
    state: 'ready',
  };
  expect(findCurrentCode([result], unixSeconds)).toBe(result);
});
