import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useReadinessFix } from '../../hooks/useReadinessFix';
import { layout } from '../../styles/layout';
import { spacing } from '../../styles/tokens';
import { Button } from '../Button';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { SEVERITY_STYLES } from './severityStyles';

export function ReadinessCheckRow({ check: { name, severity, result, values, fix } }) {
  const { t } = useTranslation();
  const applyFix = useReadinessFix();
  const { icon, tone } = SEVERITY_STYLES[severity];
  const title = t(`readiness.${name}.title`);

  return (
    <View style={styles.row}>
      <Icon name={icon} size={22} color={tone} />
      <View style={layout.fill}>
        <View accessible>
          <Text variant="bodyStrong">{title}</Text>
          <Text variant="secondary">{t(`readiness.${name}.${result}`, values)}</Text>
        </View>
        {fix ? (
          <Button
            variant="outline"
            size="small"
            label={t(`readiness.fixes.${fix}`)}
            accessibilityLabel={`${t(`readiness.fixes.${fix}`)}: ${title}`}
            onPress={() => applyFix({ name, fix })}
            style={styles.fix}
          />
        ) : null}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  fix: { alignSelf: 'flex-start', minWidth: 120, marginTop: spacing.sm },
});
