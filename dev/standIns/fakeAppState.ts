import type { AppStateStatus } from 'react-native';

import type { AppStateSource } from '@/services/appLifecycle';
import { createListenerSet } from '@/utils/listenerSet';

export class FakeAppState implements AppStateSource {
  currentState: AppStateStatus = 'active';
  private readonly listeners = createListenerSet<AppStateStatus>();

  addEventListener(_type: 'change', listener: (state: AppStateStatus) => void): void {
    this.listeners.subscribe(listener);
  }

  setState(state: AppStateStatus): void {
    this.currentState = state;
    this.listeners.notifyListeners(state);
  }
}
