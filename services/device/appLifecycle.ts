import { AppState } from 'react-native';
import type { AppLifecycle, Unsubscribe } from './types';

function subscribeToState(targetState: 'active' | 'background', listener: () => void): Unsubscribe {
  let previousState = AppState.currentState === 'background' ? 'background' : 'active';

  const subscription = AppState.addEventListener('change', (state) => {
    // iOS is `inactive` under a system prompt or Control Centre, while the user is still in the app.
    if (state === 'inactive' || state === previousState) return;
    previousState = state;
    if (state === targetState) listener();
  });
  return () => subscription.remove();
}

export function createAppLifecycle(): AppLifecycle {
  return {
    onForeground: (listener) => subscribeToState('active', listener),
    onBackground: (listener) => subscribeToState('background', listener),
  };
}
