import { formatPeriod } from './periodText';

test.each([
  ['day', '2027-01-09', '2027-01-09', 'Sat 9 January'],
  ['week', '2027-01-04', '2027-01-10', '4 – 10 January'],
  ['week', '2026-12-28', '2027-01-03', '28 Dec – 3 Jan'],
  ['month', '2027-01-01', '2027-01-31', 'January 2027'],
  ['quarter', '2027-01-01', '2027-03-31', 'Jan – Mar 2027'],
])('names the %s from %s to %s as %p', (kind, firstDay, lastDay, expectedText) => {
  expect(formatPeriod({ kind, firstDay, lastDay, nextDate: '2027-04-01' })).toBe(expectedText);
});

test('names the current day as today', () => {
  expect(formatPeriod({ kind: 'day', firstDay: '2027-01-09', nextDate: null })).toBe('Today');
});
