import { hexToBytes } from '@noble/hashes/utils.js';

import { BulkInEndpoint } from './bulkInEndpoint';
import type { CardSlot } from './cardSlot';
import {
  decodeHostCommand,
  encodeReply,
  HEADER_SIZE,
  type HostCommand,
  MessageType,
  type ReplyFields,
} from './ccidCodec';
import { type ReaderModel, supportsExtendedApdu } from './readerModels';
import { isExtendedApdu } from '../applet/commandApdu';

const CardStatus = { active: 0, inactive: 1, absent: 2 } as const;
const CommandStatus = { succeeded: 0x00, failed: 0x40, timeExtension: 0x80 } as const;
/** A value below 0x80 is the header offset of the invalid field. */
const SlotError = {
  commandUnsupported: 0x00,
  wrongLength: 0x01,
  wrongSlot: 0x05,
  wrongLevelParameter: 0x08,
  slotBusy: 0xe0,
  cardMute: 0xfe,
} as const;
const LevelParameter = { wholeApdu: 0x0000, nextBlock: 0x0010 } as const;
const CHAIN_CONTINUES_BIT = 0x01;
const CHAIN_CONTINUED_BIT = 0x02;
/** The answer to reset of a YubiKey NEO. */
const ATR = hexToBytes('3bfc1300008131fe15597562696b65794e454f7233e1');

/** The CCID command processor of one attached reader. */
export class CcidFirmware {
  readonly bulkIn: BulkInEndpoint;

  /** The XfrBlock that the key is processing. Closing the device does not end it. */
  private pendingCommand: HostCommand | null = null;
  private remainingResponse: Uint8Array = new Uint8Array();

  constructor(
    readonly model: ReaderModel,
    private readonly slot: CardSlot,
  ) {
    this.bulkIn = new BulkInEndpoint(model.sendsZeroLengthPacket, () => this.sendTimeExtension());
  }

  receiveMessage(bytes: Uint8Array): void {
    const command = decodeHostCommand(bytes);
    if (!command.hasValidLength || bytes.length > this.model.maxMessageLength) {
      return this.sendFailure(command, SlotError.wrongLength);
    }
    if (command.slotIndex !== 0) return this.sendFailure(command, SlotError.wrongSlot);
    if (this.pendingCommand) return this.sendFailure(command, SlotError.slotBusy);

    switch (command.type) {
      case MessageType.getSlotStatus:
        return this.sendReply(command);
      case MessageType.iccPowerOff:
        this.slot.powerOff();
        return this.sendReply(command);
      case MessageType.iccPowerOn:
        return this.processPowerOn(command);
      case MessageType.xfrBlock:
        return this.processXfrBlock(command);
      default:
        return this.sendFailure(command, SlotError.commandUnsupported);
    }
  }

  private processPowerOn(command: HostCommand): void {
    if (this.slot.state === 'absent') return this.sendFailure(command, SlotError.cardMute);
    this.slot.powerOn();
    this.sendReply(command, { payload: ATR });
  }

  private processXfrBlock(command: HostCommand): void {
    if (command.levelParameter === LevelParameter.nextBlock && this.remainingResponse.length > 0) {
      return this.sendResponseBlock(command, CHAIN_CONTINUED_BIT);
    }
    if (command.levelParameter !== LevelParameter.wholeApdu) {
      return this.sendFailure(command, SlotError.wrongLevelParameter);
    }
    if (isExtendedApdu(command.payload) && !supportsExtendedApdu(this.model)) {
      return this.sendFailure(command, SlotError.wrongLength);
    }
    void this.forwardApdu(command);
  }

  private async forwardApdu(command: HostCommand): Promise<void> {
    this.pendingCommand = command;
    const response = await this.slot.transferApdu(command.payload);
    this.pendingCommand = null;
    if (!response) return this.sendFailure(command, SlotError.cardMute);
    this.remainingResponse = response;
    this.sendResponseBlock(command, 0);
  }

  private sendResponseBlock(command: HostCommand, continuedBit: number): void {
    const blockSize = this.model.maxMessageLength - HEADER_SIZE;
    const payload = this.remainingResponse.subarray(0, blockSize);
    this.remainingResponse = this.remainingResponse.subarray(blockSize);
    const continuesBit = this.remainingResponse.length > 0 ? CHAIN_CONTINUES_BIT : 0;
    this.sendReply(command, { payload, chainParameter: continuedBit | continuesBit });
  }

  private sendTimeExtension(): void {
    if (!this.pendingCommand) return;
    // In a time extension, bError is a timeout multiplier.
    this.sendReply(this.pendingCommand, { status: CommandStatus.timeExtension, error: 1 });
  }

  private sendFailure(command: HostCommand, error: number): void {
    this.sendReply(command, { status: CommandStatus.failed, error });
  }

  private sendReply(command: HostCommand, fields: Partial<ReplyFields> = {}): void {
    const status = (fields.status ?? CommandStatus.succeeded) | CardStatus[this.slot.state];
    this.bulkIn.queueMessage(encodeReply(command, { ...fields, status }));
  }
}
