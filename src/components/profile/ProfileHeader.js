import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { layout } from '../../styles/layout';
import { spacing } from '../../styles/tokens';
import { IconTile } from '../IconTile';
import { Pill } from '../Pill';
import { Row } from '../Row';
import { Text } from '../Text';

export function ProfileHeader({ driver }) {
  const { t } = useTranslation();
  return (
    <Row gap={spacing.lg} style={styles.header}>
      <IconTile icon="person" size={68} />
      <View style={layout.fill}>
        <Text variant="title" role="heading" numberOfLines={2}>
          {driver.name}
        </Text>
        <Text variant="secondary">{driver.phone}</Text>
        {driver.status === 'approved' ? (
          <Pill
            tone="success"
            icon="checkmark"
            label={t('profile.approved')}
            style={styles.status}
          />
        ) : null}
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { marginTop: spacing.lg },
  status: { alignSelf: 'flex-start', marginTop: spacing.xs },
});
