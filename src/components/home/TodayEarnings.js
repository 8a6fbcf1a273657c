import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useEarningsSummary } from '../../hooks/useEarnings';
import { colors, radii, spacing, typography } from '../../styles/tokens';
import { formatCurrency } from '../../utils/formatters';
import { Skeleton } from '../Skeleton';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

function Total({ today, isError }) {
  const { t } = useTranslation();
  if (today) {
    return (
      <Text variant="title" color="primaryLight" isTabular>
        {formatCurrency(today.totalCents)}
      </Text>
    );
  }
  if (isError) return <Text variant="bodyStrong">{t('home.today.unavailable')}</Text>;
  return <Skeleton width={96} height={typography.title.lineHeight} radius={radii.pill} />;
}

export function TodayEarnings() {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { data, isError } = useEarningsSummary();
  const tripCount = data?.today.tripCount;
  return (
    <Touchable
      accessibilityHint={t('home.today.hint')}
      onPress={() => navigate('Earnings')}
      style={styles.tile}
    >
      <Text variant="caption">
        {tripCount ? t('home.today.trips', { count: tripCount }) : t('home.today.label')}
      </Text>
      <Total today={data?.today} isError={isError} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexShrink: 1,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    backgroundColor: colors.surface,
  },
});
