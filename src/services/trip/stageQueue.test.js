import AsyncStorage from '@react-native-async-storage/async-storage';

import { advanceTime, restartServices, TEST_START_TIME } from '../../../testSupport';
import { advanceStage, arrangeTrip, startTripServices } from '../../../testSupport/tripFixtures';
import { flushPendingUploads, logOut } from '../session/authentication';
import { activeOrderStore } from './activeOrder';
import { stageRequestsStore } from './stageQueue';

const STAGE_ROUTE = 'POST /orders/{orderId}/stage';
const MINUTE_MS = 60_000;

async function startOfflineTrip(orderOverrides) {
  const environment = await startTripServices({ arrange: arrangeTrip(orderOverrides) });
  environment.api.setIsReachable(false);
  return environment;
}

async function reconnect(api) {
  api.setIsReachable(true);
  await advanceTime(30_000);
}

function getTimeAfterStart(durationMs) {
  return new Date(Date.parse(TEST_START_TIME) + durationMs).toISOString();
}

describe('without a network', () => {
  test('applies a stage at once', async () => {
    await startOfflineTrip();

    await advanceStage();

    expect(activeOrderStore.getState().status).toBe('arrived');
  });

  test('keeps the stage across a restart', async () => {
    const { adapters } = await startOfflineTrip();
    await advanceStage();

    await restartServices(adapters);

    expect(activeOrderStore.getState().status).toBe('arrived');
  });

  test('does not reopen a completed trip after a restart', async () => {
    const { adapters } = await startOfflineTrip({ status: 'on_board' });
    await advanceTime(2000);
    await advanceStage();

    await restartServices(adapters);

    expect(activeOrderStore.getState()).toBeNull();
  });

  test('fails the flush that precedes a logout', async () => {
    await startOfflineTrip();
    await advanceStage();

    expect(await flushPendingUploads()).toBe(false);
  });

  test('deletes the stored requests on logout', async () => {
    await startOfflineTrip();
    await advanceStage();

    await logOut();

    expect(await AsyncStorage.getItem('stageQueue')).toBeNull();
  });
});

describe('replay', () => {
  test('sends the stages in order, each with its tap time', async () => {
    const { api } = await startOfflineTrip();
    await advanceStage();
    await advanceTime(MINUTE_MS);
    await advanceStage();

    await reconnect(api);

    expect(api.state.stageRequests).toEqual([
      { stage: 'arrived', occurredAt: getTimeAfterStart(0) },
      { stage: 'on_board', occurredAt: getTimeAfterStart(MINUTE_MS) },
    ]);
  });

  test('uses the server clock when the phone clock is 10 minutes behind', async () => {
    const { api } = await startTripServices({
      arrange(environment) {
        arrangeTrip()(environment);
        environment.api.state.clockOffsetMs = 10 * MINUTE_MS;
      },
    });

    await advanceStage();

    expect(api.state.stageRequests[0].occurredAt).toBe(getTimeAfterStart(10 * MINUTE_MS));
  });

  test('retries after a server error', async () => {
    const { api } = await startTripServices({ arrange: arrangeTrip() });
    api.setError(STAGE_ROUTE, 503, 'service_unavailable');

    await advanceStage();
    await advanceTime(1000);

    expect(api.getRequests(STAGE_ROUTE)).toHaveLength(2);
  });

  test('keeps a request that a proxy answers with 404', async () => {
    const { api } = await startTripServices({ arrange: arrangeTrip() });
    api.setError(STAGE_ROUTE, 404, undefined);

    await advanceStage();

    expect(stageRequestsStore.getState()).toHaveLength(1);
  });

  test('drops a request that the server rejects', async () => {
    const { api } = await startTripServices({ arrange: arrangeTrip() });
    api.setError(STAGE_ROUTE, 409, 'invalid_stage');

    await advanceStage();

    expect(stageRequestsStore.getState()).toEqual([]);
  });
});

describe('in the background, where Android runs no retry timer', () => {
  async function queueStageInBackground(orderOverrides) {
    const { api, adapters } = await startOfflineTrip(orderOverrides);
    await advanceStage();
    adapters.appState.setIsForeground(false);
    await advanceTime();
    jest.setSystemTime(Date.now() + MINUTE_MS);
    api.setIsReachable(true);
    return { api, adapters };
  }

  test('is sent after a location report succeeds', async () => {
    const { api, adapters } = await queueStageInBackground();

    await adapters.location.runBackgroundTask();

    expect(api.state.orders[0].status).toBe('arrived');
  });

  test('is sent by the periodic task once the last trip has stopped location updates', async () => {
    const { api, adapters } = await queueStageInBackground({ status: 'on_board' });

    await adapters.backgroundTask.run();

    expect(api.state.orders[0].status).toBe('completed');
  });

  test('unregisters the periodic task once it is empty', async () => {
    const { adapters } = await queueStageInBackground({ status: 'on_board' });

    await adapters.backgroundTask.run();

    expect(adapters.backgroundTask.isRegistered).toBe(false);
  });
});

describe('an order that was cancelled while the phone was offline', () => {
  async function startCancelledTrip(stageCount) {
    const environment = await startOfflineTrip();
    for (let index = 0; index < stageCount; index += 1) await advanceStage();
    environment.api.state.orders[0].status = 'cancelled';
    return environment;
  }

  test('ends when the passenger had not boarded', async () => {
    const { api } = await startCancelledTrip(1);

    await reconnect(api);

    expect(activeOrderStore.getState()).toBeNull();
  });

  test('continues, also after a restart, when the passenger had boarded', async () => {
    const { api, adapters } = await startCancelledTrip(2);

    await reconnect(api);
    await restartServices(adapters);

    expect(activeOrderStore.getState().status).toBe('on_board');
  });

  test('still sends every stage', async () => {
    const { api } = await startCancelledTrip(3);

    await reconnect(api);

    const stages = api.state.stageRequests.map((request) => request.stage);
    expect(stages).toEqual(['arrived', 'on_board', 'completed']);
  });
});
