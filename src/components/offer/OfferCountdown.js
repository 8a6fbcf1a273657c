import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedProps,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';

import { useServerTime } from '../../hooks/useServerTime';
import { colors } from '../../styles/tokens';
import { Text } from '../Text';

const SIZE = 68;
const STROKE_WIDTH = 6;
const RADIUS = (SIZE - STROKE_WIDTH) / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
const RING = { cx: SIZE / 2, cy: SIZE / 2, r: RADIUS, strokeWidth: STROKE_WIDTH, fill: 'none' };
const TICK_INTERVAL_MS = 250;
const URGENT_SECONDS = 5;

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

/** The seconds until `offer.expiresAt` on the server's clock, in a ring that empties. */
export function OfferCountdown({ offer }) {
  const { t } = useTranslation();
  const expiresAtMs = Date.parse(offer.expiresAt);
  const remainingMs = Math.max(0, expiresAtMs - useServerTime(TICK_INTERVAL_MS));
  const seconds = Math.ceil(remainingMs / 1000);
  const elapsedFraction = 1 - remainingMs / (expiresAtMs - Date.parse(offer.sentAt));

  const dashOffset = useSharedValue(CIRCUMFERENCE * elapsedFraction);
  const animatedProps = useAnimatedProps(() => ({ strokeDashoffset: dashOffset.get() }));
  useEffect(() => {
    const timing = { duration: TICK_INTERVAL_MS, easing: Easing.linear };
    dashOffset.set(withTiming(CIRCUMFERENCE * elapsedFraction, timing));
  }, [dashOffset, elapsedFraction]);

  return (
    <View
      accessible
      role="timer"
      aria-label={t('offer.secondsLeft', { count: seconds })}
      style={styles.container}
    >
      <Svg width={SIZE} height={SIZE} style={styles.ring}>
        <Circle {...RING} stroke={colors.surfaceSelected} />
        <AnimatedCircle
          {...RING}
          stroke={seconds <= URGENT_SECONDS ? colors.error : colors.primaryLight}
          strokeLinecap="round"
          strokeDasharray={CIRCUMFERENCE}
          animatedProps={animatedProps}
        />
      </Svg>
      <Text variant="title" isTabular maxFontSizeMultiplier={1.2}>
        {seconds}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { width: SIZE, height: SIZE, alignItems: 'center', justifyContent: 'center' },
  // An SVG circle starts at 3 o'clock.
  ring: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
