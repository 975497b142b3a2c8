import { hexToBytes } from '@noble/hashes/utils.js';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { SEND_REMAINING, sendCommand } from './applet/testCommands';
import { FakeOathApplet, type FakeAccount } from './fakeOathApplet';

const TRANSCRIPT_DIRECTORY = join(__dirname, '../tests/fixtures/transcripts');
const SELECT_RESPONSE_PATTERN = /^7903(.{6})7108(.{16})(?:7408(.{16}))?/;

interface Exchange {
  command: string;
  response: string;
}

function convertAccount({ issuer, name, period, secretHex, counter, ...fields }): FakeAccount {
  const periodPrefix = period && period !== 30 ? `${period}/` : '';
  return {
    ...fields,
    id: periodPrefix + (issuer ? `${issuer}:${name}` : name),
    secret: hexToBytes(secretHex),
    counter: counter ?? 0,
  };
}

/** Takes the version, salt and challenge from the recorded SELECT response. */
function createRecordedApplet(transcript, fileName: string) {
  const [, version, salt, challenge] = SELECT_RESPONSE_PATTERN.exec(
    transcript.exchanges[0].response,
  );
  const [major, minor, patch] = hexToBytes(version);
  return new FakeOathApplet({
    accounts: transcript.accounts.map(convertAccount),
    firmwareVersion: [major, minor, patch],
    salt: hexToBytes(salt),
    password: transcript.password,
    createChallenge: () => hexToBytes(challenge),
    touchMode: fileName.includes('nfc') ? 'nfcTap' : 'button',
  });
}

/** Firmwares differ in the length of a response part, so only whole responses are compared. */
function joinChainedExchanges(exchanges: Exchange[]) {
  const joinedExchanges: Exchange[] = [];
  for (const { command, response } of exchanges) {
    if (command === SEND_REMAINING) {
      const previous = joinedExchanges.at(-1);
      previous.response = previous.response.slice(0, -4) + response;
    } else {
      joinedExchanges.push({ command, response });
    }
  }
  return joinedExchanges;
}

async function readWholeResponse(applet: FakeOathApplet, command: string) {
  let response = await sendCommand(applet, command);
  while (/61..$/.test(response)) {
    response = response.slice(0, -4) + (await sendCommand(applet, SEND_REMAINING));
  }
  return response;
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test.each(readdirSync(TRANSCRIPT_DIRECTORY).filter((fileName) => fileName.endsWith('.json')))(
  'reproduces the responses of %s',
  async (fileName) => {
    const transcript = JSON.parse(readFileSync(join(TRANSCRIPT_DIRECTORY, fileName), 'utf8'));
    const applet = createRecordedApplet(transcript, fileName);

    for (const { command, response } of joinChainedExchanges(transcript.exchanges)) {
      const pendingResponse = readWholeResponse(applet, command);
      if (fileName.includes('pressed')) applet.pressButton();
      if (fileName.includes('timeout')) jest.advanceTimersByTime(15_000);
      expect({ command, response: await pendingResponse }).toEqual({ command, response });
    }
  },
);
