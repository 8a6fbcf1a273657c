import Ionicons from '@expo/vector-icons/Ionicons';

import { colors } from '../styles/tokens';

/** A decorative Ionicons glyph, hidden from screen readers. `color` is a key of `colors`. */
export function Icon({ name, size = 20, color = 'text', style }) {
  return <Ionicons aria-hidden name={name} size={size} color={colors[color]} style={style} />;
}
