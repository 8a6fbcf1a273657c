import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useIsNarrowLayout } from '../../hooks/useIsNarrowLayout';
import { useServerTime } from '../../hooks/useServerTime';
import { spacing } from '../../styles/tokens';
import { formatDuration, formatTime } from '../../utils/formatters';
import { formatFlightCity } from '../../utils/orderText';
import { Card } from '../Card';
import { Icon } from '../Icon';
import { Row } from '../Row';
import { Text } from '../Text';
import { FLIGHT_STATUS_TONES, FlightStatusPill } from './FlightStatusPill';

const AGE_REFRESH_INTERVAL_MS = 15_000;
const MS_PER_MINUTE = 60_000;

function FlightField({ label, value, color = 'text', isSuperseded }) {
  const { t } = useTranslation();
  const isNarrow = useIsNarrowLayout();
  return (
    <View accessible style={isNarrow && styles.gridField}>
      <Text variant="caption">{label}</Text>
      <Text
        variant="bodyStrong"
        color={value && !isSuperseded ? color : 'textSecondary'}
        isTabular
        style={isSuperseded && styles.superseded}
      >
        {value ?? t('flight.unknown')}
      </Text>
    </View>
  );
}

function DataAge({ updatedAt }) {
  const { t } = useTranslation();
  const nowMs = useServerTime(AGE_REFRESH_INTERVAL_MS);
  if (!updatedAt) return <Text variant="caption">{t('flight.notUpdated')}</Text>;

  const ageMinutes = Math.floor((nowMs - Date.parse(updatedAt)) / MS_PER_MINUTE);
  return (
    <Text variant="caption">
      {ageMinutes < 1
        ? t('flight.updatedJustNow')
        : t('flight.updated', { duration: formatDuration(ageMinutes) })}
    </Text>
  );
}

/** `bookedTerminal` is shown until the feed reports the flight's own. */
export function FlightCard({ flight, bookedTerminal }) {
  const { t } = useTranslation();
  const isArrival = flight.movement === 'arrival';
  const isDisrupted = flight.status === 'cancelled' || flight.status === 'diverted';
  const hasEstimate = flight.updatedAt && !isDisrupted;
  return (
    <Card style={styles.card}>
      <Row isSpread style={styles.wrapping}>
        <Row accessible style={styles.flightName}>
          <Icon name="airplane" color="primary" />
          <Text variant="heading">{flight.number}</Text>
          <Text variant="secondary" numberOfLines={1} style={styles.flightName}>
            {formatFlightCity(flight)}
          </Text>
        </Row>
        <FlightStatusPill flight={flight} />
      </Row>
      <Row isSpread style={styles.wrapping}>
        <FlightField
          label={t(isArrival ? 'flight.scheduledArrival' : 'flight.scheduledDeparture')}
          value={formatTime(flight.scheduledArrival ?? flight.scheduledDeparture)}
          isSuperseded={isDisrupted || flight.delayMinutes !== 0}
        />
        <FlightField
          label={t(flight.status === 'landed' ? 'flight.landed' : 'flight.estimated')}
          value={hasEstimate ? formatTime(flight.expectedAt) : null}
          color={flight.status === 'scheduled' ? 'text' : FLIGHT_STATUS_TONES[flight.status]}
        />
        <FlightField label={t('flight.terminal')} value={flight.terminal ?? bookedTerminal} />
        <FlightField label={t('flight.gate')} value={flight.gate} />
      </Row>
      <DataAge updatedAt={flight.updatedAt} />
    </Card>
  );
}

const styles = StyleSheet.create({
  // Two fields a row, with room for the gap between them.
  gridField: { flexGrow: 1, flexBasis: '40%' },
  card: { gap: spacing.md },
  wrapping: { flexWrap: 'wrap' },
  flightName: { flexShrink: 1 },
  superseded: { textDecorationLine: 'line-through' },
});
