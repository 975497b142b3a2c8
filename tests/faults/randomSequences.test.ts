import * as fc from 'fast-check';

import { createCheckedRunner, FAULT_NAMES, FAULT_TIMINGS } from './checkedRunner';
import { HOTP_ID, PASSWORD, TOTP_ID, TOUCH_HOTP_ID, TOUCH_ID } from '../support/runnerAccounts';
import { advanceTime, TRANSPORT_KINDS } from '../support/runnerHarness';

const SEED = 4226;
const RUN_COUNT = 100;

const REQUESTS = [
  { kind: 'read' },
  { kind: 'generate', credentialId: HOTP_ID },
  { kind: 'generate', credentialId: TOUCH_ID },
  { kind: 'generate', credentialId: TOUCH_HOTP_ID },
  { kind: 'save' },
  { kind: 'save', label: { issuer: 'GitHub' } },
  { kind: 'delete', credentialId: TOTP_ID },
  { kind: 'delete', credentialId: HOTP_ID },
];

const ACTION_HANDLERS = {
  startRequest: (checkedRunner, request) => checkedRunner.startRequest(request),
  answerPrompt: (checkedRunner) => checkedRunner.answerPrompt(),
  scheduleFault: (checkedRunner, fault) => checkedRunner.scheduleFault(fault),
  injectFault: (checkedRunner, faultName) => checkedRunner.faults[faultName](),
  advanceTime: (_checkedRunner, durationMs) => advanceTime(durationMs),
  shiftClock: (_checkedRunner, offsetMs) => jest.setSystemTime(Date.now() + offsetMs),
};

function defineAction(weight, name, argument = fc.constant(null)) {
  return { weight, arbitrary: fc.tuple(fc.constant(name), argument) };
}

const faultNames = fc.constantFrom(...FAULT_NAMES);
const scheduledFaults = fc.record({
  faultName: faultNames,
  timing: fc.constantFrom(...FAULT_TIMINGS),
  exchangeOffset: fc.nat(4),
});
const actionSequences = fc.array(
  fc.oneof(
    defineAction(4, 'startRequest', fc.constantFrom(...REQUESTS)),
    defineAction(4, 'answerPrompt'),
    defineAction(2, 'scheduleFault', scheduledFaults),
    defineAction(2, 'injectFault', faultNames),
    defineAction(4, 'advanceTime', fc.constantFrom(100, 500, 3_000, 16_000, 31_000)),
    defineAction(1, 'shiftClock', fc.integer({ min: -90_000, max: 90_000 })),
  ),
  { minLength: 1, maxLength: 60, size: 'max' },
);
const appletOptionSets = fc.constantFrom({}, { touchMode: 'nfcTap' }, { password: PASSWORD });

test.each(TRANSPORT_KINDS)('random actions and faults over %s keep the invariants', (transport) =>
  fc.assert(
    fc.asyncProperty(appletOptionSets, actionSequences, async (appletOptions, actions) => {
      const checkedRunner = createCheckedRunner({ transport, appletOptions });
      for (const [name, argument] of actions) {
        await ACTION_HANDLERS[name](checkedRunner, argument);
      }
      checkedRunner.faults.cancel();
      await advanceTime();
      await checkedRunner.expectRecovery();
    }),
    { seed: SEED, numRuns: RUN_COUNT },
  ),
);
