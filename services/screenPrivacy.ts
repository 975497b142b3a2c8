import { enableAppSwitcherProtectionAsync, preventScreenCaptureAsync } from 'expo-screen-capture';
import { AppState, Platform } from 'react-native';

const MAX_BLUR_INTENSITY = 1;
const MAX_ATTEMPT_COUNT = 20;
const RETRY_DELAY_MS = 250;

let androidRequestCount = 0;

/**
 * expo-screen-capture skips its native call for a tag that has already succeeded. Android needs a
 * new tag each time, because a recreated activity has lost FLAG_SECURE while JavaScript keeps
 * running. iOS keeps its window, and each native call there would add another observer.
 */
function createRequestTag(): string {
  if (Platform.OS === 'ios') return 'screen-privacy';
  androidRequestCount += 1;
  return `screen-privacy-${androidRequestCount}`;
}

/** Retries, because the native call rejects until the activity or the key window exists. */
async function blockScreenCapture(attemptNumber = 1): Promise<void> {
  try {
    await preventScreenCaptureAsync(createRequestTag());
  } catch {
    if (attemptNumber < MAX_ATTEMPT_COUNT) {
      setTimeout(() => void blockScreenCapture(attemptNumber + 1), RETRY_DELAY_MS);
    }
  }
}

/** Hides the app from screenshots, screen recordings and the app switcher. Call it once. */
export function enableScreenPrivacy(): void {
  void blockScreenCapture();
  AppState.addEventListener('change', (appState) => {
    if (appState === 'active') void blockScreenCapture();
  });

  // On Android, FLAG_SECURE already covers the app switcher.
  if (Platform.OS === 'ios') void enableAppSwitcherProtectionAsync(MAX_BLUR_INTENSITY);
}
