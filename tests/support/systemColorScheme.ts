import { useSyncExternalStore } from 'react';

import { createListenerSet } from '@/utils/listenerSet';

const listeners = createListenerSet();
let colorScheme = 'light';

export function setSystemColorScheme(newScheme) {
  colorScheme = newScheme;
  listeners.notifyListeners();
}

export function useSystemColorScheme() {
  return useSyncExternalStore(listeners.subscribe, () => colorScheme);
}
