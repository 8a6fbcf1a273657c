import { AppState } from 'react-native';

// iOS reports `inactive` behind a system prompt or Control Centre, while the app is still visible.
export const appState = {
  isForeground: () => AppState.currentState !== 'background',
  /** Calls `listener(isForeground)`. */
  subscribe(listener) {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state !== 'inactive') listener(state === 'active');
    });
    return () => subscription.remove();
  },
};
