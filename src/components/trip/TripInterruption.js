import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { speakUnlessMuted } from '../../services/trip/guidance';
import { formatCurrency } from '../../utils/formatters';
import { Banner } from '../Banner';
import { TripOutcome } from './TripOutcome';

const REASON_TILES = {
  held: { icon: 'pause-circle', tone: 'error' },
  cancelled: { icon: 'close-circle', tone: 'error' },
  released: { icon: 'calendar', tone: 'success' },
  reassigned: { icon: 'swap-horizontal', tone: 'warning' },
};

/** Replaces the trip when it was held, cancelled or reassigned before the passenger boarded. */
export function TripInterruption({ reason, order }) {
  const { t } = useTranslation();
  const paidCents = reason === 'cancelled' ? order.fare.netCents : 0;
  const title = t(`trip.interrupted.${reason}.title`);
  // The driver is watching the road, and the directions have just stopped.
  useEffect(() => speakUnlessMuted(title), [title]);

  return (
    <TripOutcome
      hasDispatchButton
      {...REASON_TILES[reason]}
      title={title}
      message={t(`trip.interrupted.${reason}.message`)}
    >
      {reason === 'held' ? (
        <Banner
          tone="error"
          icon="airplane"
          message={t(`trip.holdReason.${order.holdReason}`, { number: order.flight.number })}
        />
      ) : null}
      {paidCents > 0 ? (
        <Banner
          tone="success"
          message={t('trip.cancellationPay', { amount: formatCurrency(paidCents) })}
        />
      ) : null}
    </TripOutcome>
  );
}
