import { bytesToHex, hexToBytes } from '@noble/hashes/utils.js';

import { FakeOathApplet } from './fakeOathApplet';
import { RFC_SECRET } from './sampleKeys';
import { SimulatedUsbReader } from './simulatedUsbReader';

const GET_SLOT_STATUS = '6500000000000a000000';
const POWER_ON = '6200000000000b000000';
const SELECT = '00a4040007a0000005272101';
/** CALCULATE of the HOTP account `a`. */
const CALCULATE = '00a20001057101617400';
const CARD_ABSENT_REPLY = '8000000000000c42fe00';

beforeEach(() => jest.useFakeTimers());
afterEach(() => {
  jest.clearAllTimers();
  jest.useRealTimers();
});

function encodeXfrBlock(apduHex) {
  const lengthHex = bytesToHex(Uint8Array.of(apduHex.length / 2));
  return `6f${lengthHex}000000000c000000${apduHex}`;
}

async function openReader(reader) {
  const [{ deviceName }] = await reader.listDevices();
  await reader.requestPermission(deviceName);
  await reader.openDevice(deviceName);
}

async function exchangeHex(reader, commandHex) {
  await reader.writeBulk(hexToBytes(commandHex));
  return bytesToHex(await reader.readBulk(4096, 1000));
}

async function selectApplet(reader) {
  await openReader(reader);
  await exchangeHex(reader, POWER_ON);
  return exchangeHex(reader, encodeXfrBlock(SELECT));
}

function createFixture({ model = 'yubiKey', requireTouch = false } = {}) {
  const accounts = [{ id: 'a', secret: RFC_SECRET, type: 'hotp', requireTouch }];
  const applet = new FakeOathApplet({ accounts });
  const reader = new SimulatedUsbReader(applet);
  reader.attachReader(model);
  return { applet, reader };
}

test('starts detached', async () => {
  expect(await new SimulatedUsbReader(new FakeOathApplet()).listDevices()).toEqual([]);
});

test('refuses to open without permission', async () => {
  const { reader } = createFixture();
  reader.setPermissionGranted(false);
  await expect(openReader(reader)).rejects.toThrow('No permission');
});

test('forgets the permission on detach', async () => {
  const { reader } = createFixture();
  await openReader(reader);
  reader.attachReader();
  expect(await reader.listDevices()).toMatchObject([{ hasPermission: false }]);
});

test('answers as in a trace of a YubiKey NEO', async () => {
  const { reader } = createFixture();
  await openReader(reader);
  expect(await exchangeHex(reader, POWER_ON)).toBe(
    '8016000000000b0000003bfc1300008131fe15597562696b65794e454f7233e1',
  );
  expect(await exchangeHex(reader, GET_SLOT_STATUS)).toBe('8100000000000a000000');
});

test('reports an empty slot after removeKey', async () => {
  const { reader } = createFixture();
  await openReader(reader);
  reader.removeKey();
  expect(await exchangeHex(reader, GET_SLOT_STATUS)).toBe('8100000000000a020000');
});

test('refuses an extended APDU on a short-only reader', async () => {
  const { reader } = createFixture({ model: 'acr122u' });
  await selectApplet(reader);
  const reply = await exchangeHex(reader, encodeXfrBlock('00a4000100000a74080000000000000001'));
  expect(reply).toBe('8000000000000c400100');
});

test('answers with the applet that setApplet supplied', async () => {
  const { reader } = createFixture();
  reader.setApplet(new FakeOathApplet({ hasOathApplet: false }));
  expect(await selectApplet(reader)).toBe('8002000000000c0000006a82');
});

test('logs APDUs and counts transfers', async () => {
  const { reader } = createFixture();
  await selectApplet(reader);
  expect(reader).toMatchObject({ commandLog: [hexToBytes(SELECT)], transferCount: 4 });
});

describe('during a touch wait', () => {
  async function startTouchWait() {
    const fixture = createFixture({ requireTouch: true });
    await selectApplet(fixture.reader);
    await fixture.reader.writeBulk(hexToBytes(encodeXfrBlock(CALCULATE)));
    return fixture;
  }

  test('sends a time extension', async () => {
    const { reader } = await startTouchWait();
    const read = reader.readBulk(64, 1000);
    jest.advanceTimersByTime(500);
    expect(bytesToHex(await read)).toBe('8000000000000c800100');
  });

  test('reports a busy slot', async () => {
    const { reader } = await startTouchWait();
    expect(await exchangeHex(reader, GET_SLOT_STATUS)).toBe('8100000000000a40e000');
  });

  test("closeDevice fails the pending read and leaves only the applet's touch timer", async () => {
    const { reader } = await startTouchWait();
    const read = reader.readBulk(64, 1000);
    await reader.closeDevice();
    expect(await read).toBeNull();
    expect(jest.getTimerCount()).toBe(1);
  });
});

describe('loseKeyAt', () => {
  test.each([
    ['before', 0],
    ['after', 1],
  ])('with timing %s leaves the HOTP counter at %i', async (timing, counter) => {
    const { applet, reader } = createFixture();
    reader.loseKeyAt({ exchangeIndex: 1, timing });
    await selectApplet(reader);
    expect(await exchangeHex(reader, encodeXfrBlock(CALCULATE))).toBe(CARD_ABSENT_REPLY);
    expect(applet.getAccounts()).toMatchObject([{ counter }]);
  });

  test('affects one connection only', async () => {
    const { reader } = createFixture();
    reader.loseKeyAt({ exchangeIndex: 0, timing: 'before' });
    await selectApplet(reader);
    await reader.closeDevice();
    expect(await selectApplet(reader)).toMatch(/9000$/);
  });
});
