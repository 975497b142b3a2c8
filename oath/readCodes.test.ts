import type { FakeAccount } from '@/dev/fakeOathApplet';
import {
  createFakeAccount,
  createLongAccounts,
  openFakeSession,
  openScriptedSession,
} from '@/tests/support/oathConnections';
import { computeReferenceCode, encodeUtf8, RFC_SECRETS } from '@/tests/support/oathReference';

import { KeyError } from './keyError';
import { readCodes } from './readCodes';

/** A multiple of 15, 30, 45, 60, 90 and 120. */
const STEP_START = 1_700_000_280;
const PERIODS = [15, 20, 30, 45, 60, 90, 119, 120];

async function readAccounts(accounts: FakeAccount[], unixSeconds = STEP_START) {
  const { applet, connection, session } = await openFakeSession({ accounts });
  const contents = await readCodes(session, unixSeconds);
  return { ...contents, applet, commandNames: connection.commandNames };
}

function createPeriodAccount(period: number) {
  return createFakeAccount(period === 30 ? 'a' : `${period}/a`);
}

function createExpectedResult(timeStep: number, period: number) {
  return {
    code: computeReferenceCode(timeStep),
    validFrom: timeStep * period,
    validTo: (timeStep + 1) * period,
    state: 'ready',
  };
}

describe.each(['SHA1', 'SHA256', 'SHA512'] as const)('RFC 6238 with %s', (algorithm) => {
  test.each([
    [59, { SHA1: '94287082', SHA256: '46119246', SHA512: '90693936' }],
    [1111111109, { SHA1: '07081804', SHA256: '68084774', SHA512: '25091201' }],
    [1111111111, { SHA1: '14050471', SHA256: '67062674', SHA512: '99943326' }],
    [1234567890, { SHA1: '89005924', SHA256: '91819424', SHA512: '93441116' }],
    [2000000000, { SHA1: '69279037', SHA256: '90698825', SHA512: '38618901' }],
    [20000000000, { SHA1: '65353130', SHA256: '77737706', SHA512: '47863826' }],
  ])('reads the code of time %d', async (unixSeconds, expectedCodes) => {
    const secret = RFC_SECRETS[algorithm];
    const account = createFakeAccount('a', { secret, algorithm, digits: 8 });
    const { codes } = await readAccounts([account], unixSeconds);
    expect(codes[0].code).toBe(expectedCodes[algorithm]);
  });
});

describe('digits', () => {
  test.each([
    [6, '005924'],
    [7, '9005924'],
    [8, '89005924'],
  ])('reads a code of %d digits', async (digits, code) => {
    const contents = await readAccounts([createFakeAccount('a', { digits })], 1234567890);
    expect(contents).toMatchObject({ accounts: [{ digits }], codes: [{ code }] });
  });
});

describe.each(PERIODS)('a period of %d s', (period) => {
  const timeStep = Math.floor(STEP_START / period);
  const stepStart = timeStep * period;
  const currentResult = createExpectedResult(timeStep, period);
  const nextResult = createExpectedResult(timeStep + 1, period);

  test.each([
    ['its own step at the first instant of the step', 0, [currentResult]],
    ['one step when exactly 5 s remain', period - 5, [currentResult]],
    ['the next step too when 4.999 s remain', period - 4.999, [currentResult, nextResult]],
    ['both steps in the last millisecond', period - 0.001, [currentResult, nextResult]],
    ['only the new step at the boundary', period, [nextResult]],
  ])('reads %s', async (_description, offsetSeconds, expectedResults) => {
    const { codes } = await readAccounts([createPeriodAccount(period)], stepStart + offsetSeconds);
    expect(codes).toMatchObject(expectedResults);
  });
});

describe('time steps', () => {
  test('gives each period its own step in one read', async () => {
    const unixSeconds = STEP_START + 50;
    const periods = [15, 30, 60, 120];
    const { codes } = await readAccounts(periods.map(createPeriodAccount), unixSeconds);
    expect(codes).toMatchObject(
      periods.map((period) => createExpectedResult(Math.floor(unixSeconds / period), period)),
    );
  });

  test.each([
    ['2^31 s, in 2038', 2 ** 31],
    ['2^32 s, in 2106', 2 ** 32],
    ['step 2^32', 2 ** 32 * 30 + 1],
  ])('reads the right step beyond %s', async (_description, unixSeconds) => {
    const { codes } = await readAccounts([createPeriodAccount(30)], unixSeconds);
    expect(codes[0]).toMatchObject(createExpectedResult(Math.floor(unixSeconds / 30), 30));
  });

  test.each([10, 300])('reads a period of %d s that another app wrote', async (period) => {
    const { codes } = await readAccounts([createPeriodAccount(period)]);
    expect(codes).toMatchObject([createExpectedResult(Math.floor(STEP_START / period), period)]);
  });
});

