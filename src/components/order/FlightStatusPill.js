import { useTranslation } from 'react-i18next';

import { formatDuration, formatTime } from '../../utils/formatters';
import { Pill } from '../Pill';

export const FLIGHT_STATUS_TONES = {
  unreported: 'neutral',
  scheduled: 'success',
  delayed: 'warning',
  early: 'info',
  landed: 'success',
  cancelled: 'error',
  diverted: 'error',
};

export function FlightStatusPill({ flight, hasNumber }) {
  const { t } = useTranslation();
  // "On time" would be a guess for a flight that the feed has not reported.
  const status = flight.updatedAt ? flight.status : 'unreported';
  const label = t(`flight.${hasNumber ? 'numberedStatus' : 'status'}.${status}`, {
    number: flight.number,
    duration: formatDuration(Math.abs(flight.delayMinutes)),
    time: formatTime(flight.expectedAt),
  });
  return <Pill label={label} tone={FLIGHT_STATUS_TONES[status]} />;
}
