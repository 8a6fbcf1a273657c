import { memo } from 'react';
import Svg, { G, Path, Text as SvgText } from 'react-native-svg';

import { colors, fonts } from '../../styles/tokens';
import { Icon } from '../Icon';
import { getManeuverShape } from './maneuverShapes';

/** `color` is a key of `colors`. The icon is decorative: the text beside it names the maneuver. */
export const ManeuverIcon = memo(function ManeuverIcon({ maneuver, size, color = 'primaryLight' }) {
  if (maneuver.type === 'arrive') return <Icon name="flag" size={size * 0.85} color={color} />;

  const { path, tip, backgroundPath, isMirrored, isCompact } = getManeuverShape(maneuver);
  return (
    <Svg width={size} height={size} viewBox="-2 -2 52 52" aria-hidden>
      <G
        fill="none"
        stroke={colors[color]}
        strokeWidth={isCompact ? 4.2 : 5.5}
        strokeLinecap="round"
        strokeLinejoin="round"
        transform={isMirrored ? 'translate(48 0) scale(-1 1)' : undefined}
      >
        {backgroundPath && <Path d={backgroundPath} stroke={colors.muted} />}
        <Path d={path} />
        <Path
          d={isCompact ? 'M-6 6L0 0L6 6' : 'M-9 9L0 0L9 9'}
          transform={`translate(${tip.x} ${tip.y}) rotate(${tip.heading})`}
        />
      </G>
      {Boolean(maneuver.roundaboutExit) && (
        <SvgText
          x={24}
          y={28}
          fill={colors.text}
          fontFamily={fonts.extrabold}
          fontSize={11}
          textAnchor="middle"
        >
          {maneuver.roundaboutExit}
        </SvgText>
      )}
    </Svg>
  );
});
