import { listUpcomingDates } from './calendarDays';

test.each([
  ['Australia/Melbourne', '+11:00'],
  ['Australia/Adelaide', '+10:30'],
  ['Australia/Brisbane', '+10:00'],
  ['Australia/Darwin', '+09:30'],
  ['Australia/Perth', '+08:00'],
])('the first date changes at midnight in %s', (timeZone, offset) => {
  const midnightMs = Date.parse(`2027-01-12T00:00:00${offset}`);

  const firstDates = [midnightMs - 1, midnightMs].flatMap((nowMs) =>
    listUpcomingDates(nowMs, timeZone, 1),
  );

  expect(firstDates).toEqual(['2027-01-11', '2027-01-12']);
});

test.each([
  ['2027-04-03T00:30:00+11:00', ['2027-04-03', '2027-04-04', '2027-04-05']],
  ['2027-10-02T23:30:00+10:00', ['2027-10-02', '2027-10-03', '2027-10-04']],
])('no date is repeated or skipped across daylight saving, from %s', (now, expectedDates) => {
  expect(listUpcomingDates(Date.parse(now), 'Australia/Melbourne', 3)).toEqual(expectedDates);
});
