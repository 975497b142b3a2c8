import {
  createRecordingConnection,
  createScriptedConnection,
} from '@/tests/support/oathConnections';
import { decodeHex } from '@/tests/support/oathReference';

import { type Command, encodeApdu, sendCommand } from './apdu';

const LIST: Command = { name: 'list' };

describe('encodeApdu', () => {
  const data = decodeHex('aabb');

  test.each<[string, Command, string]>([
    ['a short command with data', { name: 'delete', data }, '00020000 02 aabb'],
    ['a short command without data', LIST, '00a10000 00'],
    [
      'an extended command with data',
      { name: 'calculateAll', data, isExtended: true },
      '00a40001 000002 aabb',
    ],
    ['an extended command without data', { ...LIST, isExtended: true }, '00a10000 000000'],
  ])('encodes %s', (_description, command, expectedHex) => {
    expect(encodeApdu(command)).toEqual(decodeHex(expectedHex));
  });
});

describe('sendCommand', () => {
  test('joins the parts of a chained response', async () => {
    const connection = createScriptedConnection(['0102 6100', '03 6101', '04 9000']);
    expect(await sendCommand(connection, LIST)).toEqual(decodeHex('01020304'));
  });

  test('asks for the next part with SEND REMAINING', async () => {
    const connection = createScriptedConnection(['01 6101', '02 9000']);
    await sendCommand(connection, LIST);
    expect(connection.transmitApdu.mock.lastCall[0]).toEqual(decodeHex('00a5000000'));
  });

  test('accepts a first part without data', async () => {
    const connection = createScriptedConnection(['6101', '01 9000']);
    expect(await sendCommand(connection, LIST)).toEqual(decodeHex('01'));
  });

  test.each([
    ['an empty response', [''], 'malformedResponse'],
    ['half a status word', ['90'], 'malformedResponse'],
    ['data with an error status', ['0102 6581'], 'commandFailed'],
    ['a chain that ends without the announced data', ['01 6101', '9000'], 'malformedResponse'],
    ['a chain that makes no progress', ['01 6101', '6101'], 'malformedResponse'],
    ['a chain that ends with an error status', ['01 6101', '02 6581'], 'commandFailed'],
  ])('rejects %s', async (_description, responses, code) => {
    await expect(sendCommand(createScriptedConnection(responses), LIST)).rejects.toMatchObject({
      code,
    });
  });

  test('stops an endless response after 256 exchanges', async () => {
    const connection = createRecordingConnection(() => decodeHex('01 6100'));
    await expect(sendCommand(connection, LIST)).rejects.toMatchObject({
      code: 'malformedResponse',
    });
    expect(connection.transmitApdu).toHaveBeenCalledTimes(256);
  });
});
