import { advanceTime, restartServices } from '../../../testSupport';
import { advanceStage, arrangeTrip, startTripServices } from '../../../testSupport/tripFixtures';
import { flushPendingUploads, logOut } from '../session/authentication';
import { recordingStatusStore, skippedOrderIdStore } from './recording';

const UPLOAD_ROUTE = 'PUT /orders/{orderId}/recordings/{recordingId}';
const SEGMENT_MS = 120_000;

function startPhoneCall(adapters) {
  jest.spyOn(adapters.crashReporter, 'recordError').mockImplementation();
  adapters.audioRecorder.setIsMicrophoneAvailable(false);
}

function startTrip({ status = 'on_board', recordingEnabled = true, microphone = 'granted' } = {}) {
  const arrange = arrangeTrip({ status }, { recordingEnabled });
  return startTripServices({ arrange, permissions: { microphone } });
}

describe('the recorder', () => {
  test('starts when the passenger boards', async () => {
    const { adapters } = await startTrip({ status: 'arrived' });

    await advanceStage();

    expect(adapters.audioRecorder.isRecording()).toBe(true);
  });

  test.each([
    ['before boarding', { status: 'arrived' }],
    ['with the setting off', { recordingEnabled: false }],
    ['without microphone access', { microphone: 'denied' }],
  ])('does not start %s', async (_condition, options) => {
    const { adapters } = await startTrip(options);

    expect(adapters.audioRecorder.listFiles()).toEqual([]);
  });

  test('stops when the trip is completed', async () => {
    const { adapters } = await startTrip();

    await advanceStage();

    expect(adapters.audioRecorder.isRecording()).toBe(false);
  });

  test('stays stopped after a restart when the driver stopped it', async () => {
    const { adapters } = await startTrip();
    await skippedOrderIdStore.save('order-1');
    await advanceTime(2000);

    await restartServices(adapters);

    expect(adapters.audioRecorder.isRecording()).toBe(false);
  });

  test('is reported as interrupted during a phone call', async () => {
    const { adapters } = await startTrip();

    startPhoneCall(adapters);
    await advanceTime(5000);

    expect(recordingStatusStore.getState()).toBe('interrupted');
  });

  test('resumes after a phone call', async () => {
    const { adapters } = await startTrip();
    startPhoneCall(adapters);
    await advanceTime(20_000);

    adapters.audioRecorder.setIsMicrophoneAvailable(true);
    await advanceTime(5000);

    expect(recordingStatusStore.getState()).toBe('recording');
  });

  test('stops when another device replaces the session', async () => {
    const { api, adapters } = await startTrip();

    api.endSession('session_replaced');
    await advanceTime();

    expect(adapters.audioRecorder.isRecording()).toBe(false);
  });
});

describe('segments', () => {
  test('are uploaded every two minutes during the trip', async () => {
    const { api } = await startTrip();

    await advanceTime(2 * SEGMENT_MS + 1000);

    expect(api.state.recordingIds).toHaveLength(2);
  });

  test('are deleted from the phone once uploaded', async () => {
    const { adapters } = await startTrip();
    await advanceTime(30_000);

    await advanceStage();

    expect(adapters.audioRecorder.listFiles()).toEqual([]);
  });

  test('are uploaded after an offline restart', async () => {
    const { api, adapters } = await startTrip();
    api.setIsReachable(false);
    await advanceTime(30_000);
    await advanceStage();
    await restartServices(adapters);

    api.setIsReachable(true);
    await advanceTime(30_000);

    expect(api.state.recordingIds).toHaveLength(1);
  });

  test('keep their id when an upload is repeated', async () => {
    const { api } = await startTrip();
    api.setError(UPLOAD_ROUTE, 503, 'service_unavailable');

    await advanceTime(SEGMENT_MS + 1500);

    const [first, second] = api.getRequests(UPLOAD_ROUTE);
    expect(second.params).toEqual(first.params);
  });

  test('are deleted when the app was killed before closing them', async () => {
    const { adapters } = await startTrip();
    await advanceTime(30_000);
    const [abandonedPath] = adapters.audioRecorder.listFiles();

    await restartServices(adapters);

    expect(adapters.audioRecorder.listFiles()).not.toContain(abandonedPath);
  });

  test('include the open one in the flush that precedes a logout', async () => {
    const { api } = await startTrip();
    await advanceTime(30_000);

    await flushPendingUploads();

    expect(api.state.recordingIds).toHaveLength(1);
  });

  test('are all deleted by a logout that discards them', async () => {
    const { api, adapters } = await startTrip();
    api.setIsReachable(false);
    await advanceTime(SEGMENT_MS + 30_000);

    await logOut();

    expect(adapters.audioRecorder.listFiles()).toEqual([]);
  });
});
