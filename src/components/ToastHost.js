import { StyleSheet } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';

import { colors, sizes, spacing } from '../styles/tokens';
import { Banner } from './Banner';

const NO_ANIMATION = { type: 'timing', duration: 0 };

const toastConfig = {
  // The library keeps a hidden toast mounted, where screen readers would still find it.
  banner: ({ isVisible, text1, props }) =>
    isVisible ? (
      <Banner isAnnounced tone={props.tone} message={text1} style={styles.toast} />
    ) : null,
};

export function ToastHost() {
  const insets = useSafeAreaInsets();
  const animationConfig = useReducedMotion() ? NO_ANIMATION : undefined;
  // Below the header, so that a toast never covers the Back button.
  return (
    <Toast
      config={toastConfig}
      animationConfig={animationConfig}
      topOffset={insets.top + sizes.header}
    />
  );
}

const styles = StyleSheet.create({
  toast: {
    alignSelf: 'stretch',
    marginHorizontal: spacing.md,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    boxShadow: `0 8px 24px ${colors.scrim}`,
    // A toast that slides over a control must not take its tap.
    pointerEvents: 'none',
  },
});
