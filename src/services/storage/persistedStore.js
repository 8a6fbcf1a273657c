import { createStore } from '../../utils/createStore';
import { reportError } from '../errorReporting';
import { createStoredValue } from './deviceStorage';

/** A store whose state survives a restart. It holds `defaultValue` until `load` resolves. */
export function createPersistedStore({ key, version, defaultValue }) {
  const storedValue = createStoredValue({ key, version, defaultValue });
  const { getState, setState, subscribe } = createStore(defaultValue);
  return {
    getState,
    subscribe,
    load() {
      setState(defaultValue);
      return storedValue.read().then(setState).catch(reportError);
    },
    save(value) {
      setState(value);
      return storedValue.write(value).catch(reportError);
    },
    clear() {
      setState(defaultValue);
      return storedValue.remove();
    },
  };
}
