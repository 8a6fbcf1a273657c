import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { useTapLock } from '../../hooks/useTapLock';
import { spacing } from '../../styles/tokens';
import { Button } from '../Button';
import { Sheet } from '../Sheet';
import { OfferDetails } from './OfferDetails';
import { OfferHeader } from './OfferHeader';

const SLIDE_TIMING = { duration: 320, easing: Easing.out(Easing.cubic) };
// Long enough that a bump in the road cannot decline an offer.
const DECLINE_SWIPE_DISTANCE = 160;

/** Slides up when it mounts. Dragging its header down declines the offer. */
export function OfferSheet({ offer, isAccepting, onAccept, onDecline, onLayout }) {
  const { t } = useTranslation();
  // The buttons cover the previous screen's main button, and a tap meant for it cannot be undone.
  const { isLocked } = useTapLock({ isInitiallyLocked: true });
  const translateY = useSharedValue(useWindowDimensions().height);
  const slideStyle = useAnimatedStyle(() => ({ transform: [{ translateY: translateY.get() }] }));
  useEffect(() => translateY.set(withTiming(0, SLIDE_TIMING)), [translateY]);

  const swipe = Gesture.Pan()
    .withTestId('offer-swipe')
    .enabled(!isAccepting)
    .onUpdate(({ translationY }) => translateY.set(Math.max(0, translationY)))
    .onEnd(({ translationY }, isCompleted) => {
      if (isCompleted && translationY >= DECLINE_SWIPE_DISTANCE) scheduleOnRN(onDecline);
      else translateY.set(withTiming(0, SLIDE_TIMING));
    });

  return (
    <Animated.View onLayout={onLayout} style={[styles.shrinkable, slideStyle]}>
      <Sheet style={styles.shrinkable}>
        <GestureDetector gesture={swipe}>
          <View collapsable={false}>
            <OfferHeader offer={offer} />
          </View>
        </GestureDetector>
        <ScrollView bounces={false}>
          <OfferDetails offer={offer} />
        </ScrollView>
        <View style={styles.actions}>
          <Button
            size="large"
            label={t('offer.accept')}
            isLoading={isAccepting}
            disabled={isLocked || isAccepting}
            onPress={onAccept}
          />
          <Button
            variant="quiet"
            label={t('offer.decline')}
            isDisabled={isAccepting}
            disabled={isLocked || isAccepting}
            onPress={onDecline}
          />
        </View>
      </Sheet>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  shrinkable: { flexShrink: 1 },
  actions: { gap: spacing.xs },
});
