import { concatBytes } from '@noble/hashes/utils.js';

import { assertOrFail, encodeStatusWord, StatusWord } from './statusWord';

const SHORT_PART_LENGTH = 256;
const EXTENDED_PART_LENGTH = 3060;

/** Splits response data into parts. The form of each command sets the length of its part. */
export class ResponseChain {
  private remainingData: Uint8Array = new Uint8Array();

  /** Returns the first part of `data` with its status word, and keeps the rest. */
  startResponse(data: Uint8Array, isExtended: boolean): Uint8Array {
    const partLength = isExtended ? EXTENDED_PART_LENGTH : SHORT_PART_LENGTH;
    this.remainingData = data.subarray(partLength);
    return concatBytes(data.subarray(0, partLength), encodeStatusWord(this.getStatusWord()));
  }

  continueResponse(isExtended: boolean): Uint8Array {
    assertOrFail(this.remainingData.length > 0, StatusWord.instructionUnsupported);
    return this.startResponse(this.remainingData, isExtended);
  }

  discardRemainingData(): void {
    this.remainingData = new Uint8Array();
  }

  private getStatusWord(): number {
    const remainingLength = this.remainingData.length;
    if (remainingLength === 0) return StatusWord.success;
    return StatusWord.moreData | (remainingLength > 0xff ? 0 : remainingLength);
  }
}
