import { StyleSheet, View } from 'react-native';

import { colors, radii, spacing } from '../styles/tokens';
import { Text } from './Text';

function Stop({ title, subtitle, isPickup }) {
  return (
    <View accessible style={styles.stop}>
      <View style={styles.rail}>
        <View style={[styles.marker, isPickup ? styles.pickupMarker : styles.dropoffMarker]} />
        {isPickup ? <View style={styles.connector} /> : null}
      </View>
      <View style={[styles.text, isPickup && styles.pickupText]}>
        <Text variant="bodyStrong">{title}</Text>
        {subtitle ? <Text variant="secondary">{subtitle}</Text> : null}
      </View>
    </View>
  );
}

/** `pickup` and `dropoff` are `{ title, subtitle }`. */
export function RouteTimeline({ pickup, dropoff, style }) {
  return (
    <View style={style}>
      <Stop {...pickup} isPickup />
      <Stop {...dropoff} />
    </View>
  );
}

const styles = StyleSheet.create({
  stop: { flexDirection: 'row', gap: 14 },
  rail: { alignItems: 'center', paddingTop: 5 },
  marker: { width: 12, height: 12 },
  pickupMarker: { borderRadius: radii.full, backgroundColor: colors.success },
  dropoffMarker: { borderRadius: 3, backgroundColor: colors.text },
  connector: { flex: 1, width: 2, marginTop: 5, backgroundColor: colors.muted },
  text: { flex: 1 },
  pickupText: { paddingBottom: spacing.md },
});
