import { getAdapters } from './adapterRegistry';
import { ApiError } from './api/apiError';

/** Records a failure that no screen displays. An `ApiError` is expected, so it is not recorded. */
export function reportError(error) {
  if (!(error instanceof ApiError)) getAdapters().crashReporter.recordError(error);
}

/** Subscribes `handler` so that its failure is reported and never affects another subscriber. */
export function subscribeIsolated(emitter, handler) {
  return emitter.subscribe(async (value) => {
    try {
      await handler(value);
    } catch (error) {
      reportError(error);
    }
  });
}
