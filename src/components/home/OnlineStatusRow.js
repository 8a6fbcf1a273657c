import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useActiveOrder } from '../../hooks/useActiveOrder';
import { useIsReconnecting } from '../../hooks/useConnectionState';
import { useKeepAwake } from '../../hooks/useKeepAwake';
import { useOnlineToggle } from '../../hooks/useOnlineToggle';
import { layout } from '../../styles/layout';
import { radii, spacing, tones } from '../../styles/tokens';
import { Row } from '../Row';
import { Switch } from '../Switch';
import { Text } from '../Text';

const DOT_TONES = { online: 'success', onTrip: 'success', onlineDisconnected: 'warning' };

/** The key of the row's texts under `home.status`. */
function getStatus({ isOnline, isLoading, isPending, blocker, isReconnecting, hasActiveOrder }) {
  if (hasActiveOrder) return isOnline ? 'onTrip' : 'lastTrip';
  if (isOnline) return isReconnecting ? 'onlineDisconnected' : 'online';
  if (isLoading) return 'loading';
  if (isPending) return 'goingOnline';
  return blocker ?? 'offline';
}

/** A phone in a car mount would otherwise lock while the driver waits for an offer. */
function KeepAwake() {
  useKeepAwake();
  return null;
}

export function OnlineStatusRow() {
  const { t } = useTranslation();
  const toggle = useOnlineToggle();
  const { isOnline, isPending, blocker, setIsOnline } = toggle;
  const status = getStatus({
    ...toggle,
    isReconnecting: useIsReconnecting(),
    hasActiveOrder: useActiveOrder() !== null,
  });
  const dotTone = tones[DOT_TONES[status] ?? 'neutral'];

  return (
    <Row gap={spacing.md}>
      {isOnline ? <KeepAwake /> : null}
      <View style={layout.fill}>
        <Row>
          <View style={[styles.halo, { backgroundColor: dotTone.fill }]}>
            <View style={[styles.dot, { backgroundColor: dotTone.color }]} />
          </View>
          <Text variant="title" role="heading" style={layout.fill}>
            {t(`home.status.${status}.title`)}
          </Text>
        </Row>
        <Text variant="secondary">{t(`home.status.${status}.message`)}</Text>
      </View>
      <Switch
        size="large"
        label={t('home.toggleLabel')}
        value={isOnline}
        isDisabled={isPending || (!isOnline && blocker !== null)}
        onValueChange={setIsOnline}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  halo: { padding: spacing.xs, borderRadius: radii.full },
  dot: { width: 10, height: 10, borderRadius: radii.full },
});
