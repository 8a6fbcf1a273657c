import { StyleSheet, View } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';

import { colors, radii, sizes } from '../styles/tokens';
import { Touchable } from './Touchable';

const THUMB_SIZES = { medium: 24, large: 32 };
const TRACK_PADDING = 3;

/** The platform switches are smaller than the 48-point target that a car mount needs. */
export function Switch({ label, value, onValueChange, isDisabled = false, size = 'medium' }) {
  const thumbSize = THUMB_SIZES[size];
  const travel = thumbSize - TRACK_PADDING;
  const thumbStyle = {
    width: thumbSize,
    height: thumbSize,
    transform: [{ translateX: value ? travel : 0 }],
    transitionProperty: 'transform',
    transitionDuration: useReducedMotion() ? 0 : 150,
  };

  return (
    <Touchable
      accessibilityRole="switch"
      aria-label={label}
      aria-checked={value}
      disabled={isDisabled}
      onPress={() => onValueChange(!value)}
      style={[styles.target, isDisabled && styles.disabled]}
    >
      <View style={[styles.track, value && styles.on, { paddingRight: travel + TRACK_PADDING }]}>
        <Animated.View style={[styles.thumb, thumbStyle]} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: sizes.touchTarget, justifyContent: 'center', alignItems: 'flex-start' },
  disabled: { opacity: 0.45 },
  track: { padding: TRACK_PADDING, borderRadius: radii.full, backgroundColor: colors.muted },
  on: { backgroundColor: colors.success },
  thumb: { borderRadius: radii.full, backgroundColor: colors.white },
});
