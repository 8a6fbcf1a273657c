import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../styles/tokens';
import { FlightStatusPill } from '../order/FlightStatusPill';
import { PassengerSummary } from '../order/PassengerSummary';
import { Row } from '../Row';
import { Text } from '../Text';
import { NoShowAction } from './NoShowAction';
import { RecordingReminder } from './RecordingReminder';
import { TripActions } from './TripActions';
import { WaitingTime } from './WaitingTime';

/** The sheet's content between arriving at the pick-up and the passenger boarding. */
export function PickupPanel({ order, stopAddress }) {
  const { t } = useTranslation();
  const isAtAirport = order.direction === 'from_airport';
  const airportStopName = order.terminalName ?? order.airportName;
  return (
    <>
      <View>
        <Row isSpread style={styles.heading}>
          <Text variant="title" role="heading">
            {isAtAirport ? t('trip.atAirport', { name: airportStopName }) : t('trip.atPickup')}
          </Text>
          {order.flight ? <FlightStatusPill hasNumber flight={order.flight} /> : null}
        </Row>
        <Text variant="secondary">{order.meetingInstructions ?? stopAddress}</Text>
      </View>
      <RecordingReminder orderId={order.id} />
      <WaitingTime order={order} />
      <TripActions order={order} />
      <PassengerSummary order={order} />
      {order.noShowAvailableAt ? (
        <NoShowAction orderId={order.id} availableAt={order.noShowAvailableAt} />
      ) : null}
    </>
  );
}

const styles = StyleSheet.create({
  heading: { flexWrap: 'wrap', rowGap: 0, marginBottom: spacing.xs },
});
