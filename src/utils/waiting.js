const MINUTE_MS = 60_000;

/** Whole seconds since the flight landed. */
export function calculateWaitingSeconds({ landedAt }, nowMs) {
  return Math.max(0, Math.floor((nowMs - Date.parse(landedAt)) / 1000));
}

/** The running amount, for display. The server calculates the amount that is paid. */
export function calculateWaitingCents({ payStartsAt, centsPerMinute }, nowMs) {
  return Math.max(0, Math.floor((nowMs - Date.parse(payStartsAt)) / MINUTE_MS)) * centsPerMinute;
}
