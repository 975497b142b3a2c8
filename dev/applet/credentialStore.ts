import { bytesToHex } from '@noble/hashes/utils.js';

import type { Credential } from './credential';
import { assertOrFail, StatusWord } from './statusWord';

/** Credentials in insertion order. An overwritten credential keeps its index. */
export class CredentialStore {
  private readonly credentialsByHexId: Map<string, Credential>;
  private readonly capacity: number;

  /** `capacity` limits only `putCredential`, so `credentials` may exceed it. */
  constructor(credentials: Credential[], capacity: number) {
    this.credentialsByHexId = new Map(
      credentials.map((credential) => [bytesToHex(credential.id), credential]),
    );
    this.capacity = capacity;
  }

  listCredentials(): Credential[] {
    return Array.from(this.credentialsByHexId.values());
  }

  getCredential(id: Uint8Array): Credential {
    const credential = this.credentialsByHexId.get(bytesToHex(id));
    assertOrFail(credential !== undefined, StatusWord.noSuchObject);
    return credential;
  }

  putCredential(credential: Credential): void {
    const hexId = bytesToHex(credential.id);
    const isOverwrite = this.credentialsByHexId.has(hexId);
    assertOrFail(
      isOverwrite || this.credentialsByHexId.size < this.capacity,
      StatusWord.storageFull,
    );
    this.credentialsByHexId.set(hexId, credential);
  }

  deleteCredential(id: Uint8Array): void {
    const wasStored = this.credentialsByHexId.delete(bytesToHex(id));
    assertOrFail(wasStored, StatusWord.noSuchObject);
  }
}
