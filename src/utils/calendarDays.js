import dayjs from 'dayjs';

/** The `count` dates, as "2027-03-02", from the one that it is in `timeZone` at `nowMs`. */
export function listUpcomingDates(nowMs, timeZone, count) {
  const options = { timeZone, year: 'numeric', month: '2-digit', day: '2-digit' };
  // dayjs's timezone plugin is unreliable under Hermes.
  const [month, day, year] = new Intl.DateTimeFormat('en-US', options).format(nowMs).match(/\d+/g);
  const today = dayjs(`${year}-${month}-${day}`);
  return Array.from({ length: count }, (_, index) => today.add(index, 'day').format('YYYY-MM-DD'));
}
