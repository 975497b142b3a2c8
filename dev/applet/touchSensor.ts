/** `button`: a key on USB, which waits for a press. `nfcTap`: presenting the key is the touch. */
export type TouchMode = 'button' | 'nfcTap';

const TOUCH_TIMEOUT_MS = 15_000;

interface TouchRequest {
  timer: ReturnType<typeof setTimeout>;
  resolve(isTouched: boolean): void;
}

export class TouchSensor {
  private readonly mode: TouchMode;
  private tapDeadlineMs = 0;
  private pendingRequest: TouchRequest | null = null;

  constructor(mode: TouchMode) {
    this.mode = mode;
  }

  startTapWindow(): void {
    this.tapDeadlineMs = Date.now() + TOUCH_TIMEOUT_MS;
  }

  endTapWindow(): void {
    this.tapDeadlineMs = 0;
  }

  /** Resolves with false after the timeout or `cancelRequest`. */
  requestTouch(): Promise<boolean> {
    if (this.mode === 'nfcTap') return Promise.resolve(Date.now() < this.tapDeadlineMs);
    this.cancelRequest();
    return new Promise((resolve) => {
      const timer = setTimeout(() => this.cancelRequest(), TOUCH_TIMEOUT_MS);
      this.pendingRequest = { timer, resolve };
    });
  }

  pressButton(): void {
    this.resolveRequest(true);
  }

  cancelRequest(): void {
    this.resolveRequest(false);
  }

  private resolveRequest(isTouched: boolean): void {
    if (!this.pendingRequest) return;
    clearTimeout(this.pendingRequest.timer);
    this.pendingRequest.resolve(isTouched);
    this.pendingRequest = null;
  }
}
