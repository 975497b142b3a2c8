export interface LockRequest {
  /** Resolves when every earlier request has been released. */
  acquired: Promise<void>;
  /** Call once, after `acquired` resolves. */
  releaseLock(): void;
}

/** A first-in, first-out mutex. The native module holds one session at a time. */
export interface SessionLock {
  /** True while the lock is neither held nor requested. */
  isIdle(): boolean;
  requestLock(): LockRequest;
}

export function createSessionLock(): SessionLock {
  /** The `resolve` function of each request. Index 0 holds the lock. */
  const queue: (() => void)[] = [];

  function grantLock(): void {
    queue[0]?.();
  }

  function releaseLock(): void {
    queue.shift();
    grantLock();
  }

  return {
    isIdle: () => queue.length === 0,
    requestLock() {
      const acquired = new Promise<void>((resolve) => queue.push(resolve));
      grantLock();
      return { acquired, releaseLock };
    },
  };
}
