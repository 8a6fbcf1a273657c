import { StyleSheet, View } from 'react-native';

import { colors, radii, spacing } from '../../styles/tokens';

const CORNER_POSITIONS = [
  { top: spacing.lg, left: spacing.lg },
  { top: spacing.lg, right: spacing.lg },
  { bottom: spacing.lg, right: spacing.lg },
  { bottom: spacing.lg, left: spacing.lg },
];

/** Four brackets over the camera's preview, clockwise from the top left. */
export function FrameCorners() {
  return CORNER_POSITIONS.map((position, index) => (
    <View
      key={index}
      style={[styles.corner, position, { transform: [{ rotate: `${index * 90}deg` }] }]}
    />
  ));
}

const styles = StyleSheet.create({
  corner: {
    position: 'absolute',
    width: 36,
    height: 36,
    borderTopWidth: 3,
    borderLeftWidth: 3,
    borderTopLeftRadius: radii.tile,
    borderColor: colors.primaryLight,
  },
});
