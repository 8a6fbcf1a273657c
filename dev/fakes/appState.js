import { createStore } from '../../src/utils/createStore';

export function createFakeAppState() {
  const store = createStore(true);
  return {
    isForeground: store.getState,
    subscribe: store.subscribe,

    setIsForeground: store.setState,
  };
}
