import { formatDate, formatDuration } from './formatters';

// Dispatch ignores a driver whose position is this old.
const MAX_POSITION_AGE_MS = 2 * 60 * 1000;
const SEVERITY_ORDER = ['blocking', 'warning', 'ok'];
const OK = { severity: 'ok', result: 'ok' };

function checkPermission(status, severity) {
  if (status === 'granted') return OK;
  return { severity, result: 'denied', fix: status === 'denied' ? 'openSettings' : 'allow' };
}

function checkBackgroundLocation({ location, backgroundLocation }) {
  const check = checkPermission(backgroundLocation, 'warning');
  // It cannot be requested before the foreground permission.
  return location === 'granted' ? check : { ...check, fix: undefined };
}

function checkGps({ permissions, position, nowMs }) {
  if (!permissions.isLocationServiceEnabled) return { severity: 'blocking', result: 'disabled' };
  if (permissions.location !== 'granted') return { severity: 'blocking', result: 'noPermission' };
  if (!position) return { severity: 'blocking', result: 'missing' };
  const ageMs = nowMs - Date.parse(position.at);
  if (ageMs < MAX_POSITION_AGE_MS) return OK;
  return { severity: 'blocking', result: 'stale', values: { age: formatDuration(ageMs / 60_000) } };
}

function checkConnection(connectionState) {
  if (connectionState === 'connected') return OK;
  return {
    severity: 'blocking',
    result: connectionState === 'offline' ? 'offline' : 'reconnecting',
  };
}

function checkLicence({ licenceStatus, licenceExpiry }) {
  const values = { date: formatDate(licenceExpiry) };
  if (licenceStatus === 'valid') return { ...OK, values };
  const severity = licenceStatus === 'expired' ? 'blocking' : 'warning';
  return { severity, result: licenceStatus, values, fix: 'updateLicence' };
}

/**
 * Returns `{ severity, checks }`, with the most severe check first. A check is
 * `{ name, severity, result, values, fix }`: `result` and `values` select its message.
 */
export function evaluateDispatchReadiness({
  driver,
  permissions,
  position,
  connectionState,
  nowMs,
}) {
  const checks = [
    { name: 'location', ...checkPermission(permissions.location, 'blocking') },
    { name: 'gps', ...checkGps({ permissions, position, nowMs }) },
    { name: 'connection', ...checkConnection(connectionState) },
    { name: 'backgroundLocation', ...checkBackgroundLocation(permissions) },
    { name: 'notifications', ...checkPermission(permissions.notifications, 'warning') },
    { name: 'licence', ...checkLicence(driver) },
  ];
  const sortedChecks = SEVERITY_ORDER.flatMap((severity) =>
    checks.filter((check) => check.severity === severity),
  );
  return { severity: sortedChecks[0].severity, checks: sortedChecks };
}
