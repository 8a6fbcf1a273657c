import { StyleSheet } from 'react-native';

import { radii, spacing, tones } from '../styles/tokens';
import { Icon } from './Icon';
import { Row } from './Row';
import { Text } from './Text';

export function Pill({ label, tone = 'primary', icon, style }) {
  const { color, fill } = tones[tone];
  return (
    <Row gap={spacing.xs} style={[styles.pill, { backgroundColor: fill }, style]}>
      {icon ? <Icon name={icon} size={13} style={{ color }} /> : null}
      <Text variant="caption" weight="bold" style={[styles.label, { color }]}>
        {label}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  pill: { borderRadius: radii.pill, paddingHorizontal: spacing.sm, paddingVertical: 3 },
  label: { flexShrink: 1, fontSize: 12 },
});
