import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useIsNarrowLayout } from '../../hooks/useIsNarrowLayout';
import { sizes, spacing } from '../../styles/tokens';
import { formatCurrency, formatTime } from '../../utils/formatters';
import { formatOrderTitle, formatTripDistance, joinDetails } from '../../utils/orderText';
import { Card } from '../Card';
import { DirectionPill } from '../order/DirectionPill';
import { Row } from '../Row';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

/** One order in a list. `action` is its button, and `children` go under it. */
export function ReservationCard({ order, action, children }) {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const isWide = !useIsNarrowLayout();
  const directionPill = <DirectionPill direction={order.direction} />;
  const openOrder = () => navigate('OrderDetail', { orderId: order.id });
  const details = joinDetails([
    order.flight?.number,
    formatTripDistance(order),
    t('order.passengers', { count: order.passengers }),
  ]);

  // An accessible card would hide its own button from screen readers, so they open it by the title.
  return (
    <Card
      testID={`reservation-${order.id}`}
      onPress={openOrder}
      accessible={false}
      accessibilityRole="none"
      tabIndex={-1}
      style={styles.card}
    >
      <Row accessible isSpread style={styles.heading}>
        <Row style={styles.time}>
          <Text variant="heading" isTabular>
            {formatTime(order.scheduledPickupAt)}
          </Text>
          {isWide ? directionPill : null}
        </Row>
        <Text variant="heading" color="primaryLight" isTabular>
          {formatCurrency(order.fare.netCents)}
        </Text>
      </Row>
      <Row>
        <Touchable onPress={openOrder} style={styles.summary}>
          <Text variant="bodyStrong" numberOfLines={2}>
            {formatOrderTitle(order)}
          </Text>
          <Text variant="caption">{details}</Text>
        </Touchable>
        {isWide ? action : null}
      </Row>
      {isWide ? null : (
        <Row isSpread>
          {directionPill}
          {action}
        </Row>
      )}
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  heading: { alignItems: 'flex-start' },
  time: { flex: 1, flexWrap: 'wrap', rowGap: spacing.xs },
  summary: { flex: 1, justifyContent: 'center', minHeight: sizes.touchTarget },
});
