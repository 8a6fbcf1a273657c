import { View } from 'react-native';

import { layout } from '../../styles/layout';
import { PassengerCounts } from '../order/PassengerCounts';
import { Row } from '../Row';
import { Text } from '../Text';

export function PassengerSummary({ order }) {
  return (
    <View>
      <Row>
        <Text variant="bodyStrong" style={layout.fill}>
          {order.passengerFirstName}
        </Text>
        <PassengerCounts order={order} />
      </Row>
      {order.notes ? <Text variant="secondary">{order.notes}</Text> : null}
    </View>
  );
}
