import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useScrollTarget } from '../../hooks/useScrollTarget';
import { layout } from '../../styles/layout';
import { spacing } from '../../styles/tokens';
import { Card } from '../Card';
import { Icon } from '../Icon';
import { IconTile } from '../IconTile';
import { Pill } from '../Pill';
import { Row } from '../Row';
import { Text } from '../Text';

const ICONS = {
  location: 'location',
  backgroundLocation: 'navigate',
  notifications: 'notifications',
  microphone: 'mic',
  camera: 'camera',
};

export function PermissionCard({ name, state, isCurrent }) {
  const { t } = useTranslation();
  const cardRef = useScrollTarget(isCurrent);
  const title = t(`permissions.${name}.title`);
  const subtitle = t(`permissions.${name}.${state === 'off' ? 'whenOff' : 'reason'}`);
  const stateLabel = t(`permissions.states.${state}`);

  return (
    <Card
      ref={cardRef}
      accessible
      aria-label={`${title}. ${stateLabel}. ${subtitle}`}
      isSelected={isCurrent}
      style={styles.card}
    >
      <Row gap={spacing.md}>
        <IconTile icon={ICONS[name]} tone={state === 'off' ? 'neutral' : 'primary'} />
        <View style={layout.fill}>
          <Text variant="bodyStrong">{title}</Text>
          <Text variant="caption">{subtitle}</Text>
        </View>
        {state === 'granted' ? <Icon name="checkmark-circle" size={24} color="success" /> : null}
        {state === 'off' ? <Pill tone="neutral" label={stateLabel} /> : null}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.md },
});
