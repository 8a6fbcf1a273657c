import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { colors, spacing } from '../../styles/tokens';
import { Row } from '../Row';
import { ManeuverIcon } from './ManeuverIcon';

const ICON_SIZE = 32;

function getSide(modifier) {
  return modifier?.split('_').at(-1);
}

/** A usable lane shows only the arrow to follow; any other lane shows all of its arrows. */
function listDirections({ directions, isValid }, modifier) {
  const followedDirection = directions.find((other) => getSide(other) === getSide(modifier));
  if (isValid && followedDirection) return [followedDirection];
  return directions.length > 0 ? directions : ['straight'];
}

export function LaneGuide({ maneuver: { lanes, modifier } }) {
  const { t } = useTranslation();
  const laneNumbers = lanes.flatMap((lane, index) => (lane.isValid ? index + 1 : [])).join(', ');
  return (
    <Row
      accessible
      role="img"
      aria-label={t('guidance.lanes', { laneNumbers, laneCount: lanes.length })}
      gap={0}
      style={styles.lanes}
    >
      {lanes.map((lane, index) => (
        <View key={index} style={[styles.lane, index > 0 && styles.divided]}>
          {listDirections(lane, modifier).map((direction) => (
            <View key={direction} style={[styles.arrow, !lane.isValid && styles.unusable]}>
              <ManeuverIcon
                maneuver={{ type: 'turn', modifier: direction }}
                size={ICON_SIZE}
                color={lane.isValid ? 'primaryLight' : 'textSecondary'}
              />
            </View>
          ))}
        </View>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  lanes: {
    justifyContent: 'center',
    paddingVertical: spacing.sm,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  lane: { flexShrink: 1, width: 52, height: ICON_SIZE, alignItems: 'center' },
  divided: { borderLeftWidth: 1, borderLeftColor: colors.borderStrong },
  arrow: { position: 'absolute' },
  unusable: { opacity: 0.55 },
});
