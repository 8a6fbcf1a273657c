import { AppState } from 'react-native';

// iOS reports `inactive` behind a system prompt or Control Centre, while the app is still visible.
const isVisibleState = (state) => state !== 'background';

export const appState = {
  isForeground: () => isVisibleState(AppState.currentState),
  subscribe(listener) {
    const subscription = AppState.addEventListener('change', (state) =>
      listener(isVisibleState(state)),
    );
    return () => subscription.remove();
  },
};
