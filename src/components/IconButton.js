import { StyleSheet } from 'react-native';

import { colors, radii, sizes } from '../styles/tokens';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

/** `label` is the name that screen readers announce. The "raised" variant floats over a map. */
export function IconButton({ icon, label, variant = 'plain', color, isDisabled, style, ...props }) {
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      style={[styles.button, variant === 'raised' && styles.raised, style]}
      {...props}
    >
      <Icon name={icon} size={24} color={isDisabled ? 'muted' : color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
  },
  raised: { backgroundColor: colors.surface, borderWidth: 1, borderColor: colors.borderStrong },
});
