import { hex } from '@scure/base';

import { hasErrorCode, KeyError } from '../keyError';
import type { OathSession } from '../session';
import { deriveAccessKey } from '../unlockCrypto';

/** The access key of each unlocked key, in memory only. Passwords are not kept. */
export class AccessKeyStore {
  private readonly accessKeyByKeyId = new Map<string, Uint8Array>();

  /** Runs PBKDF2, so call it between taps. */
  addPassword(keyId: string, password: string): void {
    this.accessKeyByKeyId.set(keyId, deriveAccessKey(password, hex.decode(keyId)));
  }

  /** A refused access key is removed, so that later taps do not use up the key's attempts. */
  async unlockSession(session: OathSession): Promise<void> {
    if (!session.isLocked) return;
    const accessKey = this.accessKeyByKeyId.get(session.keyId);
    if (!accessKey) throw new KeyError('passwordRequired', 'No access key is stored for this key');
    try {
      await session.unlockApplet(accessKey);
    } catch (error) {
      if (hasErrorCode(error, 'wrongPassword', 'passwordBlocked', 'keyAuthenticationFailed')) {
        this.removeAccessKey(session.keyId);
      }
      throw error;
    }
  }

  clearAccessKeys(): void {
    [...this.accessKeyByKeyId.keys()].forEach((keyId) => this.removeAccessKey(keyId));
  }

  private removeAccessKey(keyId: string): void {
    this.accessKeyByKeyId.get(keyId)?.fill(0);
    this.accessKeyByKeyId.delete(keyId);
  }
}
