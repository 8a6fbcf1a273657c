import { i18n } from '../locales/i18n';
import { formatDate } from './formatters';

const MONTH_LENGTH = 'YYYY-MM'.length;

function formatRange({ firstDay, lastDay }, startTemplate, endTemplate) {
  return i18n.t('earnings.range', {
    start: formatDate(firstDay, startTemplate),
    end: formatDate(lastDay, endTemplate),
  });
}

/** "Today", "Sat 9 January", "4 – 10 January", "January 2027" or "Jan – Mar 2027". */
export function formatPeriod(period) {
  const { kind, firstDay, lastDay, nextDate } = period;
  if (kind === 'day') return nextDate ? formatDate(firstDay, 'ddd D MMMM') : i18n.t('common.today');
  if (kind === 'month') return formatDate(firstDay, 'MMMM YYYY');
  if (kind === 'quarter') return formatRange(period, 'MMM', 'MMM YYYY');
  const isOneMonth = firstDay.slice(0, MONTH_LENGTH) === lastDay.slice(0, MONTH_LENGTH);
  return isOneMonth ? formatRange(period, 'D', 'D MMMM') : formatRange(period, 'D MMM', 'D MMM');
}

export function formatTripCount(count) {
  return i18n.t('earnings.tripCount', { count });
}
