import { Pressable, StyleSheet } from 'react-native';

/** A `Pressable` with the app's pressed state. Its role is "button" unless the caller sets one. */
export function Touchable({ style, accessibilityRole = 'button', ...pressableProps }) {
  return (
    <Pressable
      accessibilityRole={accessibilityRole}
      style={({ pressed }) => [style, pressed && styles.pressed]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.82, transform: [{ scale: 0.98 }] },
});
