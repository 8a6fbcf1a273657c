import { i18n } from '../locales/i18n';
import { formatDate, formatTime } from './formatters';

/** Joins the parts that are present with a middle dot. */
export function joinDetails(parts) {
  return parts.filter(Boolean).join(' · ');
}

/** "MEL T2", or "AVV" for an order with no terminal. */
export function formatAirportStop({ airportCode, terminal }) {
  return terminal ? `${airportCode} ${terminal}` : airportCode;
}

/** "MEL T2 → St Kilda" or "Carlton → MEL T3". */
export function formatOrderTitle(order) {
  const isFromAirport = order.direction === 'from_airport';
  return i18n.t('order.route', {
    from: isFromAirport ? formatAirportStop(order) : order.pickup.suburb,
    to: isFromAirport ? order.dropoff.suburb : formatAirportStop(order),
  });
}

/** "8 Riverside Quay, Southbank". The address is null until the order is the driver's. */
export function formatStopAddress({ address, suburb }) {
  if (!address) return suburb;
  return address.endsWith(suburb) ? address : `${address}, ${suburb}`;
}

/** The `route`, `time` and `day` with which a message names an order. */
export function getOrderTextValues(order) {
  return {
    route: formatOrderTitle(order),
    time: formatTime(order.scheduledPickupAt),
    day: formatDate(order.scheduledPickupAt, 'ddd D MMM'),
  };
}

/** "from Sydney" or "to Perth"; null until the feed names the city. */
export function formatFlightCity({ origin, destination }) {
  if (origin) return i18n.t('flight.origin', { city: origin });
  return destination && i18n.t('flight.destination', { city: destination });
}
