import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { layout } from '../../styles/layout';
import { spacing } from '../../styles/tokens';
import { formatOrderTitle } from '../../utils/orderText';
import { Button } from '../Button';
import { Card } from '../Card';
import { IconTile } from '../IconTile';
import { Row } from '../Row';
import { Text } from '../Text';
import { RecordingIndicator } from '../trip/RecordingIndicator';

export function ActiveTripCard({ order }) {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  return (
    <Card variant="highlight" style={styles.card}>
      <Row gap={spacing.md}>
        <IconTile icon="navigate" />
        <View style={[layout.fill, styles.summary]}>
          <Text variant="bodyStrong">{t(`home.activeTrip.${order.status}`)}</Text>
          <Text variant="secondary">{formatOrderTitle(order)}</Text>
          <RecordingIndicator />
        </View>
      </Row>
      <Button
        label={t('order.returnToTrip')}
        onPress={() => navigate('ActiveTrip', { orderId: order.id })}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  summary: { alignItems: 'flex-start' },
});
