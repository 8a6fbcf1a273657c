import { createStore } from '../../src/utils/createStore';

export function createFakeNetwork() {
  const store = createStore(true);
  return {
    subscribe(listener) {
      listener(store.getState());
      return store.subscribe(listener);
    },

    setIsConnected: store.setState,
  };
}
