import type { FakeOathApplet } from '../fakeOathApplet';

export interface KeyLoss {
  /** Counts APDUs from 0 within a connection. */
  exchangeIndex: number;
  /** `before`: the applet never receives the command. `after`: only the response is lost. */
  timing: 'before' | 'after';
}

export type CardState = 'active' | 'inactive' | 'absent';

/** The key in a simulated reader: its presence, its power and its scheduled loss. */
export class CardSlot {
  readonly commandLog: Uint8Array[] = [];

  private isKeyPresent = true;
  private isKeyLost = false;
  private isPowered = false;
  private powerOffCount = 0;
  private exchangeCount = 0;
  private nextKeyLoss: KeyLoss | null = null;
  private keyLoss: KeyLoss | null = null;

  constructor(private applet: FakeOathApplet) {}

  get state(): CardState {
    if (!this.isKeyPresent || this.isKeyLost) return 'absent';
    return this.isPowered ? 'active' : 'inactive';
  }

  setApplet(applet: FakeOathApplet): void {
    this.powerOff();
    this.applet = applet;
  }

  presentKey(): void {
    this.isKeyPresent = true;
  }

  removeKey(): void {
    this.isKeyPresent = false;
    this.powerOff();
  }

  scheduleKeyLoss(keyLoss: KeyLoss): void {
    this.nextKeyLoss = keyLoss;
  }

  startConnection(): void {
    this.isKeyLost = false;
    this.exchangeCount = 0;
    this.keyLoss = this.nextKeyLoss;
    this.nextKeyLoss = null;
  }

  powerOn(): void {
    this.isPowered = true;
    this.applet.powerOn();
  }

  powerOff(): void {
    this.isPowered = false;
    this.powerOffCount += 1;
    this.applet.powerOff();
  }

  /** Resolves with null when the key has no power, or loses it before it responds. */
  async transferApdu(commandApdu: Uint8Array): Promise<Uint8Array | null> {
    const lossTiming = this.keyLoss?.exchangeIndex === this.exchangeCount && this.keyLoss.timing;
    this.exchangeCount += 1;
    this.commandLog.push(commandApdu.slice());

    if (lossTiming === 'before') this.loseKey();
    if (this.state !== 'active') return null;
    const initialPowerOffCount = this.powerOffCount;
    const response = await this.applet.processApdu(commandApdu);
    if (lossTiming === 'after') this.loseKey();
    return this.powerOffCount === initialPowerOffCount ? response : null;
  }

  private loseKey(): void {
    this.isKeyLost = true;
    this.powerOff();
  }
}
