import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useIsNarrowLayout } from '../../hooks/useIsNarrowLayout';
import { useServerTime } from '../../hooks/useServerTime';
import { spacing } from '../../styles/tokens';
import { formatCountdown, formatCurrency, formatTime } from '../../utils/formatters';
import { calculateWaitingCents, calculateWaitingSeconds } from '../../utils/waiting';
import { Card } from '../Card';
import { Pill } from '../Pill';
import { Row } from '../Row';
import { Text } from '../Text';

function Figure({ label, value, isHighlighted }) {
  const isNarrow = useIsNarrowLayout();
  return (
    <Card accessible variant={isHighlighted ? 'highlight' : 'default'} style={styles.figure}>
      <Text variant="caption">{label}</Text>
      <Text
        variant={isNarrow ? 'heading' : 'title'}
        weight="extrabold"
        color={isHighlighted ? 'primaryLight' : 'text'}
        isTabular
        numberOfLines={1}
        adjustsFontSizeToFit
      >
        {value}
      </Text>
    </Card>
  );
}

function WaitingFigures({ waiting }) {
  const { t } = useTranslation();
  const nowMs = useServerTime();
  const isPaid = nowMs >= Date.parse(waiting.payStartsAt);
  return (
    <>
      <Figure
        label={t('trip.waitingTime')}
        value={formatCountdown(calculateWaitingSeconds(waiting, nowMs))}
      />
      {isPaid ? (
        <Figure
          isHighlighted
          label={t('trip.waitingPay')}
          value={formatCurrency(calculateWaitingCents(waiting, nowMs))}
        />
      ) : (
        <Figure label={t('trip.waitingPayFrom')} value={formatTime(waiting.payStartsAt)} />
      )}
    </>
  );
}

/** The waiting time and pay after landing; until then, the flight's ETA and the pick-up time. */
export function WaitingTime({ order }) {
  const { t } = useTranslation();
  const arrivalAt = order.flight?.movement === 'arrival' && order.flight.expectedAt;
  return (
    <Row style={styles.figures}>
      {order.waiting ? (
        <WaitingFigures waiting={order.waiting} />
      ) : (
        <>
          {arrivalAt ? <Figure label={t('trip.flightEta')} value={formatTime(arrivalAt)} /> : null}
          <Figure
            label={t('trip.pickupTime', { zone: order.timeZoneAbbreviation })}
            value={formatTime(order.scheduledPickupAt)}
          />
        </>
      )}
    </Row>
  );
}

export function WaitingPill({ waiting }) {
  const { t } = useTranslation();
  const duration = formatCountdown(calculateWaitingSeconds(waiting, useServerTime()));
  return <Pill icon="time" label={t('trip.waitingFor', { duration })} />;
}

const styles = StyleSheet.create({
  figures: { alignItems: 'stretch' },
  figure: { flex: 1, justifyContent: 'space-between', padding: spacing.md },
});
