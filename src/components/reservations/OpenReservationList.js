import { useIsFocused } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useOpenReservations } from '../../hooks/useOpenReservations';
import { formatTime } from '../../utils/formatters';
import { formatPickupDay, getOrderTextValues } from '../../utils/orderText';
import { Banner } from '../Banner';
import { EmptyState } from '../EmptyState';
import { PagedList } from '../PagedList';
import { SkeletonList } from '../SkeletonList';
import { ReservationCard } from './ReservationCard';
import { ReservationFilters } from './ReservationFilters';
import { ReserveButton } from './ReserveButton';

function OpenReservation({ order }) {
  const { t } = useTranslation();
  const reserveButton = (
    <ReserveButton
      order={order}
      label={t('reservations.reserve')}
      accessibilityLabel={t('reservations.reserveLabel', getOrderTextValues(order))}
      variant="outline"
      size="small"
    />
  );
  return (
    <ReservationCard order={order} action={reserveButton}>
      {order.fitsAfterDropoffAt ? (
        <Banner
          tone="success"
          icon="repeat"
          message={t('reservations.returnTrip', { time: formatTime(order.fitsAfterDropoffAt) })}
        />
      ) : null}
    </ReservationCard>
  );
}

/** `filterState` is the result of `useReservationFilters`. */
export function OpenReservationList({ filterState }) {
  const { t } = useTranslation();
  const { filters, setDate, setAirport } = filterState;
  const query = useOpenReservations(filters, useIsFocused());
  const isFiltered = Boolean(filters.date || filters.airport);
  const emptyKey = `reservations.emptyOpen.${isFiltered ? 'filtered' : 'unfiltered'}`;

  function clearFilters() {
    setDate(null);
    setAirport(null);
  }

  return (
    <PagedList
      query={query}
      header={<ReservationFilters {...filterState} />}
      getSectionTitle={formatPickupDay}
      renderItem={(order) => <OpenReservation order={order} />}
      skeleton={<SkeletonList count={4} height={115} />}
      empty={
        <EmptyState
          icon="calendar"
          title={t('reservations.emptyOpen.title')}
          message={t(`${emptyKey}.message`)}
          actionLabel={t(`${emptyKey}.action`)}
          onAction={isFiltered ? clearFilters : () => query.refetch()}
        />
      }
    />
  );
}
