import {
  createFakeAccount,
  createLongAccounts,
  createScriptedConnection,
  openFakeSession,
  openScriptedSession,
  SELECT_RESPONSE,
} from '@/tests/support/oathConnections';
import {
  computeReferenceCode,
  createDraft,
  decodeHex,
  encodeHex,
  encodeUtf8,
  RFC_SECRETS,
} from '@/tests/support/oathReference';

import { KeyError } from './keyError';
import { openOathSession } from './session';
import { deriveAccessKey } from './unlockCrypto';

const RAW_ID = encodeUtf8('a');
const ONE_ACCOUNT_RESPONSE = '7101 61 7605 06 00000001 9000';
const TAG_LOST_ERROR = new KeyError('tagLost', 'The tag left the field');

describe('SELECT', () => {
  test('reports the salt as the key ID, and the firmware version', async () => {
    const session = await openOathSession(createScriptedConnection([SELECT_RESPONSE]));
    expect(session).toMatchObject({ keyId: '0102030405060708', firmwareVersion: [5, 7, 4] });
  });

  test('reports a key without the applet as unsupported', async () => {
    await expect(openFakeSession({ hasOathApplet: false })).rejects.toMatchObject({
      code: 'unsupportedKey',
    });
  });
});

describe('HOTP', () => {
  async function calculateCodes(accountOverrides, codeCount: number) {
    const accounts = [createFakeAccount('a', { type: 'hotp', ...accountOverrides })];
    const { session } = await openFakeSession({ accounts });
    const codes = [];
    while (codes.length < codeCount) codes.push(await session.calculateCode(RAW_ID, null));
    return codes;
  }

  test('gives the ten codes of RFC 4226, one counter value per request', async () => {
    expect((await calculateCodes({}, 10)).join(' ')).toBe(
      '755224 287082 359152 969429 338314 254676 287922 162583 399871 520489',
    );
  });

  test('gives the codes of RFC 4226 with 8 digits', async () => {
    expect(await calculateCodes({ digits: 8 }, 2)).toEqual(['84755224', '94287082']);
  });

  test.each(['SHA256', 'SHA512'] as const)('gives the codes of %s', async (algorithm) => {
    const parameters = { algorithm, secret: RFC_SECRETS[algorithm] };
    expect(await calculateCodes(parameters, 2)).toEqual(
      [0, 1].map((counter) => computeReferenceCode(counter, parameters)),
    );
  });

  test.each([
    ['a lost tag', TAG_LOST_ERROR, 'tagLost'],
    ['a truncated response', '7605 06 00 9000', 'malformedResponse'],
    ['an error status', '6581', 'commandFailed'],
  ])('does not repeat CALCULATE after %s', async (_description, response, code) => {
    const { connection, session } = await openScriptedSession([response], true);
    await expect(session.calculateCode(RAW_ID, null)).rejects.toMatchObject({ code });
    expect(connection.commandNames).toEqual(['select', 'calculate']);
  });
});

describe('timeouts', () => {
  test('gives an exchange 5 s by default', async () => {
    const { connection } = await openScriptedSession([]);
    expect(connection.transmitApdu).toHaveBeenLastCalledWith(expect.anything(), 5_000);
  });

  test('passes the timeout of a CALCULATE to the connection', async () => {
    const { connection, session } = await openScriptedSession(['7605 06 00000001 9000']);
    await session.calculateCode(RAW_ID, 1, 20_000);
    expect(connection.transmitApdu).toHaveBeenLastCalledWith(expect.anything(), 20_000);
  });
});

describe.each([
  ['list', (session) => session.listCredentialIds()],
  ['calculateAll', (session) => session.calculateAll(1)],
])('the form of %s', (commandName, sendListingCommand) => {
  const extendedName = `${commandName} (extended)`;

  test.each([
    ['extended when firmware and connection support it', [4, 0, 0], true, extendedName],
    ['short on older firmware', [3, 5, 0], true, commandName],
    ['short on a connection without extended APDUs', [5, 7, 4], false, commandName],
  ] as const)('is %s', async (_description, firmwareVersion, supportsExtendedApdu, expected) => {
    const { connection, session } = await openFakeSession({
      firmwareVersion,
      supportsExtendedApdu,
    });
    await sendListingCommand(session);
    expect(connection.commandNames).toEqual(['select', expected]);
  });

  test.each([
    ['is refused with 6700', '6700'],
    ['is refused with 6D00', '6d00'],
    ['has no status word', ''],
    ['is cut inside a TLV', '7110 6162 9000'],
    ['loses the tag', TAG_LOST_ERROR],
  ])('is short on a second try when the extended exchange %s', async (_description, response) => {
    const { connection, session } = await openScriptedSession([response, '9000'], true);
    await sendListingCommand(session);
    expect(connection.commandNames).toEqual(['select', extendedName, commandName]);
  });

  test('has no third try', async () => {
    const { connection, session } = await openScriptedSession(['6700', '6581', '9000'], true);
    await expect(sendListingCommand(session)).rejects.toMatchObject({ code: 'commandFailed' });
    expect(connection.commandNames).toEqual(['select', extendedName, commandName]);
  });

  test('stays short for the rest of the session', async () => {
    const { connection, session } = await openScriptedSession(['6700', '9000', '9000'], true);
    await sendListingCommand(session);
    await sendListingCommand(session);
    expect(connection.commandNames.at(-1)).toBe(commandName);
  });

  test.each(['cancelled', 'readerDisconnected'] as const)(
    'has no second try after the error %s',
    async (code) => {
      const { session } = await openScriptedSession([new KeyError(code, code), '9000'], true);
      await expect(sendListingCommand(session)).rejects.toMatchObject({ code });
    },
  );
});

