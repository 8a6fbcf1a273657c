import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../styles/tokens';
import { Skeleton } from './Skeleton';

export function SkeletonList({ count = 3, height = 96 }) {
  const { t } = useTranslation();
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')} style={styles.list}>
      {Array.from({ length: count }, (_, index) => (
        <Skeleton key={index} height={height} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.md },
});
