import { hexToBytes } from '@noble/hashes/utils.js';
import * as fc from 'fast-check';

import { FakeOathApplet } from '@/dev/fakeOathApplet';
import { SimulatedUsbReader } from '@/dev/simulatedUsbReader';
import { decodeHostCommand, encodeReply } from '@/dev/usb/ccidCodec';
import { hasErrorCode } from '@/oath/keyError';

import { MAX_BLOCK_COUNT } from './ccid/transferApdu';
import { createUsbReaderTransport } from './usbReaderTransport';

const COMMAND_APDU = hexToBytes('00a10000');
const SUCCESS = hexToBytes('9000');
const TIMEOUT_MS = 1000;
const READ_DURATION_MS = 1;
const READER_FAILED = { code: 'readerFailed' };
const lifecycle = { runPermissionRequest: (request) => request() };

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

/**
 * Sends one APDU to a reader that answers each read with `getTransfer(command, readIndex)`.
 * `command` is the last CCID command and `readIndex` counts the reads since it.
 */
async function transmitToScript(getTransfer, commandApdu = COMMAND_APDU) {
  const reader = new SimulatedUsbReader(new FakeOathApplet());
  reader.attachReader();
  const transport = createUsbReaderTransport(reader, lifecycle);
  const connection = await transport.openConnection(new AbortController().signal);

  const commands = [];
  const readLengths = [];
  let readIndex = 0;
  let unreadBytes = new Uint8Array();
  reader.writeBulk = async (bytes) => {
    commands.push(decodeHostCommand(bytes));
    readIndex = 0;
    return true;
  };
  reader.readBulk = async (maxLength) => {
    readLengths.push(maxLength);
    jest.advanceTimersByTime(READ_DURATION_MS);
    const bytes = unreadBytes.length > 0 ? unreadBytes : getTransfer(commands.at(-1), readIndex++);
    unreadBytes = bytes?.subarray(maxLength) ?? new Uint8Array();
    return bytes?.subarray(0, maxLength) ?? null;
  };

  const outcome = connection.transmitApdu(commandApdu, TIMEOUT_MS).catch((error) => error);
  await jest.runAllTimersAsync();
  return { outcome: await outcome, commands, readLengths };
}

function encodeBlock(command, payload, chainParameter = 0) {
  return encodeReply(command, { status: 0, payload, chainParameter });
}

describe('tolerated replies', () => {
  test.each([
    ['a zero-length packet', () => new Uint8Array()],
    ['a time extension', (command) => encodeReply(command, { status: 0x80, error: 1 })],
    [
      'a reply with another bSeq',
      (command) => encodeBlock({ ...command, sequenceNumber: 200 }, hexToBytes('6982')),
    ],
  ])('skips %s', async (_description, getSkippedTransfer) => {
    const { outcome } = await transmitToScript((command, readIndex) =>
      readIndex === 0 ? getSkippedTransfer(command) : encodeBlock(command, SUCCESS),
    );
    expect(outcome).toEqual(SUCCESS);
  });

  test("a forward jump of the phone's clock does not time out an exchange", async () => {
    const { outcome } = await transmitToScript((command, readIndex) => {
      jest.setSystemTime(Date.now() + 60 * TIMEOUT_MS);
      return readIndex === 0 ? new Uint8Array() : encodeBlock(command, SUCCESS);
    });
    expect(outcome).toEqual(SUCCESS);
  });

  test('reassembles a message that arrives one packet per transfer', async () => {
    const payload = Uint8Array.from({ length: 200 }, (_, index) => index);
    const { outcome } = await transmitToScript((command, readIndex) =>
      encodeBlock(command, payload).subarray(readIndex * 64, (readIndex + 1) * 64),
    );
    expect(outcome).toEqual(payload);
  });

  test('requests each further block of a chain with an empty XfrBlock', async () => {
    const chainParameters = [1, 3, 2];
    const { commands } = await transmitToScript((command) =>
      encodeBlock(command, SUCCESS, chainParameters.shift()),
    );
    const nextBlockCommand = { type: 0x6f, levelParameter: 0x10, payload: new Uint8Array() };
    expect(commands.slice(1)).toMatchObject([nextBlockCommand, nextBlockCommand]);
  });
});

