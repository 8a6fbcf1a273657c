import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useGuidance } from '../../hooks/useGuidance';
import { useRecordingChoice } from '../../hooks/useRecording';
import { layout } from '../../styles/layout';
import { formatTime } from '../../utils/formatters';
import { Button } from '../Button';
import { IconButton } from '../IconButton';
import { FlightStatusPill } from '../order/FlightStatusPill';
import { PassengerSummary } from '../order/PassengerSummary';
import { Pill } from '../Pill';
import { Row } from '../Row';
import { Text } from '../Text';
import { ArrivalEstimate } from './ArrivalEstimate';
import { RecordingIndicator } from './RecordingIndicator';
import { TripActions } from './TripActions';
import { WaitingPill } from './WaitingTime';

function RoutePills() {
  const { t } = useTranslation();
  const route = useGuidance((snapshot) => snapshot.route);
  const isEstimated = useGuidance((snapshot) => snapshot.isEstimated);
  return (
    <>
      {isEstimated ? <Pill tone="info" icon="compass" label={t('guidance.tunnel')} /> : null}
      {route?.hasToll ? <Pill tone="neutral" icon="card" label={t('guidance.toll')} /> : null}
      {route?.hasLiveTraffic ? (
        <Pill tone="neutral" icon="pulse" label={t('guidance.liveTraffic')} />
      ) : null}
    </>
  );
}

function FlightPills({ flight }) {
  const { t } = useTranslation();
  // The pill of a landed or unreported flight already states its time.
  const hasEta = flight.movement === 'arrival' && flight.updatedAt && flight.status !== 'landed';
  return (
    <>
      <FlightStatusPill hasNumber flight={flight} />
      {hasEta ? (
        <Pill
          tone="neutral"
          icon="airplane"
          label={t('trip.etaAt', { time: formatTime(flight.expectedAt) })}
        />
      ) : null}
    </>
  );
}

function RecordingButton({ orderId }) {
  const { t } = useTranslation();
  const { isAvailable, isSkipped, toggleSkipped } = useRecordingChoice(orderId);
  if (!isAvailable) return null;
  return (
    <Button
      size="small"
      variant={isSkipped ? 'secondary' : 'danger'}
      icon={isSkipped ? 'mic' : 'stop-circle'}
      label={t(isSkipped ? 'trip.recording.resume' : 'trip.recording.stop')}
      onPress={toggleSkipped}
    />
  );
}

/** The sheet's content on the way to `stopAddress`. It stays short, to leave room for the map. */
export function DrivingPanel({ order, stopAddress, isCompact }) {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const isOnBoard = order.status === 'on_board';
  const isFlightRelevant = order.flight && !(isOnBoard && order.direction === 'from_airport');
  return (
    <>
      <View>
        <Row>
          <View accessible style={layout.fill}>
            <ArrivalEstimate order={order} />
            <Text variant="secondary" numberOfLines={isExpanded ? undefined : 2}>
              {stopAddress}
            </Text>
          </View>
          <IconButton
            variant="raised"
            icon={isExpanded ? 'chevron-down' : 'chevron-up'}
            label={t(isExpanded ? 'trip.hideDetails' : 'trip.showDetails')}
            aria-expanded={isExpanded}
            onPress={() => setIsExpanded(!isExpanded)}
          />
        </Row>
        <Row gap={6} style={styles.pills}>
          <RecordingIndicator />
          {isFlightRelevant ? <FlightPills flight={order.flight} /> : null}
          {order.waiting && !isOnBoard ? <WaitingPill waiting={order.waiting} /> : null}
          <RoutePills />
        </Row>
      </View>
      {isExpanded && isOnBoard ? <RecordingButton orderId={order.id} /> : null}
      {isExpanded || !(isOnBoard || isCompact) ? <TripActions order={order} /> : null}
      {isExpanded ? <PassengerSummary order={order} /> : null}
    </>
  );
}

const styles = StyleSheet.create({
  pills: { flexWrap: 'wrap', marginTop: 6 },
});
