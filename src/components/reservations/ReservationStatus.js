import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { spacing } from '../../styles/tokens';
import { Divider } from '../Divider';
import { FlightStatusPill } from '../order/FlightStatusPill';
import { Pill } from '../Pill';
import { Row } from '../Row';
import { LeaveByTime } from './LeaveByTime';

/** The last row of a reserved order's card: its hold, conflict and flight, and when to leave. */
export function ReservationStatus({ order }) {
  const { t } = useTranslation();
  const { holdReason, hasConflict, flight } = order;
  return (
    <>
      <Divider style={styles.divider} />
      <Row accessible style={styles.row}>
        {holdReason ? <Pill tone="error" icon="pause" label={t('order.marks.held')} /> : null}
        {hasConflict ? (
          <Pill tone="warning" icon="warning" label={t('order.marks.conflict')} />
        ) : null}
        {flight ? <FlightStatusPill flight={flight} /> : null}
        <LeaveByTime order={order} style={styles.leaveByTime} />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  divider: { marginVertical: spacing.xs },
  row: { flexWrap: 'wrap' },
  leaveByTime: { marginLeft: 'auto' },
});
