import { StyleSheet, View } from 'react-native';

import { spacing } from '../styles/tokens';
import { Text } from './Text';

export function Introduction({ title, message }) {
  return (
    <View style={styles.introduction}>
      <Text variant="headline" role="heading">
        {title}
      </Text>
      <Text color="textSecondary">{message}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  introduction: { gap: spacing.sm, marginBottom: spacing.xs },
});
