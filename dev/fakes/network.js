import { createStore } from '../../src/utils/createStore';

export function createFakeNetwork() {
  const typeStore = createStore('wifi');
  return {
    subscribe(listener) {
      const notify = (type) => listener(type !== 'none', type);
      notify(typeStore.getState());
      return typeStore.subscribe(notify);
    },

    /** `type` is `wifi`, `cellular` or `none`. */
    setType: typeStore.setState,
    setIsConnected: (isConnected) => typeStore.setState(isConnected ? 'wifi' : 'none'),
  };
}
