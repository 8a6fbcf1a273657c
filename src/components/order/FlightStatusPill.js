import { formatFlightStatus, getFlightDisplayStatus } from '../../utils/orderText';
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
  return (
    <Pill
      label={formatFlightStatus(flight, { hasNumber })}
      tone={FLIGHT_STATUS_TONES[getFlightDisplayStatus(flight)]}
    />
  );
}
