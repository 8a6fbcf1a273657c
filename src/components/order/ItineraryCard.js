import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { spacing } from '../../styles/tokens';
import { formatDuration } from '../../utils/formatters';
import { formatStopName, formatTripDistance, joinDetails } from '../../utils/orderText';
import { Card } from '../Card';
import { Divider } from '../Divider';
import { RouteTimeline } from '../RouteTimeline';
import { Text } from '../Text';
import { PassengerSummary } from './PassengerSummary';

/** The stops, the passenger and the booking's notes. */
export function ItineraryCard({ order }) {
  const { t } = useTranslation();
  const isFromAirport = order.direction === 'from_airport';
  const passengerStop = isFromAirport ? order.dropoff : order.pickup;
  const tripLength = joinDetails([
    formatDuration(order.estimatedTripMinutes),
    formatTripDistance(order),
  ]);

  return (
    <Card style={styles.card}>
      <RouteTimeline
        pickup={{
          title: formatStopName(order, 'pickup'),
          subtitle: order.meetingInstructions,
        }}
        dropoff={{ title: formatStopName(order, 'dropoff'), subtitle: tripLength }}
      />
      {passengerStop.address ? null : <Text variant="caption">{t('order.maskedAddress')}</Text>}
      <Divider style={styles.divider} />
      <PassengerSummary order={order} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  divider: { marginVertical: spacing.xs },
});
