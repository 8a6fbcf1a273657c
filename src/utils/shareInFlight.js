/** Wraps `asyncFunction` so that concurrent callers share one call and its result. */
export function shareInFlight(asyncFunction) {
  let inFlightCall = null;
  return () => {
    inFlightCall ??= asyncFunction().finally(() => {
      inFlightCall = null;
    });
    return inFlightCall;
  };
}
