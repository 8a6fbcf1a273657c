import { useTranslation } from 'react-i18next';

import { Card } from '../components/Card';
import { FareBreakdown } from '../components/order/FareBreakdown';
import { QueryPlaceholder } from '../components/QueryView';
import { RouteTimeline } from '../components/RouteTimeline';
import { Screen } from '../components/Screen';
import { TripOutcome } from '../components/trip/TripOutcome';
import { useTrip } from '../hooks/useTrip';
import { formatCurrency } from '../utils/formatters';
import { formatStopName } from '../utils/orderText';
import { isNoShow } from '../utils/tripOutcome';

export function TripSummaryScreen({ route }) {
  const { t } = useTranslation();
  const { query, order, hasUnsentStages, settlementReason } = useTrip(route.params.orderId);

  if (!order) {
    return (
      <Screen title={t('trip.title')}>
        <QueryPlaceholder query={query} />
      </Screen>
    );
  }
  if (settlementReason) {
    return (
      <TripOutcome
        hasDispatchButton
        icon="time"
        tone="warning"
        title={t('trip.unsettled.title')}
        message={t(`trip.unsettled.${settlementReason}`)}
      />
    );
  }
  return (
    <TripOutcome
      icon={isNoShow(order) ? 'person-remove' : 'checkmark-circle'}
      tone={isNoShow(order) ? 'primary' : 'success'}
      title={t(isNoShow(order) ? 'trip.summary.noShow' : 'trip.summary.completed')}
      amount={formatCurrency(order.fare.netCents)}
      message={t(hasUnsentStages ? 'trip.summary.expected' : 'trip.summary.added')}
    >
      <FareBreakdown order={order} />
      <Card>
        <RouteTimeline
          pickup={{ title: formatStopName(order, 'pickup') }}
          dropoff={{ title: formatStopName(order, 'dropoff') }}
        />
      </Card>
    </TripOutcome>
  );
}
