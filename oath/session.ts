import { concatBytes } from '@noble/hashes/utils.js';
import { hex } from '@scure/base';

import type { AccountDraft } from '@/types/account';
import type { KeyConnection } from '@/types/keyTransport';

import { type Command, sendCommand } from './apdu';
import { type FirmwareVersion, supportsExtendedApdu } from './firmware';
import { hasErrorCode, KeyError } from './keyError';
import { OATH_APPLET_ID, TAG } from './protocolConstants';
import { encodePutData } from './putData';
import {
  type AppletInfo,
  type CalculateAllEntry,
  parseCalculateAllResponse,
  parseCalculateResponse,
  parseListResponse,
  parseSelectResponse,
  parseValidateResponse,
} from './responses';
import { encodeTimeStep } from './timeStep';
import { encodeTlv } from './tlv';
import { computeChallengeResponse, createHostChallenge } from './unlockCrypto';
import { areBytesEqual } from '../utils/bytes';

/** The commands of the selected OATH applet, one method each. */
export class OathSession {
  /** The SELECT salt in hexadecimal. It identifies the key until the applet is reset. */
  readonly keyId: string;
  readonly firmwareVersion: FirmwareVersion;
  private readonly connection: KeyConnection;
  private unlockChallenge: Uint8Array | null;
  private usesExtendedApdu: boolean;

  constructor(connection: KeyConnection, { firmwareVersion, salt, unlockChallenge }: AppletInfo) {
    this.keyId = hex.encode(salt);
    this.firmwareVersion = firmwareVersion;
    this.connection = connection;
    this.unlockChallenge = unlockChallenge;
    this.usesExtendedApdu =
      connection.supportsExtendedApdu && supportsExtendedApdu(firmwareVersion);
  }

  get isLocked(): boolean {
    return this.unlockChallenge !== null;
  }

  /** Sends VALIDATE, and checks that the key knows `accessKey` too. */
  async unlockApplet(accessKey: Uint8Array): Promise<void> {
    if (!this.unlockChallenge) return;
    const hostChallenge = createHostChallenge();
    const data = concatBytes(
      encodeTlv(TAG.response, computeChallengeResponse(accessKey, this.unlockChallenge)),
      encodeTlv(TAG.challenge, hostChallenge),
    );
    const response = await sendCommand(this.connection, { name: 'validate', data });
    const expectedResponse = computeChallengeResponse(accessKey, hostChallenge);
    if (!areBytesEqual(parseValidateResponse(response), expectedResponse)) {
      throw new KeyError('keyAuthenticationFailed', 'VALIDATE response has an incorrect HMAC');
    }
    this.unlockChallenge = null;
  }

  listCredentialIds(): Promise<Uint8Array[]> {
    return this.sendListingCommand({ name: 'list' }, parseListResponse);
  }

  /** Applies `timeStep` to every TOTP credential, whatever its period. Advances no counter. */
  calculateAll(timeStep: number): Promise<Map<string, CalculateAllEntry>> {
    const data = encodeTlv(TAG.challenge, encodeTimeStep(timeStep));
    return this.sendListingCommand({ name: 'calculateAll', data }, parseCalculateAllResponse);
  }

  /** `timeStep` is null for HOTP, where each call advances the counter. */
  async calculateCode(
    rawCredentialId: Uint8Array,
    timeStep: number | null,
    timeoutMs?: number,
  ): Promise<string> {
    const challenge = timeStep === null ? new Uint8Array() : encodeTimeStep(timeStep);
    const data = concatBytes(
      encodeTlv(TAG.name, rawCredentialId),
      encodeTlv(TAG.challenge, challenge),
    );
    return parseCalculateResponse(
      await this.sendProtectedCommand({ name: 'calculate', data, timeoutMs }),
    );
  }

  /** Silently replaces a credential that has the same ID. */
  async putCredential(draft: AccountDraft): Promise<void> {
    await this.sendProtectedCommand({ name: 'put', data: encodePutData(draft) });
  }

  async deleteCredential(rawCredentialId: Uint8Array): Promise<void> {
    await this.sendProtectedCommand({ name: 'delete', data: encodeTlv(TAG.name, rawCredentialId) });
  }

  private async sendProtectedCommand(command: Command): Promise<Uint8Array> {
    if (this.isLocked) {
      throw new KeyError('passwordRequired', `${command.name} requires an unlocked applet`);
    }
    return sendCommand(this.connection, command);
  }

  /**
   * Sends a command whose response grows with the account count. A key or phone that refuses or
   * cuts the extended exchange gets the short form, for the rest of the session. Android reports
   * such a cut as a lost tag; a tag that is really lost fails the short form too.
   */
  private async sendListingCommand<Result>(
    command: Command,
    parseResponse: (data: Uint8Array) => Result,
  ): Promise<Result> {
    if (this.usesExtendedApdu) {
      try {
        return parseResponse(await this.sendProtectedCommand({ ...command, isExtended: true }));
      } catch (error) {
        if (
          !hasErrorCode(error, 'commandFailed', 'unsupportedKey', 'malformedResponse', 'tagLost')
        ) {
          throw error;
        }
        this.usesExtendedApdu = false;
      }
    }
    return parseResponse(await this.sendProtectedCommand(command));
  }
}

/** Sends SELECT. */
export async function openOathSession(connection: KeyConnection): Promise<OathSession> {
  const response = await sendCommand(connection, { name: 'select', data: OATH_APPLET_ID });
  return new OathSession(connection, parseSelectResponse(response));
}
