import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../styles/tokens';
import { formatTime } from '../../utils/formatters';
import { describeOrderChange } from '../../utils/notificationText';
import { Card } from '../Card';
import { IconTile } from '../IconTile';
import { Pill } from '../Pill';
import { Row } from '../Row';
import { Text } from '../Text';

const DEFAULT_TILE = { icon: 'create', tone: 'info' };
const TILES = {
  pickup_shifted: { icon: 'time', tone: 'warning' },
  terminal_changed: { icon: 'swap-horizontal', tone: 'info' },
  held: { icon: 'pause-circle', tone: 'error' },
  hold_released: { icon: 'play-circle', tone: 'success' },
  unassigned: { icon: 'remove-circle', tone: 'error' },
  cancelled: { icon: 'close-circle', tone: 'error' },
  conflict_found: { icon: 'warning', tone: 'warning' },
};

/** `change` is the payload of an order event. */
export function NotificationCard({ change, isUnread }) {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { title, body } = describeOrderChange(change);
  return (
    <Card
      variant={isUnread ? 'highlight' : 'default'}
      onPress={() => navigate('OrderDetail', { orderId: change.orderId })}
      style={styles.card}
    >
      <IconTile size={40} {...(TILES[change.kind] ?? DEFAULT_TILE)} />
      <View style={styles.text}>
        <Text variant="bodyStrong">{title}</Text>
        <Text variant="secondary">{body}</Text>
        <Row style={styles.footer}>
          <Text variant="caption" isTabular>
            {formatTime(change.createdAt)}
          </Text>
          {isUnread ? <Pill label={t('notifications.unread')} /> : null}
        </Row>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', gap: spacing.md },
  text: { flex: 1, gap: 2 },
  footer: { marginTop: spacing.xs },
});
