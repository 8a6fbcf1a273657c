import { useTranslation } from 'react-i18next';

import { formatTime } from '../../utils/formatters';
import { Pill } from '../Pill';

const TONES = { landed: 'success', delayed: 'warning', early: 'warning' };

export function ArrivingFlightPill({ flight }) {
  const { t } = useTranslation();
  if (flight?.movement !== 'arrival') return null;
  const label = t(flight.status === 'landed' ? 'trip.flightLanded' : 'trip.flightExpected', {
    number: flight.number,
    time: formatTime(flight.expectedAt),
  });
  return <Pill icon="airplane" tone={TONES[flight.status] ?? 'info'} label={label} />;
}
