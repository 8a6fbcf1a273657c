import { i18n } from '../locales/i18n';
import { formatCurrency, formatDuration, formatTime } from './formatters';
import { formatFlightStatus, formatOrderTitle, getOrderTextValues } from './orderText';

// Each function returns `{ title, body }`. A lock screen shows them, so none names the passenger.

export function describeOffer({ order, pickupMinutes }) {
  return {
    title: i18n.t('notifications.offer.title', { amount: formatCurrency(order.fare.netCents) }),
    body: i18n.t('notifications.offer.body', {
      route: formatOrderTitle(order),
      duration: formatDuration(pickupMinutes),
    }),
  };
}

export function describeReminder(order) {
  return {
    title: i18n.t('order.leaveBy', { time: formatTime(order.recommendedDepartureAt) }),
    body: i18n.t('notifications.reminder', getOrderTextValues(order)),
  };
}

export function describeEarlyReminder(order) {
  const values = getOrderTextValues(order);
  return {
    title: i18n.t('notifications.earlyReminder.title', values),
    body: i18n.t('notifications.earlyReminder.body', values),
  };
}

/** Takes the payload of an order event. A kind from a later server release reads as an edit. */
export function describeOrderChange({ kind, order, previousPickupAt }) {
  const values = {
    ...getOrderTextValues(order),
    terminal: order.terminal,
    flightNumber: order.flight?.number,
    flightStatus: order.flight && formatFlightStatus(order.flight, { hasNumber: true }),
    previousTime: previousPickupAt && formatTime(previousPickupAt),
    context: order.holdReason ?? (order.flight ? 'flight' : undefined),
  };
  const translate = (part) =>
    i18n.t(
      [`notifications.changes.${kind}.${part}`, `notifications.changes.edited.${part}`],
      values,
    );
  return { title: translate('title'), body: translate('body') };
}
