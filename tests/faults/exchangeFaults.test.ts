import { createCheckedRunner, FAULT_TIMINGS } from './checkedRunner';
import { HOTP_ID, PASSWORD, TOTP_ID, TOUCH_HOTP_ID, TOUCH_ID } from '../support/runnerAccounts';
import { setClockOffset, TRANSPORT_KINDS } from '../support/runnerHarness';

const READ = { kind: 'read' };
/** With these, a short-form CALCULATE ALL takes two exchanges. */
const EXTRA_IDS = Array.from({ length: 8 }, (_, index) => `Service ${index}:alice@example.com`);

/** `exchangeCount` covers every tap of the flow when no fault occurs. */
const FLOWS = [
  { name: 'read', request: READ, exchangeCount: 3 },
  { name: 'read at the end of a step', request: READ, clockOffset: 57, exchangeCount: 5 },
  {
    name: 'read in short form',
    request: READ,
    options: {
      appletOptions: { extraIds: EXTRA_IDS },
      keyOptions: { supportsExtendedApdu: false },
      readerModel: 'acr122u',
    },
    exchangeCount: 4,
  },
  {
    name: 'unlock',
    request: READ,
    options: { appletOptions: { password: PASSWORD } },
    exchangeCount: 5,
  },
  { name: 'generate HOTP', request: { kind: 'generate', credentialId: HOTP_ID }, exchangeCount: 2 },
  {
    name: 'generate HOTP with touch',
    request: { kind: 'generate', credentialId: TOUCH_HOTP_ID },
    exchangeCount: 2,
  },
  {
    name: 'generate TOTP by tap at the end of a step',
    request: { kind: 'generate', credentialId: TOUCH_ID },
    options: { appletOptions: { touchMode: 'nfcTap' } },
    clockOffset: 26,
    exchangeCount: 3,
  },
  { name: 'save', request: { kind: 'save' }, exchangeCount: 5 },
  { name: 'overwrite', request: { kind: 'save', label: { issuer: 'GitHub' } }, exchangeCount: 6 },
  { name: 'delete', request: { kind: 'delete', credentialId: TOTP_ID }, exchangeCount: 2 },
];

describe.each(TRANSPORT_KINDS)('over %s', (transport) => {
  describe.each(FLOWS)('$name', ({ request, options, clockOffset = 0, exchangeCount }) => {
    const faultPoints = Array.from({ length: exchangeCount }).flatMap((_, exchangeOffset) =>
      FAULT_TIMINGS.map((timing) => ({ timing, exchangeOffset })),
    );

    async function runFlow(fault, shouldCancel) {
      const checkedRunner = createCheckedRunner({ transport, ...options });
      setClockOffset(clockOffset);
      if (fault) checkedRunner.scheduleFault(fault);
      const startedRequest = await checkedRunner.startRequest(request);
      await checkedRunner.completeRequest(shouldCancel);
      const flowExchangeCount = checkedRunner.getExchangeCount();
      await checkedRunner.expectRecovery();
      return { outcome: startedRequest.outcome, flowExchangeCount };
    }

    test(`takes ${exchangeCount} exchanges`, async () => {
      expect(await runFlow()).toMatchObject({
        outcome: { status: 'succeeded' },
        flowExchangeCount: exchangeCount,
      });
    });

    describe.each(faultPoints)('$timing exchange $exchangeOffset', (faultPoint) => {
      test('a lost key is retried to success', async () => {
        const { outcome } = await runFlow({ ...faultPoint, faultName: 'loseKey' });
        expect(outcome.status).toBe('succeeded');
      });

      test('a swapped key is refused by generate and delete, and used by the rest', async () => {
        const { outcome } = await runFlow(
          { ...faultPoint, faultName: 'swapKey' },
          (state) => state.errorCode === 'differentKey',
        );
        const isBoundToKey = ['generate', 'delete'].includes(request.kind);
        expect(outcome.status).toBe(isBoundToKey ? 'cancelled' : 'succeeded');
      });

      test.each(['cancel', 'background'])('%s discards the result', async (faultName) => {
        const { outcome } = await runFlow({ ...faultPoint, faultName });
        expect(outcome.status).toBe('cancelled');
      });
    });
  });
});
