import { KeyError, type KeyErrorCode } from './keyError';
import type { CommandName } from './protocolConstants';

export const STATUS_SUCCESS = 0x9000;
const STATUS_MORE_DATA = 0x6100;
const STATUS_RETRY_COUNT = 0x63c0;
const STATUS_INSTRUCTION_UNSUPPORTED = 0x6d00;

/** The same status word means different things for different commands. */
const ERROR_CODE_BY_STATUS: Partial<Record<CommandName, Record<number, KeyErrorCode>>> = {
  validate: { 0x6a80: 'wrongPassword', 0x6983: 'passwordBlocked', 0x63c0: 'passwordBlocked' },
  calculate: { 0x6982: 'touchTimeout', 0x6984: 'accountNotFound' },
  delete: { 0x6984: 'accountNotFound' },
  // A YubiKey NEO reports full storage as 6F00.
  put: { 0x6a84: 'storageFull', 0x6f00: 'storageFull', 0x6985: 'writeRefused' },
};

export function hasMoreData(statusWord: number): boolean {
  return (statusWord & 0xff00) === STATUS_MORE_DATA;
}

export function createStatusError(commandName: CommandName, statusWord: number): KeyError {
  const message = `${commandName} failed with status word ${statusWord.toString(16).padStart(4, '0')}`;
  const errorCode = ERROR_CODE_BY_STATUS[commandName]?.[statusWord];
  if (errorCode) return new KeyError(errorCode, message);
  if (commandName === 'validate' && (statusWord & 0xfff0) === STATUS_RETRY_COUNT) {
    return new KeyError('wrongPassword', message, { retryCount: statusWord & 0x0f });
  }
  if (commandName === 'select' || statusWord === STATUS_INSTRUCTION_UNSUPPORTED) {
    return new KeyError('unsupportedKey', message);
  }
  return new KeyError('commandFailed', message);
}