describe('failures', () => {
  test.each([
    ['a mute card', { status: 0x41, error: 0xfe }, 'tagLost'],
    ['an empty slot', { status: 0x42, error: 0xfb }, 'tagLost'],
    ['a hardware error', { status: 0x40, error: 0xfb }, 'readerFailed'],
    ['a response without a status word', { status: 0 }, 'readerFailed'],
    ['a chain without a start', { status: 0, payload: SUCCESS, chainParameter: 2 }, 'readerFailed'],
  ])('reports %s', async (_description, fields, code) => {
    const { outcome } = await transmitToScript((command) => encodeReply(command, fields));
    expect(outcome).toMatchObject({ code });
  });

  test('refuses a SlotStatus as the reply to an XfrBlock', async () => {
    const { outcome } = await transmitToScript((command) =>
      encodeBlock({ ...command, type: 0x65 }, SUCCESS),
    );
    expect(outcome).toMatchObject(READER_FAILED);
  });

  test('reports a read that times out', async () => {
    expect((await transmitToScript(() => null)).outcome).toMatchObject(READER_FAILED);
  });

  test('does not send a command that exceeds the message limit', async () => {
    const result = await transmitToScript(() => null, new Uint8Array(3063));
    expect(result).toMatchObject({ outcome: READER_FAILED, commands: [] });
  });
});

describe('bounds', () => {
  test.each([
    ['time extensions', (command) => encodeReply(command, { status: 0x80, error: 255 })],
    ['zero-length packets', () => new Uint8Array()],
    ['stale replies', (command) => encodeBlock({ ...command, sequenceNumber: 200 }, SUCCESS)],
  ])('ends endless %s at timeoutMs', async (_description, getTransfer) => {
    const { outcome, readLengths } = await transmitToScript(getTransfer);
    expect(outcome).toMatchObject(READER_FAILED);
    expect(readLengths).toHaveLength(TIMEOUT_MS / READ_DURATION_MS);
  });

  test('ends an endless chain of any block size at the block or length limit', async () => {
    const property = fc.asyncProperty(fc.nat(3062), async (blockSize) => {
      const { outcome, commands } = await transmitToScript((command) =>
        encodeBlock(command, new Uint8Array(blockSize), command.levelParameter === 0 ? 1 : 3),
      );
      expect(outcome).toMatchObject(READER_FAILED);
      expect(commands.length).toBeLessThanOrEqual(MAX_BLOCK_COUNT);
      expect((commands.length - 1) * blockSize).toBeLessThanOrEqual(65_538);
    });
    await fc.assert(property, { seed: 2103, numRuns: 30 });
  });

  test('refuses any dwLength above the message limit after one packet', async () => {
    const property = fc.asyncProperty(
      fc.integer({ min: 3063, max: 0xffffffff }),
      async (length) => {
        const result = await transmitToScript((command) => {
          const message = encodeBlock(command, new Uint8Array(54));
          new DataView(message.buffer).setUint32(1, length, true);
          return message;
        });
        expect(result).toMatchObject({ outcome: READER_FAILED, readLengths: [64] });
      },
    );
    await fc.assert(property, { seed: 2104, numRuns: 50 });
  });

  test('gives a response or a KeyError for any repeating sequence of transfers', async () => {
    const replyFields = fc.record({
      status: fc.oneof(fc.constantFrom(0x00, 0x40, 0x80), fc.nat(255)),
      error: fc.nat(255),
      chainParameter: fc.nat(4),
      payload: fc.uint8Array({ maxLength: 200, size: 'max' }),
    });
    const transfer = fc.oneof(fc.uint8Array({ size: 'medium' }), replyFields, replyFields);
    const property = fc.asyncProperty(fc.array(transfer, { minLength: 1 }), async (transfers) => {
      let transferIndex = 0;
      const { outcome, readLengths } = await transmitToScript((command) => {
        const next = transfers[transferIndex++ % transfers.length];
        return 'status' in next ? encodeReply(command, next) : next;
      });
      expect(outcome.length >= 2 || hasErrorCode(outcome, 'readerFailed', 'tagLost')).toBe(true);
      expect(readLengths.length).toBeLessThanOrEqual(TIMEOUT_MS / READ_DURATION_MS);
      expect(Math.max(...readLengths)).toBeLessThanOrEqual(3072);
    });
    await fc.assert(property, { seed: 2105, numRuns: 300 });
  });
});
