import { createStatusError } from './statusWord';

test.each([
  ['select', '6a82', 'unsupportedKey'],
  ['select', '6a81', 'unsupportedKey'],
  ['select', '6700', 'unsupportedKey'],
  ['calculateAll', '6d00', 'unsupportedKey'],
  ['calculateAll', '6581', 'commandFailed'],
  ['validate', '6a80', 'wrongPassword'],
  ['validate', '6983', 'passwordBlocked'],
  ['validate', '63c0', 'passwordBlocked'],
  ['calculate', '6982', 'touchTimeout'],
  ['calculate', '6984', 'accountNotFound'],
  ['delete', '6984', 'accountNotFound'],
  ['put', '6a84', 'storageFull'],
  ['put', '6f00', 'storageFull'],
  ['put', '6985', 'writeRefused'],
  ['put', '6a80', 'commandFailed'],
  ['put', '63c2', 'commandFailed'],
] as const)('maps the %s status %s to %s', (commandName, statusHex, code) => {
  expect(createStatusError(commandName, parseInt(statusHex, 16))).toMatchObject({
    code,
    retryCount: null,
  });
});

test.each([1, 15])('reads a retry count of %d from the VALIDATE status', (retryCount) => {
  expect(createStatusError('validate', 0x63c0 + retryCount)).toMatchObject({
    code: 'wrongPassword',
    retryCount,
  });
});
