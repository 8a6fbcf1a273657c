import { render, screen } from '@testing-library/react-native';

import { advanceTime, buildFlight, startTestServices } from '../../../testSupport';
import { FlightCard } from './FlightCard';

async function renderFlight(overrides) {
  await startTestServices();
  render(<FlightCard flight={buildFlight(overrides)} />);
  await advanceTime();
}

test.each([
  ['On time', {}],
  ['Delayed 1 h 5 min', { status: 'delayed', delayMinutes: 65 }],
  ['20 min early', { status: 'early', delayMinutes: -20 }],
  ['Landed 1:45 pm', { status: 'landed' }],
  ['Flight cancelled', { status: 'cancelled' }],
  ['Flight diverted', { status: 'diverted' }],
])('shows the status "%s"', async (expectedText, overrides) => {
  await renderFlight(overrides);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('does not call a flight on time before the feed reports it', async () => {
  await renderFlight({ updatedAt: null });

  expect(screen.queryByText('On time')).not.toBeOnTheScreen();
});

test('shows the scheduled and estimated times of a delayed flight', async () => {
  await renderFlight({ delayMinutes: 30, expectedAt: '2027-03-02T14:15:00+11:00' });

  expect(screen.getByText('1:45 pm')).toHaveStyle({ textDecorationLine: 'line-through' });
  expect(screen.getByText('2:15 pm')).toBeOnTheScreen();
});

test('shows the destination of a departure', async () => {
  await renderFlight({
    movement: 'departure',
    scheduledArrival: null,
    scheduledDeparture: '2027-03-02T13:45:00+11:00',
    origin: null,
    destination: 'Perth',
  });

  expect(screen.getByText('to Perth')).toBeOnTheScreen();
});

test("keeps the data's age current", async () => {
  await renderFlight();

  await advanceTime(2 * 60_000);

  expect(screen.getByText('Updated 2 min ago')).toBeOnTheScreen();
});

test.each([
  ['terminal', 'T2'],
  ['gate', '23'],
])('shows the %s', async (_field, expectedText) => {
  await renderFlight();

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});
