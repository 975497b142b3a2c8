import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { createRecordingConnection } from '@/tests/support/oathConnections';
import { decodeHex, encodeHex, encodeUtf8 } from '@/tests/support/oathReference';

import { readCodes } from './readCodes';
import { type OathSession, openOathSession } from './session';
import * as unlockCrypto from './unlockCrypto';

const TRANSCRIPT_DIRECTORY = join(__dirname, '../tests/fixtures/transcripts');
const TOUCH_ID = 'Example Touch:touch@example.com';
const LOCKED_RESPONSE = '6982';

/** Returns INS, P1, P2 and the data of a short APDU, without Lc and Le. */
function formatCommand(commandApdu: Uint8Array) {
  const dataLength = commandApdu.length > 5 ? commandApdu[4] : 0;
  return `${encodeHex(commandApdu.subarray(1, 4))} ${encodeHex(commandApdu.subarray(5, 5 + dataLength))}`;
}

function convertToDraft({ issuer, secretHex, period, counter, ...fields }) {
  return {
    ...fields,
    issuer: issuer ?? '',
    secret: decodeHex(secretHex),
    period: period ?? 30,
    counter: counter ?? 0,
  };
}

/** The actions of the recorded client. `codes` collects their results, as `expected` lists them. */
function createClient(session: OathSession, transcript, pendingExchanges) {
  const codes = [];
  return {
    session,
    codes,
    drafts: (transcript.putAccounts ?? []).map(convertToDraft),
    async readKey() {
      const contents = await readCodes(session, transcript.unixTime);
      codes.push(...contents.codes.map(({ credentialId, code }) => ({ credentialId, code })));
    },
    async calculateCode(credentialId: string, type: 'totp' | 'hotp') {
      const result = { credentialId, code: null };
      codes.push(result);
      const timeStep = type === 'totp' ? Math.floor(transcript.unixTime / 30) : null;
      result.code = await session.calculateCode(encodeUtf8(credentialId), timeStep);
    },
    unlockKey(password = transcript.password) {
      const recordedChallenge = decodeHex(pendingExchanges[0].command).slice(-8);
      jest.spyOn(unlockCrypto, 'createHostChallenge').mockReturnValueOnce(recordedChallenge);
      return session.unlockApplet(unlockCrypto.deriveAccessKey(password, decodeHex(session.keyId)));
    },
    skipExchange: () => pendingExchanges.shift(),
  };
}

type Scenario = (client: ReturnType<typeof createClient>, transcript) => Promise<void>;

const readKey: Scenario = (client) => client.readKey();

const readAndCalculate: Scenario = async (client) => {
  await client.readKey();
  await client.calculateCode(TOUCH_ID, 'totp');
};

const SCENARIOS: Record<string, Scenario> = {
  'canokey-touch-nfc.json': readAndCalculate,
  'canokey-touch-pressed.json': readAndCalculate,
  'canokey-touch-timeout.json': async (client, transcript) => {
    await expect(readAndCalculate(client, transcript)).rejects.toMatchObject({
      code: 'touchTimeout',
    });
  },
  'ykneo-delete-missing.json': async ({ session }) => {
    await expect(
      session.deleteCredential(encodeUtf8('Example:missing@example.com')),
    ).rejects.toMatchObject({ code: 'accountNotFound' });
  },
  'ykneo-delete.json': async (client) => {
    await client.session.deleteCredential(encodeUtf8('Example:alice@example.com'));
    await client.readKey();
  },
  'ykneo-hotp-twice-8-digits.json': async (client) => {
    await client.calculateCode('Example:hotp@example.com', 'hotp');
    await client.calculateCode('Example:hotp@example.com', 'hotp');
  },
  'ykneo-list-mixed.json': async ({ session }, { accounts }) => {
    const expectedIds = accounts.map(({ issuer, name, period }) => {
      const periodPrefix = period && period !== 30 ? `${period}/` : '';
      return encodeUtf8(periodPrefix + (issuer ? `${issuer}:${name}` : name));
    });
    expect(await session.listCredentialIds()).toEqual(expectedIds);
  },
  'ykneo-overwrite.json': async (client) => {
    await client.session.putCredential(client.drafts[0]);
    await client.readKey();
  },
  'ykneo-password-right.json': async (client) => {
    await client.unlockKey();
    await client.readKey();
  },
  'ykneo-password-wrong.json': async (client) => {
    for (let attemptCount = 0; attemptCount < 4; attemptCount += 1) {
      await expect(client.unlockKey('wrong')).rejects.toMatchObject({ code: 'wrongPassword' });
    }
    // The recorded client sends a read that the locked key refuses. The session does not send it.
    await expect(client.readKey()).rejects.toMatchObject({ code: 'passwordRequired' });
    expect(client.skipExchange().response).toBe(LOCKED_RESPONSE);
    await client.unlockKey();
    await client.readKey();
  },
  'ykneo-put-each-kind.json': async (client) => {
    for (const draft of client.drafts) {
      const pendingPut = client.session.putCredential(draft);
      // A YubiKey NEO has no SHA-512.
      if (draft.algorithm !== 'SHA512') await pendingPut;
      else await expect(pendingPut).rejects.toMatchObject({ code: 'commandFailed' });
    }
    await client.readKey();
    await client.calculateCode('Example HOTP:counter5@example.com', 'hotp');
    await client.calculateCode('Example HOTP:touch@example.com', 'hotp');
    await client.calculateCode(TOUCH_ID, 'totp');
  },
  'ykneo-read-32-accounts.json': readKey,
  'ykneo-read-empty.json': readKey,
  'ykneo-read-mixed.json': readKey,
  'ykneo-read-three-totp.json': readKey,
};

afterEach(() => jest.restoreAllMocks());

test.each(readdirSync(TRANSCRIPT_DIRECTORY).filter((fileName) => fileName.endsWith('.json')))(
  'sends the commands of %s and reads its codes',
  async (fileName) => {
    const transcript = JSON.parse(readFileSync(join(TRANSCRIPT_DIRECTORY, fileName), 'utf8'));
    const pendingExchanges = [...transcript.exchanges];
    const connection = createRecordingConnection((commandApdu) => {
      const { command, response } = pendingExchanges.shift();
      expect(formatCommand(commandApdu)).toBe(formatCommand(decodeHex(command)));
      return decodeHex(response);
    }, false);
    const client = createClient(await openOathSession(connection), transcript, pendingExchanges);

    await SCENARIOS[fileName](client, transcript);

    expect(pendingExchanges).toEqual([]);
    expect(client.codes).toEqual(transcript.expected);
  },
);
