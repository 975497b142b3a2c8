import { concatBytes } from '@noble/hashes/utils.js';

import { PACKET_SIZE } from './readerModels';

interface PendingRead {
  maxLength: number;
  receivedBytes: Uint8Array;
  /** Null: the transfer failed or timed out. */
  resolve(result: Uint8Array | null): void;
}

const IDLE_INTERVAL_MS = 500;

/** The packets that a reader has queued for the host. They survive a close, as on a real device. */
export class BulkInEndpoint {
  private readonly packets: Uint8Array[] = [];
  private pendingRead: PendingRead | null = null;
  private timeoutTimer: ReturnType<typeof setTimeout> | undefined;
  private idleTimer: ReturnType<typeof setInterval> | undefined;

  /** `onIdle` is called every 500 ms while a read waits. */
  constructor(
    private readonly sendsZeroLengthPacket: boolean,
    private readonly onIdle: () => void,
  ) {}

  queueMessage(message: Uint8Array): void {
    for (let offset = 0; offset < message.length; offset += PACKET_SIZE) {
      this.packets.push(message.slice(offset, offset + PACKET_SIZE));
    }
    if (this.sendsZeroLengthPacket && message.length % PACKET_SIZE === 0) {
      this.packets.push(new Uint8Array());
    }
    this.deliverPackets();
  }

  /** As on Android, a timeout of 0 never expires and a failed read loses what it received. */
  readPackets(maxLength: number, timeoutMs: number): Promise<Uint8Array | null> {
    if (this.pendingRead) throw new Error('A bulk IN transfer is already pending');
    return new Promise((resolve) => {
      this.pendingRead = { maxLength, receivedBytes: new Uint8Array(), resolve };
      this.deliverPackets();
      if (!this.pendingRead) return;
      this.idleTimer = setInterval(this.onIdle, IDLE_INTERVAL_MS);
      if (timeoutMs > 0) this.timeoutTimer = setTimeout(() => this.failPendingRead(), timeoutMs);
    });
  }

  failPendingRead(): void {
    this.finishRead(null);
  }

  private deliverPackets(): void {
    while (this.pendingRead) {
      const packet = this.packets.shift();
      if (!packet) return;
      const bytes = concatBytes(this.pendingRead.receivedBytes, packet);
      const { maxLength } = this.pendingRead;
      if (bytes.length > maxLength) this.failPendingRead();
      else if (bytes.length === maxLength || packet.length < PACKET_SIZE) this.finishRead(bytes);
      else this.pendingRead.receivedBytes = bytes;
    }
  }

  private finishRead(result: Uint8Array | null): void {
    clearTimeout(this.timeoutTimer);
    clearInterval(this.idleTimer);
    this.pendingRead?.resolve(result);
    this.pendingRead = null;
  }
}
