import { StyleSheet } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';

import { colors, radii } from '../styles/tokens';

const PULSE_ANIMATION = {
  animationName: { from: { opacity: 1 }, to: { opacity: 0.45 } },
  animationDuration: 900,
  animationDirection: 'alternate',
  animationIterationCount: 'infinite',
};

export function Skeleton({ height, width, radius = radii.card, style }) {
  const isMotionReduced = useReducedMotion();
  return (
    <Animated.View
      style={[
        styles.skeleton,
        { height, width, borderRadius: radius },
        isMotionReduced ? null : PULSE_ANIMATION,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  skeleton: { backgroundColor: colors.surfaceRaised },
});
