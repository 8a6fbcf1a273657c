import { NotificationFeedbackType, notificationAsync } from 'expo-haptics';
import { Vibration } from 'react-native';

// Alternating pause and vibration. A haptic tap is too weak to notice in a car mount.
const OFFER_PATTERN_MS = [0, 400, 200, 400];

const FEEDBACK_FUNCTIONS = {
  offer: () => Vibration.vibrate(OFFER_PATTERN_MS),
  success: () => notificationAsync(NotificationFeedbackType.Success),
  warning: () => notificationAsync(NotificationFeedbackType.Warning),
};

export const haptics = {
  /** `type` is `offer`, `success` or `warning`. */
  play: (type) => FEEDBACK_FUNCTIONS[type](),
};
