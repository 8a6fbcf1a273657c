import { evaluateDispatchReadiness } from './dispatchReadiness';

const POSITION_TIME = '2027-03-02T02:00:00Z';

function evaluate({ permissions, licenceStatus = 'valid', positionAgeMs = 0, ...inputs } = {}) {
  return evaluateDispatchReadiness({
    driver: { licenceStatus, licenceExpiry: '2027-03-20' },
    permissions: {
      location: 'granted',
      backgroundLocation: 'granted',
      notifications: 'granted',
      isLocationServiceEnabled: true,
      ...permissions,
    },
    position: { at: POSITION_TIME },
    connectionState: 'connected',
    nowMs: Date.parse(POSITION_TIME) + positionAgeMs,
    ...inputs,
  });
}

test.each([
  ['location', 'blocking', { permissions: { location: 'denied' } }],
  ['gps', 'blocking', { permissions: { isLocationServiceEnabled: false } }],
  ['gps', 'blocking', { position: null }],
  ['gps', 'blocking', { positionAgeMs: 120_000 }],
  ['connection', 'blocking', { connectionState: 'reconnecting' }],
  ['backgroundLocation', 'warning', { permissions: { backgroundLocation: 'denied' } }],
  ['notifications', 'warning', { permissions: { notifications: 'denied' } }],
  ['licence', 'warning', { licenceStatus: 'expiring' }],
  ['licence', 'blocking', { licenceStatus: 'expired' }],
])('lists %s first as %s for %j', (name, severity, inputs) => {
  expect(evaluate(inputs).checks[0]).toMatchObject({ name, severity });
});

test('accepts a position just under 2 minutes old', () => {
  expect(evaluate({ positionAgeMs: 119_999 }).severity).toBe('ok');
});

test('a blocking check outranks an earlier warning', () => {
  const readiness = evaluate({
    permissions: { notifications: 'denied' },
    licenceStatus: 'expired',
  });

  expect(readiness.severity).toBe('blocking');
});

test('offers no fix for background location before location is granted', () => {
  const { checks } = evaluate({
    permissions: { location: 'undetermined', backgroundLocation: 'undetermined' },
  });

  expect(checks.find(({ name }) => name === 'backgroundLocation').fix).toBeUndefined();
});
