import { screen } from '@testing-library/react-native';

import { advanceTime, buildEarnings, pressButton, renderApp } from '../../testSupport';

const QUERY_RETRY_DELAY_MS = 1000;

/** Renders Home after `route` has failed. From then on the route returns `body`. */
async function renderAfterFailure(route, body) {
  const { api } = await renderApp({
    arrange: (environment) => environment.api.setError(route, 503, 'service_unavailable'),
  });
  await advanceTime(2 * QUERY_RETRY_DELAY_MS);
  api.setHandler(route, () => body);
}

test("Retry loads today's total", async () => {
  await renderAfterFailure(
    'GET /earnings',
    buildEarnings({ today: { totalCents: 21_450, tripCount: 3 } }),
  );

  await pressButton(/Earnings didn’t load/);

  expect(screen.getByText('A$214.50')).toBeOnTheScreen();
});

test('Retry loads the schedule', async () => {
  await renderAfterFailure('GET /reservations/schedule', { items: [], nextCursor: null });

  await pressButton(/Your next reservation didn’t load/);

  expect(screen.getByText('No reservations ahead')).toBeOnTheScreen();
});
