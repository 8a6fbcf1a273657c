import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';

import appIcon from '../../../assets/icon.png';
import { radii, spacing } from '../../styles/tokens';
import { Text } from '../Text';

export function BrandHeader() {
  const { t } = useTranslation();
  return (
    <View style={styles.header}>
      <Image aria-hidden source={appIcon} style={styles.icon} />
      <Text variant="display" role="heading">
        {t('auth.appName')}
      </Text>
      <Text color="textSecondary">{t('auth.tagline')}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexGrow: 1, justifyContent: 'center', gap: spacing.xs, paddingVertical: spacing.md },
  icon: { width: 68, height: 68, marginBottom: spacing.lg, borderRadius: radii.card },
});
