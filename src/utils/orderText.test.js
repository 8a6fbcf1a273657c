import { buildOrder } from '../../testSupport';
import { formatOrderTitle, formatStopAddress } from './orderText';

test.each([
  ['MEL\u00a0T2 → Southbank', {}],
  ['AVV → Southbank', { airportCode: 'AVV', terminal: null }],
  ['Carlton → MEL\u00a0T2', { direction: 'to_airport', pickup: { suburb: 'Carlton' } }],
])('formatOrderTitle returns "%s"', (expectedTitle, overrides) => {
  expect(formatOrderTitle(buildOrder(overrides))).toBe(expectedTitle);
});

test.each([
  ['8 Riverside Quay', '8 Riverside Quay, Southbank'],
  ['8 Riverside Quay, Southbank', '8 Riverside Quay, Southbank'],
  [null, 'Southbank'],
])('formatStopAddress names the suburb once for address=%s', (address, expectedText) => {
  expect(formatStopAddress({ address, suburb: 'Southbank' })).toBe(expectedText);
});
