import { getClockWarningText } from './clockWarningText';

const MINUTE_MS = 60_000;

test.each([0, 5 * MINUTE_MS, -5 * MINUTE_MS])('does not warn at an offset of %d ms', (offsetMs) => {
  expect(getClockWarningText({ offsetMs, isAutomaticTimeEnabled: true })).toBeNull();
});

test.each([
  ['5 minutes fast', 5 * MINUTE_MS + 1],
  ['7 minutes slow', -7 * MINUTE_MS],
  ['60 minutes fast', 60 * MINUTE_MS],
  ['2 hours slow', -120 * MINUTE_MS],
  ['24 hours fast', 24 * 60 * MINUTE_MS],
  ['2 days fast', 48 * 60 * MINUTE_MS],
])('warns that the clock is %s', (description, offsetMs) => {
  expect(getClockWarningText({ offsetMs, isAutomaticTimeEnabled: true })).toMatchObject({
    tone: 'warning',
    title: `Your phone’s clock is ${description}`,
  });
});

test('mentions that automatic time is off when the offset is unknown', () => {
  expect(getClockWarningText({ offsetMs: null, isAutomaticTimeEnabled: false })).toMatchObject({
    title: 'Automatic time is off',
  });
});

test('does not mention automatic time when the clock is known to be right', () => {
  expect(getClockWarningText({ offsetMs: 0, isAutomaticTimeEnabled: false })).toBeNull();
});

test.each([true, null])(
  'does not warn when the offset is unknown and isAutomaticTimeEnabled is %s',
  (isAutomaticTimeEnabled) => {
    expect(getClockWarningText({ offsetMs: null, isAutomaticTimeEnabled })).toBeNull();
  },
);
