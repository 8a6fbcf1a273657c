import { act, render } from '@testing-library/react-native';

import App from '../App';
import { navigationRef } from '../src/navigation/navigationRef';
import { advanceTime, restartServices, startTestServices, waitForIdle } from './testEnvironment';

async function mountApp(adapters) {
  render(<App adapters={adapters} />);
  await advanceTime();
  await waitForIdle();
}

/** Renders the whole app. Takes the options of `startTestServices`; returns `{ api, adapters }`. */
export async function renderApp(options) {
  const environment = await startTestServices(options);
  await mountApp(environment.adapters);
  return environment;
}

/** Launches the app again with what it has stored. The query cache is stored once a second. */
export async function restartApp(adapters) {
  await restartServices(adapters);
  await mountApp(adapters);
}

export async function navigateTo(routeName, params) {
  act(() => navigationRef.navigate(routeName, params));
  await waitForIdle();
}

/** `{ name, params }` of the focused screen. */
export function getCurrentRoute() {
  return navigationRef.getCurrentRoute();
}

/** Renders the app against a fake API that holds `orders`. Takes the options of `renderApp`. */
export function renderWithOrders(orders, options) {
  return renderApp({ ...options, arrange: ({ api }) => Object.assign(api.state, { orders }) });
}
