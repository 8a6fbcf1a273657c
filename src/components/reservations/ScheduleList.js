import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useIsStartable } from '../../hooks/useIsStartable';
import { useSchedule } from '../../hooks/useSchedule';
import { useScheduleNotices } from '../../hooks/useScheduleNotices';
import { spacing } from '../../styles/tokens';
import { formatPickupDay, getOrderTextValues } from '../../utils/orderText';
import { Banner } from '../Banner';
import { EmptyState } from '../EmptyState';
import { PagedList } from '../PagedList';
import { SkeletonList } from '../SkeletonList';
import { CancelReservationButton } from './CancelReservationButton';
import { ReservationCard } from './ReservationCard';
import { ReservationStatus } from './ReservationStatus';
import { StartTripButton } from './StartTripButton';

function ScheduledOrderAction({ order }) {
  const { t } = useTranslation();
  if (useIsStartable(order)) return <StartTripButton order={order} size="small" />;
  return (
    <CancelReservationButton
      order={order}
      label={t('common.cancel')}
      accessibilityLabel={t('reservations.cancel.actionLabel', getOrderTextValues(order))}
      variant="quiet"
      style={styles.cancelButton}
    />
  );
}

export function ScheduleList({ onBrowse }) {
  const { t } = useTranslation();
  const { query, orders } = useSchedule();
  const notices = useScheduleNotices(orders);
  const banners = notices.map(({ id, ...bannerProps }) => <Banner key={id} {...bannerProps} />);

  return (
    <PagedList
      query={query}
      header={banners.length > 0 ? banners : null}
      getSectionTitle={formatPickupDay}
      renderItem={(order) => (
        <ReservationCard order={order} action={<ScheduledOrderAction order={order} />}>
          <ReservationStatus order={order} />
        </ReservationCard>
      )}
      skeleton={<SkeletonList count={3} height={164} />}
      empty={
        <EmptyState
          icon="calendar"
          title={t('reservations.emptySchedule.title')}
          message={t('reservations.emptySchedule.message')}
          actionLabel={t('reservations.browse')}
          onAction={onBrowse}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  // Aligns the borderless button's label with the payout above it.
  cancelButton: { marginRight: -spacing.lg },
});
