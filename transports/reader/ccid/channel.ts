import { concatBytes } from '@noble/hashes/utils.js';

import { KeyError } from '@/oath/keyError';

import {
  type CcidCommand,
  type CcidReply,
  createMalformedReplyError,
  encodeCommand,
  parseMessageLength,
  parseReply,
} from './message';

export interface TransferLimits {
  /** On the scale of `performance.now()`, which a change of the phone's clock does not move. */
  deadlineMs: number;
  abortSignal: AbortSignal;
}

/** The bulk endpoints of a CCID interface. A failed or late transfer rejects with a `KeyError`. */
export interface BulkPipe {
  maxPacketSize: number;
  writeBytes(bytes: Uint8Array, limits: TransferLimits): Promise<void>;
  readBytes(maxLength: number, limits: TransferLimits): Promise<Uint8Array>;
}

export type SequenceCounter = () => number;

const SEQUENCE_NUMBER_COUNT = 256;
/** Android before version 9 truncates a longer transfer. */
const MAX_TRANSFER_LENGTH = 16_384;

export function createLimits(timeoutMs: number, abortSignal: AbortSignal): TransferLimits {
  return { deadlineMs: performance.now() + timeoutMs, abortSignal };
}

export function createSequenceCounter(): SequenceCounter {
  let commandCount = 0;
  return () => commandCount++ % SEQUENCE_NUMBER_COUNT;
}

/** Frames CCID messages over a bulk pipe and matches each reply to its command. */
export class CcidChannel {
  constructor(
    private readonly pipe: BulkPipe,
    private readonly maxMessageLength: number,
    private readonly getNextSequenceNumber: SequenceCounter,
  ) {}

  /** Resolves with the final reply, skipping time extensions and replies to earlier commands. */
  async sendCommand(command: CcidCommand, limits: TransferLimits): Promise<CcidReply> {
    const sequenceNumber = this.getNextSequenceNumber();
    await this.writeMessage(encodeCommand(command, sequenceNumber), limits);
    while (true) {
      const reply = parseReply(await this.readMessage(limits));
      if (reply.sequenceNumber === sequenceNumber && reply.commandStatus !== 'timeExtension') {
        return reply;
      }
    }
  }

  /** Reads and drops whatever the reader has queued. Rejects when nothing is queued. */
  async discardInput(limits: TransferLimits): Promise<void> {
    await this.readPackets(this.maxMessageLength, limits);
  }

  /** Sends no zero-length packet: a reader takes the end of a command from dwLength. */
  private async writeMessage(message: Uint8Array, limits: TransferLimits): Promise<void> {
    try {
      // Some readers truncate an oversized command without an error.
      if (message.length > this.maxMessageLength) {
        throw new KeyError(
          'readerFailed',
          `Command length ${message.length} exceeds maxMessageLength ${this.maxMessageLength}`,
        );
      }
      await this.pipe.writeBytes(message, limits);
    } finally {
      // A PUT command holds a secret.
      message.fill(0);
    }
  }

  /**
   * Reads one packet, then the length that its header announces. One oversized read would time out
   * on a message that fills its last packet, unless the reader appends a zero-length packet.
   */
  private async readMessage(limits: TransferLimits): Promise<Uint8Array> {
    let message = await this.readPackets(this.pipe.maxPacketSize, limits);
    const messageLength = parseMessageLength(message);
    if (messageLength > this.maxMessageLength) {
      throw createMalformedReplyError(`dwLength exceeds maxMessageLength ${this.maxMessageLength}`);
    }
    while (message.length < messageLength) {
      message = concatBytes(
        message,
        await this.readPackets(messageLength - message.length, limits),
      );
    }
    return message;
  }

  /** Skips zero-length packets. Requests whole packets, because a smaller buffer can overflow. */
  private async readPackets(expectedLength: number, limits: TransferLimits): Promise<Uint8Array> {
    const { maxPacketSize } = this.pipe;
    const packetCount = Math.ceil(Math.min(expectedLength, MAX_TRANSFER_LENGTH) / maxPacketSize);
    while (true) {
      const bytes = await this.pipe.readBytes(packetCount * maxPacketSize, limits);
      if (bytes.length > 0) return bytes;
    }
  }
}
