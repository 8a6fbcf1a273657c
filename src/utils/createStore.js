import { createEmitter } from './createEmitter';

/** An observable value that services write without React and components read with `useStore`. */
export function createStore(initialState) {
  const { subscribe, emit } = createEmitter();
  let state = initialState;
  return {
    subscribe,
    getState: () => state,
    setState(nextState) {
      if (nextState === state) return;
      state = nextState;
      emit(state);
    },
  };
}
