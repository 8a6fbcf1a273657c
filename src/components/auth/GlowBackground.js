import { StyleSheet } from 'react-native';
import Svg, { Defs, RadialGradient, Rect, Stop } from 'react-native-svg';

import { colors } from '../../styles/tokens';

export function GlowBackground() {
  return (
    <Svg aria-hidden width="100%" height="100%" style={styles.background}>
      <Defs>
        <RadialGradient
          id="glow"
          cx="15%"
          cy="5%"
          rx="110%"
          ry="55%"
          gradientUnits="userSpaceOnUse"
        >
          <Stop offset={0} stopColor={colors.primary} stopOpacity={0.2} />
          <Stop offset={1} stopColor={colors.primary} stopOpacity={0} />
        </RadialGradient>
      </Defs>
      <Rect width="100%" height="100%" fill="url(#glow)" />
    </Svg>
  );
}

const styles = StyleSheet.create({
  background: { position: 'absolute', top: 0, left: 0 },
});
