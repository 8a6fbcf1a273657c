import { advanceTime, restartServices, startTestServices } from '../../../testSupport';
import { onDriverEvent, pollDriverEvents, receiveDriverEvents } from './driverEvents';

const EVENT = { name: 'payout_update', payload: { eventId: 'event-1' } };

let handler;
let unsubscribe;

beforeEach(() => {
  handler = jest.fn();
  unsubscribe = onDriverEvent(handler);
});

afterEach(() => unsubscribe());

test('passes a socket event to subscribers', async () => {
  const { api } = await startTestServices();

  api.sendDriverEvent('payout_update');
  await advanceTime();

  expect(handler.mock.calls).toEqual([[EVENT]]);
});

test('acknowledges a handled event', async () => {
  const { api } = await startTestServices();

  api.sendDriverEvent('payout_update');
  await advanceTime();

  expect(api.state.unacknowledgedEvents).toEqual([]);
});

test('handles an event once when both transports deliver it concurrently', async () => {
  await startTestServices();

  await Promise.all([receiveDriverEvents([EVENT]), receiveDriverEvents([EVENT])]);

  expect(handler).toHaveBeenCalledTimes(1);
});

describe('after a restart that followed a lost acknowledgement', () => {
  async function restartWithUnacknowledgedEvent() {
    const { api, adapters } = await startTestServices();
    api.sendDriverEvent('payout_update');
    api.setIsReachable(false);
    await advanceTime();
    api.setIsReachable(true);
    await restartServices(adapters);
    return api;
  }

  test('does not handle the event again', async () => {
    await restartWithUnacknowledgedEvent();

    expect(handler).toHaveBeenCalledTimes(1);
  });

  test('acknowledges the event', async () => {
    const api = await restartWithUnacknowledgedEvent();

    expect(api.state.unacknowledgedEvents).toEqual([]);
  });
});

test('handles the next event after a subscriber throws', async () => {
  const { adapters } = await startTestServices();
  adapters.crashReporter.recordError = jest.fn();
  handler.mockRejectedValueOnce(new Error('Subscriber failed'));

  await receiveDriverEvents([EVENT, { ...EVENT, payload: { eventId: 'event-2' } }]);

  expect(handler).toHaveBeenCalledTimes(2);
});

test('polling delivers an event with no socket', async () => {
  const { api } = await startTestServices({
    arrange: ({ adapters }) => adapters.appState.setIsForeground(false),
  });
  api.sendDriverEvent('payout_update');

  await pollDriverEvents();

  expect(handler.mock.calls).toEqual([[EVENT]]);
});
