import { i18n } from '../locales/i18n';
import { formatDate, formatDay, formatDistance, formatDuration, formatTime } from './formatters';

const METERS_PER_KM = 1000;

/** Joins the parts that are present with a middle dot. */
export function joinDetails(parts) {
  return parts.filter(Boolean).join(' · ');
}

/** "MEL T2", or "AVV" for an order with no terminal. It never wraps. */
export function formatAirportStop({ airportCode, terminal }) {
  return terminal ? `${airportCode}\u00a0${terminal}` : airportCode;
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

/** "25.1 km". */
export function formatTripDistance({ distanceKm }) {
  return formatDistance(distanceKm * METERS_PER_KM);
}

/** "Tuesday 12 January · AEDT": the pick-up's day and time zone at the airport. */
export function formatPickupDay({ scheduledPickupAt, timeZoneAbbreviation }) {
  return joinDetails([formatDay(scheduledPickupAt), timeZoneAbbreviation]);
}

/** "2:35 pm AEDT", for text with no day heading to name the airport's time zone. */
export function formatPickupTime({ scheduledPickupAt, timeZoneAbbreviation }) {
  return `${formatTime(scheduledPickupAt)} ${timeZoneAbbreviation}`;
}

/** The `time` and `day` with which a message names `timestamp`. */
export function getTimeTextValues(timestamp) {
  return { time: formatTime(timestamp), day: formatDate(timestamp, 'ddd D MMM') };
}

/** The `route`, `time` and `day` with which a message names an order. */
export function getOrderTextValues(order) {
  return {
    route: formatOrderTitle(order),
    ...getTimeTextValues(order.scheduledPickupAt),
    time: formatPickupTime(order),
  };
}

/** The flight's status, or `unreported`: "On time" would be a guess before the feed reports it. */
export function getFlightDisplayStatus({ status, updatedAt }) {
  return updatedAt ? status : 'unreported';
}

/** "Delayed 30 min", or "QF437 delayed 30 min" with `hasNumber`. */
export function formatFlightStatus(flight, { hasNumber }) {
  const group = hasNumber ? 'numberedStatus' : 'status';
  return i18n.t(`flight.${group}.${getFlightDisplayStatus(flight)}`, {
    number: flight.number,
    duration: formatDuration(Math.abs(flight.delayMinutes)),
    time: formatTime(flight.expectedAt),
  });
}

/** "from Sydney" or "to Perth"; null until the feed names the city. */
export function formatFlightCity({ origin, destination }) {
  if (origin) return i18n.t('flight.origin', { city: origin });
  return destination && i18n.t('flight.destination', { city: destination });
}

/** The address of the `pickup` or `dropoff`, or "Melbourne Airport, Terminal 1" at the airport. */
export function formatStopName(order, stopKind) {
  const airportStopKind = order.direction === 'from_airport' ? 'pickup' : 'dropoff';
  if (stopKind !== airportStopKind) return formatStopAddress(order[stopKind]);
  // A summary from the open list has codes, and no names.
  const names = [order.airportName, order.terminalName].filter(Boolean);
  return names.length > 0 ? names.join(', ') : formatAirportStop(order);
}
