import NfcManager from 'react-native-nfc-manager';

/** Resolves with the response data followed by the status word, on both platforms. */
export async function transceiveApdu(commandApdu: Uint8Array): Promise<Uint8Array> {
  // The library throws on anything but a plain array.
  const commandBytes = Array.from(commandApdu);
  try {
    return Uint8Array.from(await NfcManager.isoDepHandler.transceive(commandBytes));
  } finally {
    // A PUT command holds a secret, and the caller cannot zero this copy.
    commandBytes.fill(0);
  }
}
