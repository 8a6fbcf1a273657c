import { StyleSheet, View } from 'react-native';

import { useAnnouncement } from '../hooks/useAnnouncement';
import { colors, radii, sizes, spacing, tones } from '../styles/tokens';
import { Icon } from './Icon';
import { Row } from './Row';
import { Text } from './Text';
import { Touchable } from './Touchable';

const DEFAULT_ICONS = {
  success: 'checkmark-circle-outline',
  warning: 'warning-outline',
  error: 'alert-circle-outline',
};

/**
 * A tinted message. With `onAction` it is one large button. Warnings and errors are announced, and
 * with `isAnnounced` so is any other tone.
 */
export function Banner({
  tone = 'info',
  icon,
  title,
  message,
  actionLabel,
  onAction,
  isAnnounced,
  style,
}) {
  const { color, fill } = tones[tone];
  const isAlert = isAnnounced || tone === 'warning' || tone === 'error';
  const Container = onAction ? Touchable : View;
  useAnnouncement(isAlert && [title, message].filter(Boolean).join('. '));

  return (
    <View role={isAlert ? 'alert' : undefined} style={[styles.backing, style]}>
      <Container onPress={onAction}>
        <Row gap={spacing.md} style={[styles.content, { backgroundColor: fill }]}>
          <Icon
            name={icon ?? DEFAULT_ICONS[tone] ?? 'information-circle-outline'}
            style={{ color }}
          />
          <View style={styles.text}>
            {title ? (
              <Text variant="secondary" weight="bold" style={{ color }}>
                {title}
              </Text>
            ) : null}
            {message ? (
              <Text
                variant="secondary"
                weight={title ? 'regular' : 'medium'}
                style={{ color: title ? colors.text : color }}
              >
                {message}
              </Text>
            ) : null}
            {onAction ? (
              <Text variant="secondary" weight="bold" color="text" style={styles.action}>
                {actionLabel}
              </Text>
            ) : null}
          </View>
          {onAction ? <Icon name="chevron-forward" size={18} style={{ color }} /> : null}
        </Row>
      </Container>
    </View>
  );
}

const styles = StyleSheet.create({
  // The fill is translucent; an opaque backing keeps the text's contrast over a map.
  backing: { backgroundColor: colors.surface, borderRadius: radii.tile, overflow: 'hidden' },
  content: { minHeight: sizes.touchTarget, paddingHorizontal: 14, paddingVertical: 10 },
  text: { flex: 1 },
  action: { marginTop: 2 },
});
