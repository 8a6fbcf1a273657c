import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { layout } from '../../styles/layout';
import { spacing } from '../../styles/tokens';
import { formatDuration } from '../../utils/formatters';
import {
  formatAirportStop,
  formatStopAddress,
  formatTripDistance,
  joinDetails,
} from '../../utils/orderText';
import { Card } from '../Card';
import { Divider } from '../Divider';
import { RouteTimeline } from '../RouteTimeline';
import { Row } from '../Row';
import { Text } from '../Text';
import { PassengerCounts } from './PassengerCounts';

/** A summary from the open list has codes, and no names. */
function formatAirportName(order) {
  const names = [order.airportName, order.terminalName].filter(Boolean);
  return names.length > 0 ? names.join(', ') : formatAirportStop(order);
}

/** The stops, the passenger and the booking's notes. */
export function ItineraryCard({ order }) {
  const { t } = useTranslation();
  const isFromAirport = order.direction === 'from_airport';
  const passengerStop = isFromAirport ? order.dropoff : order.pickup;
  const [airportTitle, passengerTitle] = [
    formatAirportName(order),
    formatStopAddress(passengerStop),
  ];
  const tripLength = joinDetails([
    formatDuration(order.estimatedTripMinutes),
    formatTripDistance(order),
  ]);

  return (
    <Card style={styles.card}>
      <RouteTimeline
        pickup={{
          title: isFromAirport ? airportTitle : passengerTitle,
          subtitle: order.meetingInstructions,
        }}
        dropoff={{ title: isFromAirport ? passengerTitle : airportTitle, subtitle: tripLength }}
      />
      {passengerStop.address ? null : <Text variant="caption">{t('order.maskedAddress')}</Text>}
      <Divider style={styles.divider} />
      <Row>
        <Text variant="bodyStrong" style={layout.fill}>
          {order.passengerFirstName ?? t('order.passenger')}
        </Text>
        <PassengerCounts order={order} />
      </Row>
      {order.notes ? <Text variant="secondary">{order.notes}</Text> : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  divider: { marginVertical: spacing.xs },
});
