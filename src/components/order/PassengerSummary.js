import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { layout } from '../../styles/layout';
import { Row } from '../Row';
import { Text } from '../Text';
import { PassengerCounts } from './PassengerCounts';

export function PassengerSummary({ order }) {
  const { t } = useTranslation();
  return (
    <View>
      <Row>
        <Text variant="bodyStrong" style={layout.fill}>
          {order.passengerFirstName ?? t('order.passenger')}
        </Text>
        <PassengerCounts order={order} />
      </Row>
      {order.notes ? <Text variant="secondary">{order.notes}</Text> : null}
    </View>
  );
}
