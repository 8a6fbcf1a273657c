import { StyleSheet, View } from 'react-native';

import { spacing } from '../styles/tokens';
import { Button } from './Button';
import { IconTile } from './IconTile';
import { Text } from './Text';

export function EmptyState({ icon, tone, title, message, actionLabel, onAction, style }) {
  return (
    <View style={[styles.container, style]}>
      <IconTile icon={icon} tone={tone} size={64} style={styles.icon} />
      <Text variant="heading" isCentered>
        {title}
      </Text>
      {message ? (
        <Text variant="secondary" isCentered>
          {message}
        </Text>
      ) : null}
      {onAction ? (
        <Button
          label={actionLabel}
          variant="outline"
          size="small"
          onPress={onAction}
          style={styles.action}
        />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.xl,
  },
  icon: { marginBottom: spacing.sm },
  action: { minWidth: 140, marginTop: spacing.md },
});
