import { LinearGradient } from 'expo-linear-gradient';
import { useRef } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { colors, gradients, radii, sizes, spacing } from '../styles/tokens';
import { Icon } from './Icon';
import { Row } from './Row';
import { Text } from './Text';
import { Touchable } from './Touchable';

const LABEL_COLORS = {
  primary: 'onPrimary',
  secondary: 'text',
  outline: 'primaryLight',
  danger: 'error',
  text: 'primary',
  quiet: 'textSecondary',
};
const BORDERLESS_VARIANTS = ['text', 'quiet'];

/** Ignores presses while `isLoading` is true or the promise that `onPress` returned is pending. */
export function Button({
  label,
  onPress,
  variant = 'primary',
  size = BORDERLESS_VARIANTS.includes(variant) ? 'small' : 'medium',
  icon,
  isLoading = false,
  isDisabled = false,
  accessibilityLabel = label,
  style,
  ...touchableProps
}) {
  const isPressPending = useRef(false);
  const isBorderless = BORDERLESS_VARIANTS.includes(variant);
  const color = isDisabled ? 'textSecondary' : LABEL_COLORS[variant];

  async function handlePress() {
    if (isPressPending.current) return;
    isPressPending.current = true;
    try {
      await onPress();
    } finally {
      isPressPending.current = false;
    }
  }

  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={handlePress}
      style={[
        styles.button,
        sizeStyles[size],
        variantStyles[variant],
        isDisabled && !isBorderless && styles.disabled,
        style,
      ]}
      {...touchableProps}
    >
      {variant === 'primary' && !isDisabled ? (
        <LinearGradient
          colors={gradients.primary}
          start={{ x: 0, y: 0.5 }}
          end={{ x: 1, y: 0.5 }}
          style={StyleSheet.absoluteFill}
        />
      ) : null}
      <Row style={styles.content}>
        {isLoading ? <ActivityIndicator aria-hidden color={colors[color]} /> : null}
        {icon && !isLoading ? <Icon name={icon} color={color} /> : null}
        <Text
          color={color}
          weight={isBorderless ? 'semibold' : 'bold'}
          isCentered
          isTabular={isDisabled}
          style={[styles.label, labelStyles[size]]}
        >
          {label}
        </Text>
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    justifyContent: 'center',
    paddingVertical: spacing.sm,
    borderRadius: radii.full,
    overflow: 'hidden',
  },
  content: { justifyContent: 'center' },
  disabled: { backgroundColor: colors.surfaceOverlay, borderColor: colors.surfaceOverlay },
  label: { flexShrink: 1 },
});

const variantStyles = StyleSheet.create({
  secondary: { backgroundColor: colors.surfaceSelected },
  outline: { borderWidth: 1, borderColor: colors.primary },
  danger: { borderWidth: 1, borderColor: colors.errorBorder },
});

const sizeStyles = StyleSheet.create({
  small: { minHeight: sizes.touchTarget, paddingHorizontal: spacing.lg },
  medium: { minHeight: sizes.control, paddingHorizontal: spacing.gutter },
  large: { minHeight: sizes.controlLarge, paddingHorizontal: spacing.gutter },
});

const labelStyles = StyleSheet.create({
  small: { fontSize: 15 },
  medium: { fontSize: 17 },
  large: { fontSize: 19, lineHeight: 25 },
});
