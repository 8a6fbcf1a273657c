import { StyleSheet, View } from 'react-native';

import { spacing } from '../styles/tokens';
import { Card } from './Card';
import { SectionLabel } from './SectionLabel';

/** A card of `ListRow`s. */
export function ListGroup({ label, children }) {
  return (
    <View style={styles.group}>
      {label ? <SectionLabel>{label}</SectionLabel> : null}
      <Card style={styles.card}>{children}</Card>
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: spacing.sm },
  card: { padding: 0, paddingVertical: spacing.xs },
});
