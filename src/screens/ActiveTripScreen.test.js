import { act, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import {
  advanceTime,
  buildFlight,
  getCurrentRoute,
  pressButton,
  renderApp,
  sendOrderChange,
} from '../../testSupport';
import { arrangeTrip, pressButtons } from '../../testSupport/tripFixtures';

const STAGE_BUTTONS = ['Arrived at pick-up', 'Passenger on board', 'Completed'];
const FLIGHT = buildFlight({ status: 'delayed', delayMinutes: 30 });

function renderTrip(orderOverrides, driverOverrides) {
  return renderApp({ arrange: arrangeTrip(orderOverrides, driverOverrides) });
}

describe('the stage button', () => {
  test('leads through the three stages to the net payout', async () => {
    await renderTrip();

    await pressButtons(...STAGE_BUTTONS);

    expect(screen.getByLabelText('Trip complete, A$75.00')).toBeOnTheScreen();
  });

  test('advances one stage on a double tap', async () => {
    const { api } = await renderTrip();

    await pressButton('Arrived at pick-up');
    await pressButton('Passenger on board');

    expect(api.state.orders[0].status).toBe('arrived');
  });

  test('says that a trip completed offline is not confirmed yet', async () => {
    const { api } = await renderTrip();
    act(() => api.setIsReachable(false));

    await pressButtons(...STAGE_BUTTONS);

    expect(screen.getByText('Saved on this phone until you’re connected')).toBeOnTheScreen();
  });

  test('returns to Home from the summary', async () => {
    await renderTrip({ status: 'on_board' });

    await pressButtons('Completed', 'Done');

    expect(getCurrentRoute().name).toBe('Home');
  });
});

describe('an airport pick-up', () => {
  const waiting = {
    landedAt: '2027-03-02T11:52:00+11:00',
    payStartsAt: '2027-03-02T12:52:00+11:00',
    centsPerMinute: 50,
  };

  test.each(['en_route', 'arrived'])('shows the flight’s ETA while %s', async (status) => {
    await renderTrip({ status, flight: FLIGHT });

    expect(screen.getByText(/1:45 pm/)).toBeOnTheScreen();
  });

  test('counts the waiting time from the landing', async () => {
    await renderTrip({ status: 'arrived', waiting });

    await advanceTime(24_500);

    expect(screen.getByText('1:08:24')).toBeOnTheScreen();
  });

  test('shows the waiting pay for whole minutes', async () => {
    await renderTrip({ status: 'arrived', waiting });

    await advanceTime(59_000);

    expect(screen.getByText('A$4.00')).toBeOnTheScreen();
  });

  test('dials the relay number with its PIN', async () => {
    await renderTrip({ status: 'arrived', passengerDialString: '+61370101234,,12345678#' });

    await pressButtons('Call passenger');

    expect(Linking.openURL).toHaveBeenLastCalledWith('tel:+61370101234,,12345678%23');
  });

  test('dials dispatch', async () => {
    await renderTrip({ status: 'arrived' });

    await pressButtons('Contact dispatch');

    expect(Linking.openURL).toHaveBeenLastCalledWith('tel:+61370101234');
  });

  test('has no Call passenger button without a relay', async () => {
    await renderTrip({ status: 'arrived', passengerDialString: null });

    expect(screen.queryByRole('button', { name: 'Call passenger' })).toBeNull();
  });

  test('shows the passenger’s name as a sign', async () => {
    await renderTrip({ status: 'arrived' });

    await pressButtons('Name sign');

    expect(screen.getByRole('heading', { name: 'Passenger' })).toBeOnTheScreen();
  });

  test('says when a no-show can be reported', async () => {
    await renderTrip({ status: 'arrived', noShowAvailableAt: '2027-03-02T13:22:00+11:00' });

    expect(screen.getByText('You can report a no-show from 1:22 pm.')).toBeOnTheScreen();
  });

  test('shows the fee after a no-show', async () => {
    await renderTrip({ status: 'arrived', noShowAvailableAt: '2027-03-02T12:59:00+11:00' });

    await pressButtons('Report a no-show', 'Report no-show');

    expect(screen.getByLabelText('No-show reported, A$25.00')).toBeOnTheScreen();
  });

  test('explains a no-show that could not be sent', async () => {
    const noShowAvailableAt = '2027-03-02T12:59:00+11:00';
    const { api } = await renderTrip({ status: 'arrived', noShowAvailableAt });
    act(() => api.setIsReachable(false));

    await pressButtons('Report a no-show', 'Report no-show');

    expect(screen.getByText(/Check your connection/)).toBeOnTheScreen();
  });
});

describe('recording', () => {
  const driver = { recordingEnabled: true };

  test('shows its indicator once the passenger is on board', async () => {
    await renderTrip({ status: 'arrived' }, driver);

    await pressButtons('Passenger on board');

    expect(screen.getByText('Recording')).toBeOnTheScreen();
  });

  test('can be skipped from the reminder', async () => {
    const { adapters } = await renderTrip({ status: 'arrived' }, driver);

    await pressButtons('Don’t record this trip', 'Passenger on board');

    expect(adapters.audioRecorder.isRecording()).toBe(false);
  });

  test('can be stopped during the trip', async () => {
    const { adapters } = await renderTrip({ status: 'on_board' }, driver);

    await pressButtons('Show trip details', 'Stop recording');

    expect(adapters.audioRecorder.isRecording()).toBe(false);
  });

  test('continues on another screen', async () => {
    const { adapters } = await renderTrip({ status: 'on_board' }, driver);

    await pressButtons('Back to Home');

    expect(adapters.audioRecorder.isRecording()).toBe(true);
  });
});

describe('an order that changes during the trip', () => {
  test.each([
    [
      'This trip is on hold',
      'held',
      { status: 'assigned', holdReason: 'flight_diverted', flight: FLIGHT },
    ],
    [
      'This trip was cancelled',
      'cancelled',
      { status: 'cancelled', cancellationReason: 'operator' },
    ],
    ['This trip is back on your schedule', 'hold_released', { status: 'assigned' }],
    ['This trip is no longer yours', 'unassigned', { status: 'open' }],
  ])('shows "%s"', async (expectedTitle, kind, changes) => {
    const { api } = await renderTrip();

    await sendOrderChange(
      api,
      kind,
      { ...api.state.orders[0], ...changes },
      { shouldNotify: false },
    );

    expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
  });

  test('speaks a cancellation aloud', async () => {
    const { api, adapters } = await renderTrip();
    const order = { ...api.state.orders[0], status: 'cancelled' };

    await sendOrderChange(api, 'cancelled', order, { shouldNotify: false });

    expect(adapters.speech.spokenTexts.at(-1)).toBe('This trip was cancelled');
  });

  test('says that dispatch settles a trip that was driven offline', async () => {
    const { api } = await renderTrip();
    act(() => api.setIsReachable(false));
    await pressButtons(...STAGE_BUTTONS);

    api.state.orders[0].status = 'cancelled';
    api.setIsReachable(true);
    await advanceTime(30_000);

    expect(screen.getByText(/It was cancelled.*dispatch will settle your pay/)).toBeOnTheScreen();
  });
});
