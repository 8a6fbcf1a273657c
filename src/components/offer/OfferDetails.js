import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { layout } from '../../styles/layout';
import { spacing } from '../../styles/tokens';
import { formatDistance, formatDuration, formatTime } from '../../utils/formatters';
import { formatAirportStop, formatPickupTime } from '../../utils/orderText';
import { Card } from '../Card';
import { Icon } from '../Icon';
import { PassengerCounts } from '../order/PassengerCounts';
import { RouteTimeline } from '../RouteTimeline';
import { Row } from '../Row';
import { Text } from '../Text';

export function formatStopTitles(order) {
  return order.direction === 'from_airport'
    ? { pickup: formatAirportStop(order), dropoff: order.dropoff.suburb }
    : { pickup: order.pickup.suburb, dropoff: formatAirportStop(order) };
}

const formatLeg = (minutes, distanceKm) => ({
  duration: formatDuration(minutes),
  distance: formatDistance(distanceKm * 1000),
});

function FlightSummary({ flight }) {
  const { t } = useTranslation();
  if (!flight) return <Text color="textSecondary">{t('offer.noFlight')}</Text>;
  const timeKey = flight.status === 'landed' ? 'landed' : flight.movement;
  return (
    <Row style={styles.flight}>
      <Icon name="airplane" size={18} color="primary" />
      <Text variant="bodyStrong">{flight.number}</Text>
      <Text variant="secondary">
        {t(`offer.flightTime.${timeKey}`, { time: formatTime(flight.expectedAt) })}
      </Text>
    </Row>
  );
}

export function OfferDetails({ offer }) {
  const { t } = useTranslation();
  const { order } = offer;
  const titles = formatStopTitles(order);
  const pickupLeg = t('offer.pickupLeg', formatLeg(offer.pickupMinutes, offer.pickupDistanceKm));
  const tripLeg = t('offer.tripLeg', formatLeg(order.estimatedTripMinutes, order.distanceKm));
  // An unreserved booking is offered up to an hour ahead, so the driver may have to wait for it.
  const isScheduled = order.type === 'reservation' || order.flight?.movement === 'arrival';
  const pickupTitle = isScheduled
    ? t('offer.pickupAt', { stop: titles.pickup, time: formatPickupTime(order) })
    : titles.pickup;

  return (
    <View style={styles.details}>
      <Card>
        <RouteTimeline
          pickup={{ title: pickupTitle, subtitle: pickupLeg }}
          dropoff={{ title: titles.dropoff, subtitle: tripLeg }}
        />
      </Card>
      <Card style={styles.flightCard}>
        <Row>
          <View style={layout.fill}>
            <FlightSummary flight={order.flight} />
          </View>
          <PassengerCounts order={order} />
        </Row>
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  details: { gap: spacing.sm },
  flightCard: { paddingVertical: spacing.md },
  flight: { flexWrap: 'wrap', rowGap: 0 },
});