describe('accounts', () => {
  test('describes a TOTP account', async () => {
    const { accounts } = await readAccounts([createFakeAccount('60/Example:alice')]);
    expect(accounts).toEqual([
      {
        credentialId: '60/Example:alice',
        rawCredentialId: encodeUtf8('60/Example:alice'),
        issuer: 'Example',
        name: 'alice',
        type: 'totp',
        digits: 6,
        period: 60,
        requireTouch: false,
      },
    ]);
  });

  test('lists nothing for an empty key', async () => {
    expect(await readAccounts([])).toMatchObject({ accounts: [], codes: [] });
  });

  test('lists an HOTP account without a code or a period', async () => {
    expect(await readAccounts([createFakeAccount('a', { type: 'hotp', digits: 8 })])).toMatchObject(
      {
        accounts: [{ type: 'hotp', digits: 8, period: null }],
        codes: [{ code: null, state: 'hotpPending' }],
      },
    );
  });

  test('lists a touch account without a code', async () => {
    expect(await readAccounts([createFakeAccount('60/a', { requireTouch: true })])).toMatchObject({
      accounts: [{ type: 'totp', period: 60, requireTouch: true }],
      codes: [{ code: null, state: 'needsTouch' }],
    });
  });

  test('lists a Steam account in the error state, without its decimal code', async () => {
    const { codes } = await readAccounts([createFakeAccount('Steam:alice')]);
    expect(codes).toMatchObject([{ code: null, state: 'error' }]);
  });

  test('calculates an account with invalid UTF-8 by its raw ID', async () => {
    const { codes } = await readAccounts([
      createFakeAccount(Uint8Array.of(...encodeUtf8('60/'), 0xff)),
    ]);
    expect(codes).toMatchObject([createExpectedResult(STEP_START / 60, 60)]);
  });

  test.each([0, 29])('advances no counter at second %d of a step', async (offsetSeconds) => {
    const { applet } = await readAccounts(
      [createFakeAccount('totp'), createFakeAccount('15/hotp', { type: 'hotp', counter: 7 })],
      STEP_START + offsetSeconds,
    );
    expect(applet.getAccounts()[1].counter).toBe(7);
  });
});

describe('exchanges', () => {
  const CALCULATE_ALL = 'calculateAll (extended)';

  test('reads 32 accounts with SELECT and one CALCULATE ALL', async () => {
    const { commandNames } = await readAccounts(createLongAccounts(32));
    expect(commandNames).toEqual(['select', CALCULATE_ALL]);
  });

  test('reads the next step of all 30 s accounts with one more CALCULATE ALL', async () => {
    const { commandNames } = await readAccounts(createLongAccounts(32), STEP_START + 27);
    expect(commandNames).toEqual(['select', CALCULATE_ALL, CALCULATE_ALL]);
  });

  test('adds one CALCULATE per account of another period', async () => {
    const { commandNames } = await readAccounts([15, 30, 60].map(createPeriodAccount));
    expect(commandNames).toEqual(['select', CALCULATE_ALL, 'calculate', 'calculate']);
  });

  test('adds nothing for HOTP, touch and Steam accounts, even at the end of a step', async () => {
    const accounts = [
      createFakeAccount('hotp', { type: 'hotp' }),
      createFakeAccount('15/touch', { requireTouch: true }),
      createFakeAccount('Steam:alice'),
    ];
    const { commandNames } = await readAccounts(accounts, STEP_START + 29);
    expect(commandNames).toEqual(['select', CALCULATE_ALL]);
  });
});

describe('failures after the first response', () => {
  test('rejects when the tag is lost before the CALCULATE of another period', async () => {
    const { session } = await openScriptedSession([
      '7104 36302f61 7605 06 00000001 9000',
      new KeyError('tagLost', 'The tag left the field'),
    ]);
    await expect(readCodes(session, STEP_START)).rejects.toMatchObject({ code: 'tagLost' });
  });

  test('rejects when the next step lists other accounts', async () => {
    const { session } = await openScriptedSession([
      '7101 61 7605 06 00000001 9000',
      '7101 62 7605 06 00000002 9000',
    ]);
    await expect(readCodes(session, STEP_START + 29)).rejects.toMatchObject({
      code: 'malformedResponse',
    });
  });

  test('rejects an ID that is too long to send back as a malformed response', async () => {
    const rawCredentialId = '36302f'.padEnd(2 * 0x80, '61');
    const { session } = await openScriptedSession([
      `718180 ${rawCredentialId} 7605 06 00000001 9000`,
    ]);
    await expect(readCodes(session, STEP_START)).rejects.toMatchObject({
      code: 'malformedResponse',
    });
  });
});
