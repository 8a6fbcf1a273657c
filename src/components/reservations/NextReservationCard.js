import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useIsNarrowLayout } from '../../hooks/useIsNarrowLayout';
import { useSchedule } from '../../hooks/useSchedule';
import { useServerTime } from '../../hooks/useServerTime';
import { layout } from '../../styles/layout';
import { spacing } from '../../styles/tokens';
import { formatCurrency, formatRelativeDay, formatTime } from '../../utils/formatters';
import { formatOrderTitle, joinDetails } from '../../utils/orderText';
import { Banner } from '../Banner';
import { Card } from '../Card';
import { IconTile } from '../IconTile';
import { Row } from '../Row';
import { SectionLabel } from '../SectionLabel';
import { SkeletonList } from '../SkeletonList';
import { Text } from '../Text';
import { ReservationStatus } from './ReservationStatus';

const CLOCK_INTERVAL_MS = 60_000;
const SKELETON_HEIGHT = 66;

function isUpcoming({ holdReason, scheduledPickupAt }, nowMs) {
  // A held order stays on the schedule past its time, where it would hide the next real trip.
  return !holdReason || Date.parse(scheduledPickupAt) > nowMs;
}

function SchedulePlaceholder({ query }) {
  const { t } = useTranslation();
  if (!query.isError) return <SkeletonList count={1} height={SKELETON_HEIGHT} />;
  return (
    <Banner
      tone="warning"
      icon="calendar-outline"
      message={t('reservations.nextUnavailable')}
      actionLabel={t('common.retry')}
      onAction={() => query.refetch()}
    />
  );
}

/** Home's next reservation with its label, or `emptyContent` when the driver has none. */
export function NextReservationCard({ emptyContent }) {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const nowMs = useServerTime(CLOCK_INTERVAL_MS);
  const isNarrow = useIsNarrowLayout();
  const { query, orders } = useSchedule();
  const order = orders.find((item) => isUpcoming(item, nowMs));
  if (!order) return query.data ? emptyContent : <SchedulePlaceholder query={query} />;

  const pickupDay = formatRelativeDay(order.scheduledPickupAt, nowMs);
  return (
    <View style={styles.stack}>
      <SectionLabel>{joinDetails([t('reservations.next'), pickupDay])}</SectionLabel>
      <Card onPress={() => navigate('OrderDetail', { orderId: order.id })} style={styles.stack}>
        <Row gap={spacing.md}>
          {isNarrow ? null : <IconTile icon="airplane" />}
          <View style={layout.fill}>
            <Row isSpread style={styles.heading}>
              <Text variant="heading" isTabular>
                {formatTime(order.scheduledPickupAt)}
                <Text variant="caption">{` ${order.timeZoneAbbreviation}`}</Text>
              </Text>
              <Text variant="heading" color="primaryLight" isTabular>
                {formatCurrency(order.fare.netCents)}
              </Text>
            </Row>
            <Text variant="secondary" numberOfLines={2}>
              {joinDetails([order.flight?.number, formatOrderTitle(order)])}
            </Text>
          </View>
        </Row>
        <ReservationStatus order={order} />
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { gap: spacing.sm },
  heading: { flexWrap: 'wrap', rowGap: 0 },
});
