import { type FakeAccount, FakeOathApplet, type FakeOathAppletOptions } from '@/dev/fakeOathApplet';
import { openOathSession } from '@/oath/session';

import { decodeHex, encodeHex, RFC_SECRETS } from './oathReference';

/** Firmware 5.7.4 with the salt 0102030405060708 and no password. */
export const SELECT_RESPONSE = '7903 050704 7108 0102030405060708 9000';

const COMMAND_NAME_BY_HEADER = {
  a404: 'select',
  a400: 'calculateAll',
  a200: 'calculate',
  a100: 'list',
  a300: 'validate',
  a500: 'sendRemaining',
  '0100': 'put',
  '0200': 'delete',
};

function formatCommandName(commandApdu: Uint8Array) {
  const name = COMMAND_NAME_BY_HEADER[encodeHex(commandApdu.subarray(1, 3))];
  const isExtended = commandApdu.length >= 7 && commandApdu[4] === 0;
  return isExtended ? `${name} (extended)` : name;
}

/** A connection that records each command and answers with the result of `processApdu`. */
export function createRecordingConnection(
  processApdu: (commandApdu: Uint8Array) => Uint8Array | Promise<Uint8Array>,
  supportsExtendedApdu = true,
) {
  const commandNames: string[] = [];
  return {
    commandNames,
    supportsExtendedApdu,
    transmitApdu: jest.fn(async (commandApdu: Uint8Array, _timeoutMs: number) => {
      commandNames.push(formatCommandName(commandApdu));
      return processApdu(commandApdu);
    }),
    closeConnection: async () => {},
  };
}

/** Answers with each of `responses` in turn: hexadecimal text, or an error to reject with. */
export function createScriptedConnection(
  responses: (string | Error)[],
  supportsExtendedApdu = false,
) {
  const remainingResponses = [...responses];
  return createRecordingConnection(() => {
    const response = remainingResponses.shift() ?? new Error('No scripted response remains');
    if (typeof response !== 'string') throw response;
    return decodeHex(response);
  }, supportsExtendedApdu);
}

/** `responses` follow the response to SELECT. */
export async function openScriptedSession(
  responses: (string | Error)[],
  supportsExtendedApdu = false,
) {
  const connection = createScriptedConnection(
    [SELECT_RESPONSE, ...responses],
    supportsExtendedApdu,
  );
  return { connection, session: await openOathSession(connection) };
}

export async function openFakeSession({
  supportsExtendedApdu = true,
  ...appletOptions
}: FakeOathAppletOptions & { supportsExtendedApdu?: boolean } = {}) {
  const applet = new FakeOathApplet(appletOptions);
  const connection = createRecordingConnection(
    (commandApdu) => applet.processApdu(commandApdu),
    supportsExtendedApdu,
  );
  return { applet, connection, session: await openOathSession(connection) };
}

export function createFakeAccount(
  id: FakeAccount['id'],
  overrides: Partial<FakeAccount> = {},
): FakeAccount {
  return { id, secret: RFC_SECRETS.SHA1, ...overrides };
}

/** 30 s TOTP accounts whose IDs have the maximum length of 64 bytes. */
export function createLongAccounts(accountCount: number) {
  return Array.from({ length: accountCount }, (_, index) =>
    createFakeAccount(`Service ${index}:`.padEnd(64, 'a')),
  );
}
