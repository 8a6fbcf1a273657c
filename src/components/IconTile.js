import { StyleSheet, View } from 'react-native';

import { tones } from '../styles/tokens';
import { Icon } from './Icon';

export function IconTile({ icon, tone = 'primary', size = 46, style }) {
  const shape = { width: size, height: size, borderRadius: size * 0.3 };
  return (
    <View style={[styles.tile, shape, { backgroundColor: tones[tone].fill }, style]}>
      <Icon name={icon} size={size / 2} style={{ color: tones[tone].color }} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
