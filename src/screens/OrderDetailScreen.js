import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { EmptyState } from '../components/EmptyState';
import { FareBreakdown } from '../components/order/FareBreakdown';
import { FlightCard } from '../components/order/FlightCard';
import { ItineraryCard } from '../components/order/ItineraryCard';
import { OrderBanner } from '../components/order/OrderBanner';
import { OrderMainAction, selectMainAction } from '../components/order/OrderMainAction';
import { OrderMap } from '../components/order/OrderMap';
import { ReservationOptions } from '../components/order/ReservationOptions';
import { hasStaleData, QueryPlaceholder, StaleDataBanner } from '../components/QueryView';
import { LeaveByTime } from '../components/reservations/LeaveByTime';
import { Row } from '../components/Row';
import { Screen } from '../components/Screen';
import { SkeletonList } from '../components/SkeletonList';
import { Text } from '../components/Text';
import { useActiveOrder } from '../hooks/useActiveOrder';
import { useOrderDetail } from '../hooks/useOrderDetail';
import { colors, radii } from '../styles/tokens';
import { formatTime } from '../utils/formatters';
import { formatPickupDay } from '../utils/orderText';

export function OrderDetailScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { query, order, isUnavailable, wasUnassigned } = useOrderDetail(route.params.orderId);
  const activeOrder = useActiveOrder();

  if (isUnavailable) {
    const textKey = `order.banners.${wasUnassigned ? 'unassigned' : 'unavailable'}`;
    return (
      <Screen title={t('order.defaultTitle')}>
        <EmptyState
          icon="close-circle"
          tone="neutral"
          title={t(`${textKey}.title`)}
          message={t(`${textKey}.message`)}
          actionLabel={t('reservations.browse')}
          onAction={() =>
            navigation.popTo('Tabs', { screen: 'Reservations', params: { segment: 'open' } })
          }
        />
      </Screen>
    );
  }
  if (!order) {
    return (
      <Screen title={t('order.defaultTitle')}>
        <QueryPlaceholder query={query} skeleton={<SkeletonList count={3} height={170} />} />
      </Screen>
    );
  }

  const mainAction = selectMainAction(order, activeOrder);
  // Once an order has ended, its pay comes first. An early cancellation has none to break down.
  const hasEnded = order.status === 'completed' || order.status === 'cancelled';
  const isUnpaid = order.status === 'cancelled' && order.fare.netCents === 0;
  const breakdown = isUnpaid ? null : <FareBreakdown order={order} />;
  // The key resets scroll position and dialogs when a notification switches to another order.
  return (
    <Screen
      key={order.id}
      title={t('order.title', { time: formatTime(order.scheduledPickupAt) })}
      onRefresh={() => query.refetch()}
      footer={mainAction && <OrderMainAction action={mainAction} order={order} />}
    >
      <Row isSpread style={styles.dayRow}>
        <Text variant="secondary">{formatPickupDay(order)}</Text>
        <LeaveByTime order={order} />
      </Row>
      {hasStaleData(query) ? <StaleDataBanner query={query} /> : null}
      <OrderBanner order={order} wasUnassigned={wasUnassigned} />
      {hasEnded ? breakdown : null}
      {order.flight ? <FlightCard flight={order.flight} bookedTerminal={order.terminal} /> : null}
      <OrderMap order={order} style={styles.map} />
      <ItineraryCard order={order} />
      {hasEnded ? null : breakdown}
      {order.status === 'assigned' ? <ReservationOptions order={order} /> : null}
    </Screen>
  );
}

const styles = StyleSheet.create({
  dayRow: { flexWrap: 'wrap', rowGap: 0 },
  map: {
    height: 190,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    overflow: 'hidden',
  },
});
