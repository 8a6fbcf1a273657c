import {
  convertToLocalDateTime,
  formatCountdown,
  formatCurrency,
  formatDate,
  formatDay,
  formatDistance,
  formatDuration,
  formatRelativeDay,
  formatTime,
} from './formatters';

test.each([
  [0, 'A$0.00'],
  [5, 'A$0.05'],
  [148620, 'A$1,486.20'],
  [123456789, 'A$1,234,567.89'],
  [-1600, '−A$16.00'],
  [-0, 'A$0.00'],
])('formatCurrency(%d) returns %s', (cents, expectedText) => {
  expect(formatCurrency(cents)).toBe(expectedText);
});

test.each([
  ['2027-01-12T14:35:00+11:00', '2:35\u00a0pm'],
  ['2027-01-12T00:05:00.123456+10:30', '12:05\u00a0am'],
  ['2027-04-04T02:30:00+10:00', '2:30\u00a0am'],
])('formatTime(%s) returns %s, the time in its own offset', (timestamp, expectedText) => {
  expect(formatTime(timestamp)).toBe(expectedText);
});

test('formatDay uses the local date when the UTC date differs', () => {
  expect(formatDay('2027-01-12T05:15:00+11:00')).toBe('Tuesday 12 January');
});

test('formatDate accepts a date without a time', () => {
  expect(formatDate('2028-02-29')).toBe('29 February 2028');
});

test('convertToLocalDateTime applies a half-hour offset', () => {
  const epochMs = Date.parse('2027-01-12T14:00:00Z');

  expect(convertToLocalDateTime(epochMs, '2027-01-01T09:00:00.9+10:30')).toBe(
    '2027-01-13T00:30:00',
  );
});

test.each([
  ['2027-01-11T23:59:00+11:00', 'Yesterday'],
  ['2027-01-12T23:59:00+11:00', 'Today'],
  ['2027-01-13T00:00:00+11:00', 'Tomorrow'],
  ['2027-01-14T08:00:00+11:00', 'Thu 14 Jan'],
  ['2027-01-12T08:00:00+08:00', 'Tomorrow'],
])('formatRelativeDay(%s) returns %s just after midnight in Melbourne', (timestamp, expected) => {
  expect(formatRelativeDay(timestamp, Date.parse('2027-01-12T00:30:00+11:00'))).toBe(expected);
});

test.each([
  [28, '28 min'],
  [59.6, '1 h'],
  [65, '1 h 5 min'],
])('formatDuration(%d) returns %s', (minutes, expectedText) => {
  expect(formatDuration(minutes)).toBe(expectedText);
});

test.each([
  [-3, '0:00'],
  [0.2, '0:01'],
  [42, '0:42'],
  [4104, '1:08:24'],
  [90000, '25:00:00'],
])('formatCountdown(%d) returns %s', (seconds, expectedText) => {
  expect(formatCountdown(seconds)).toBe(expectedText);
});

test.each([
  [447, '450 m'],
  [996, '1 km'],
  [4230, '4.2 km'],
  [22000, '22 km'],
])('formatDistance(%d) returns %s', (meters, expectedText) => {
  expect(formatDistance(meters)).toBe(expectedText);
});
