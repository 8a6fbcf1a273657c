import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../styles/tokens';
import { Row } from '../Row';
import { Text } from '../Text';

export function PassengerSummary({ order }) {
  const { t } = useTranslation();
  return (
    <View accessible>
      <Row isSpread style={styles.heading}>
        <Text variant="bodyStrong">{order.passengerFirstName}</Text>
        <Text variant="secondary">
          {t('trip.passengerCount', { count: order.passengers })}
          {' · '}
          {t('trip.bagCount', { count: order.bags })}
        </Text>
      </Row>
      {order.notes ? <Text variant="secondary">{order.notes}</Text> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { flexWrap: 'wrap', rowGap: 0, columnGap: spacing.md },
});
