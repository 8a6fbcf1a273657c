import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { radii, spacing } from '../../styles/tokens';
import { dialNumber } from '../../utils/dialer';
import { Card } from '../Card';
import { Icon } from '../Icon';
import { Row } from '../Row';
import { Text } from '../Text';

function ActionTile({ icon, label, onPress }) {
  return (
    <Card aria-label={label} onPress={onPress} style={styles.tile}>
      <Icon name={icon} size={22} color="primary" />
      <Text
        variant="caption"
        color="text"
        weight="semibold"
        isCentered
        maxFontSizeMultiplier={1.3}
        style={styles.label}
      >
        {label}
      </Text>
    </Card>
  );
}

export function TripActions({ order }) {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const isAtPickup = order.status === 'arrived';
  return (
    <Row style={styles.tiles}>
      {order.passengerDialString ? (
        <ActionTile
          icon="call"
          label={t('trip.callPassenger')}
          onPress={() => dialNumber(order.passengerDialString)}
        />
      ) : null}
      <ActionTile
        icon="headset"
        label={t('trip.contactDispatch')}
        onPress={() => dialNumber(order.dispatchPhone)}
      />
      <ActionTile
        icon={isAtPickup ? 'tablet-landscape' : 'receipt'}
        label={t(isAtPickup ? 'trip.nameSign' : 'trip.orderDetails')}
        onPress={() => navigate(isAtPickup ? 'NameSign' : 'OrderDetail', { orderId: order.id })}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  tiles: { alignItems: 'stretch' },
  tile: {
    flex: 1,
    alignItems: 'center',
    gap: 2,
    paddingHorizontal: 2,
    paddingVertical: spacing.sm,
    borderRadius: radii.input,
  },
  label: { fontSize: 12, lineHeight: 16 },
});
