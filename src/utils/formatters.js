import dayjs from 'dayjs';
import utc from 'dayjs/plugin/utc';

import { i18n } from '../locales/i18n';

dayjs.extend(utc);

const LOCAL_DATE_TIME_LENGTH = 'YYYY-MM-DDTHH:mm:ss'.length;
const RELATIVE_DAY_KEYS = { '-1': 'common.yesterday', 0: 'common.today', 1: 'common.tomorrow' };
const MINUS_SIGN = '−';

const dollarFormat = new Intl.NumberFormat('en-AU', { minimumFractionDigits: 2 });

/** Drops the offset, so that the phone's own time zone cannot shift the date or the time. */
function parseLocalDateTime(timestamp) {
  return dayjs.utc(timestamp.slice(0, LOCAL_DATE_TIME_LENGTH));
}

function parseOffsetMinutes(timestamp) {
  return Math.round(parseLocalDateTime(timestamp).diff(timestamp, 'minute', true));
}

/** 148620 → "A$1,486.20"; -1600 → "−A$16.00". */
export function formatCurrency(cents) {
  return `${cents < 0 ? MINUS_SIGN : ''}A$${dollarFormat.format(Math.abs(cents) / 100)}`;
}

/** Formats an ISO 8601 date or timestamp, in its own offset, with a dayjs `template`. */
export function formatDate(timestamp, template = 'D MMMM YYYY') {
  return parseLocalDateTime(timestamp).format(template);
}

/** "2027-01-12T14:35:00+11:00" → "2:35 pm", whatever the phone's time zone. It never wraps. */
export function formatTime(timestamp) {
  return formatDate(timestamp, 'h:mm\u00a0a');
}

/** "Tue 12 Jan, 2:35 pm". */
export function formatDateTime(timestamp) {
  return `${formatDate(timestamp, 'ddd D MMM')}, ${formatTime(timestamp)}`;
}

/** "2027-01-12" or a timestamp → "Tuesday 12 January". */
export function formatDay(timestamp) {
  return formatDate(timestamp, 'dddd D MMMM');
}

/** The local date and time at `epochMs` in the offset of `referenceTimestamp`, for formatting. */
export function convertToLocalDateTime(epochMs, referenceTimestamp) {
  return dayjs
    .utc(epochMs)
    .add(parseOffsetMinutes(referenceTimestamp), 'minute')
    .format('YYYY-MM-DDTHH:mm:ss');
}

/** "Yesterday", "Today", "Tomorrow" or "Tue 12 Jan", judged in the offset of `timestamp`. */
export function formatRelativeDay(timestamp, nowMs) {
  const today = parseLocalDateTime(convertToLocalDateTime(nowMs, timestamp)).startOf('day');
  const key = RELATIVE_DAY_KEYS[parseLocalDateTime(timestamp).startOf('day').diff(today, 'day')];
  return key ? i18n.t(key) : formatDate(timestamp, 'ddd D MMM');
}

/** 28 → "28 min"; 65 → "1 h 5 min"; 120 → "2 h". */
export function formatDuration(durationMinutes) {
  const totalMinutes = Math.round(durationMinutes);
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  if (hours === 0) return i18n.t('common.units.minutes', { minutes });
  if (minutes === 0) return i18n.t('common.units.hours', { hours });
  return i18n.t('common.units.hoursAndMinutes', { hours, minutes });
}

/** 42 → "0:42"; 4104 → "1:08:24". Rounds up, so that "0:00" shows only at the deadline. */
export function formatCountdown(durationSeconds) {
  const totalSeconds = Math.max(0, Math.ceil(durationSeconds));
  const hours = Math.floor(totalSeconds / 3600);
  const time = dayjs.utc(totalSeconds * 1000);
  return hours > 0 ? `${hours}:${time.format('mm:ss')}` : time.format('m:ss');
}

/** 447 → "450 m"; 4230 → "4.2 km"; 22000 → "22 km". */
export function formatDistance(distanceMeters) {
  const roundedMeters = Math.round(distanceMeters / 10) * 10;
  return roundedMeters < 1000
    ? i18n.t('common.units.metres', { value: roundedMeters })
    : i18n.t('common.units.kilometres', { value: Math.round(distanceMeters / 100) / 10 });
}