describe('long responses', () => {
  test('discards the data of a cut extended response', async () => {
    const { session } = await openScriptedSession(
      ['7101 62 7605 06 00000002 7101', ONE_ACCOUNT_RESPONSE],
      true,
    );
    expect([...(await session.calculateAll(1)).keys()]).toEqual(['61']);
  });

  test.each([
    ['extended', true],
    ['short', false],
  ])('reads a full key in %s form', async (_form, supportsExtendedApdu) => {
    const accounts = createLongAccounts(64);
    const { session } = await openFakeSession({ accounts, supportsExtendedApdu });
    expect([...(await session.calculateAll(1)).values()]).toMatchObject(
      accounts.map(({ id }) => ({ rawCredentialId: encodeUtf8(id as string), code: '287082' })),
    );
  });
});

describe('unlock', () => {
  const SALT = decodeHex('0102030405060708');
  const RIGHT_ACCESS_KEY = deriveAccessKey('right', SALT);
  const WRONG_ACCESS_KEY = deriveAccessKey('wrong', SALT);
  const LOCKED_SELECT_RESPONSE = '7903 050704 7108 0102030405060708 7408 1112131415161718 9000';

  function openLockedSession(retryLimit?: number) {
    const accounts = [createFakeAccount('a')];
    return openFakeSession({ accounts, salt: SALT, password: 'right', retryLimit });
  }

  test('reports a key with a password as locked', async () => {
    expect((await openLockedSession()).session.isLocked).toBe(true);
  });

  test.each([
    ['LIST', (session) => session.listCredentialIds()],
    ['CALCULATE ALL', (session) => session.calculateAll(1)],
    ['CALCULATE', (session) => session.calculateCode(RAW_ID, 1)],
    ['PUT', (session) => session.putCredential(createDraft())],
    ['DELETE', (session) => session.deleteCredential(RAW_ID)],
  ])('does not send %s to a locked key', async (_commandName, sendCommand) => {
    const { connection, session } = await openLockedSession();
    await expect(sendCommand(session)).rejects.toMatchObject({ code: 'passwordRequired' });
    expect(connection.commandNames).toEqual(['select']);
  });

  test('reads in three exchanges with the right password', async () => {
    const { connection, session } = await openLockedSession();
    await session.unlockApplet(RIGHT_ACCESS_KEY);
    await session.calculateAll(1);
    expect(connection.commandNames).toEqual(['select', 'validate', 'calculateAll (extended)']);
  });

  test('sends no VALIDATE to a key without a password', async () => {
    const { connection, session } = await openFakeSession();
    await session.unlockApplet(RIGHT_ACCESS_KEY);
    expect(connection.commandNames).toEqual(['select']);
  });

  test('invents no retry count for a wrong password', async () => {
    const { session } = await openLockedSession();
    await expect(session.unlockApplet(WRONG_ACCESS_KEY)).rejects.toMatchObject({
      code: 'wrongPassword',
      retryCount: null,
    });
  });

  test('reports the retry count of a key that has one', async () => {
    const { session } = await openLockedSession(5);
    await expect(session.unlockApplet(WRONG_ACCESS_KEY)).rejects.toMatchObject({
      code: 'wrongPassword',
      retryCount: 4,
    });
  });

  test('reports a blocked key', async () => {
    const { session } = await openLockedSession(1);
    await expect(session.unlockApplet(WRONG_ACCESS_KEY)).rejects.toMatchObject({
      code: 'passwordBlocked',
    });
  });

  test.each([
    ['a wrong HMAC', `7514 ${'00'.repeat(20)} 9000`, 'keyAuthenticationFailed'],
    ['no HMAC', '9000', 'malformedResponse'],
  ])('stays locked when the key answers with %s', async (_description, response, code) => {
    const connection = createScriptedConnection([LOCKED_SELECT_RESPONSE, response]);
    const session = await openOathSession(connection);
    await expect(session.unlockApplet(RIGHT_ACCESS_KEY)).rejects.toMatchObject({ code });
    expect(session.isLocked).toBe(true);
  });

  test('sends a new host challenge with each VALIDATE', async () => {
    const { connection, session } = await openLockedSession();
    await expect(session.unlockApplet(WRONG_ACCESS_KEY)).rejects.toThrow(KeyError);
    await session.unlockApplet(RIGHT_ACCESS_KEY);
    const [, firstChallenge, secondChallenge] = connection.transmitApdu.mock.calls.map(
      ([commandApdu]) => encodeHex(commandApdu.subarray(-8)),
    );
    expect(secondChallenge).not.toBe(firstChallenge);
  });
});

describe('PUT', () => {
  test('stores a 10-byte secret that then gives the right code', async () => {
    const secret = decodeHex('48656c6c6f21deadbeef');
    const { session } = await openFakeSession();
    await session.putCredential(createDraft({ issuer: '', name: 'a', secret }));
    expect(await session.calculateCode(RAW_ID, 1)).toBe(computeReferenceCode(1, { secret }));
  });

  test('reports a full key without quoting the secret', async () => {
    const { session } = await openFakeSession({ capacity: 0 });
    await expect(session.putCredential(createDraft())).rejects.toMatchObject({
      code: 'storageFull',
      message: 'put failed with status word 6a84',
    });
  });
});
