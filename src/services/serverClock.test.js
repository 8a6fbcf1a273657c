import { restartServices, startTestServices } from '../../testSupport';
import { getServerTimeMs, updateServerClock } from './serverClock';

const formatTimeFromNow = (offsetMs) => new Date(Date.now() + offsetMs).toISOString();

test.each([600_000, -600_000])('adopts an offset of %i ms', async (offsetMs) => {
  await startTestServices();

  updateServerClock(formatTimeFromNow(offsetMs), Date.now());

  expect(getServerTimeMs() - Date.now()).toBe(offsetMs);
});

test('keeps an accurate offset when a response took 10 seconds to arrive', async () => {
  await startTestServices();

  updateServerClock(formatTimeFromNow(-9000), Date.now() - 10_000);

  expect(getServerTimeMs()).toBe(Date.now());
});

test('restores the offset at a launch with no network', async () => {
  const { api, adapters } = await startTestServices();
  api.setIsReachable(false);
  updateServerClock(formatTimeFromNow(600_000), Date.now());

  await restartServices(adapters);

  expect(getServerTimeMs() - Date.now()).toBe(600_000);
});
