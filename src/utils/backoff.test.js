import { calculateBackoffMs } from './backoff';

afterEach(() => jest.restoreAllMocks());

test.each([
  [0, 750],
  [3, 6000],
  [5000, 22_500],
])('jitter after %i failures shortens the delay to no less than %i ms', (failureCount, minMs) => {
  jest.spyOn(Math, 'random').mockReturnValue(1);

  expect(calculateBackoffMs(failureCount)).toBe(minMs);
});
