import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useEarningsSummary } from '../../hooks/useEarnings';
import { colors, radii, spacing, typography } from '../../styles/tokens';
import { formatCurrency } from '../../utils/formatters';
import { Icon } from '../Icon';
import { Row } from '../Row';
import { Skeleton } from '../Skeleton';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

function Total({ today }) {
  if (today) {
    return (
      <Text variant="title" color="primaryLight" isTabular>
        {formatCurrency(today.totalCents)}
      </Text>
    );
  }
  return <Skeleton width={96} height={typography.title.lineHeight} radius={radii.pill} />;
}

function RetryTile({ onRetry }) {
  const { t } = useTranslation();
  return (
    <Touchable onPress={onRetry} style={styles.tile}>
      <Text variant="caption">{t('home.today.unavailable')}</Text>
      <Row gap={spacing.xs}>
        <Icon name="refresh" color="primaryLight" />
        <Text variant="heading" color="primaryLight">
          {t('common.retry')}
        </Text>
      </Row>
    </Touchable>
  );
}

export function TodayEarnings() {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { data, isError, refetch } = useEarningsSummary();
  if (isError && !data) return <RetryTile onRetry={() => refetch()} />;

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
      <Total today={data?.today} />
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
