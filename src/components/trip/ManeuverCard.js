import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useGuidance } from '../../hooks/useGuidance';
import { layout } from '../../styles/layout';
import { colors, radii, spacing } from '../../styles/tokens';
import { formatDistance } from '../../utils/formatters';
import { Row } from '../Row';
import { Text } from '../Text';
import { guidanceCardStyles } from './guidanceCardStyles';
import { LaneGuide } from './LaneGuide';
import { ManeuverIcon } from './ManeuverIcon';

const LANE_GUIDE_METERS = 800;
const FOLLOWING_MANEUVER_METERS = 1000;
// Further from the next maneuver, the one after it is only a distraction.
const FOLLOWING_PREVIEW_METERS = 2000;

function useManeuverTitle(maneuver) {
  const { t } = useTranslation();
  const leg = useGuidance(({ route }) => route?.leg);
  if (maneuver.type === 'arrive') return t(`guidance.destination.${leg}`);
  return maneuver.roadName ?? maneuver.instruction;
}

function FollowingManeuver({ maneuver }) {
  const { t } = useTranslation();
  const title = useManeuverTitle(maneuver);
  return (
    <Row accessible aria-label={t('guidance.following', maneuver)} style={styles.following}>
      <Text weight="semibold" color="textSecondary">
        {t('guidance.then')}
      </Text>
      <ManeuverIcon maneuver={maneuver} size={24} />
      <Text weight="semibold" numberOfLines={1} style={styles.followingTitle}>
        {title}
      </Text>
    </Row>
  );
}

function ManeuverNote({ maneuver: { isHookTurn, roundaboutExit } }) {
  const { t } = useTranslation();
  if (!isHookTurn && !roundaboutExit) return null;
  return (
    <Text variant="bodyStrong" color="primaryLight" maxFontSizeMultiplier={1.3}>
      {isHookTurn ? t('guidance.hookTurn') : t('guidance.roundaboutExit', { exit: roundaboutExit })}
    </Text>
  );
}

export function ManeuverCard({ progress: { nextManeuver, followingManeuver, metersToManeuver } }) {
  const { t } = useTranslation();
  const title = useManeuverTitle(nextManeuver);
  const distance = formatDistance(metersToManeuver);
  // A hook turn starts from the left lane, whatever the lane markings say.
  const hasLanes =
    nextManeuver.lanes.length > 1 &&
    !nextManeuver.isHookTurn &&
    metersToManeuver <= LANE_GUIDE_METERS;
  const hasFollowing =
    followingManeuver &&
    metersToManeuver <= FOLLOWING_PREVIEW_METERS &&
    followingManeuver.offsetMeters - nextManeuver.offsetMeters <= FOLLOWING_MANEUVER_METERS;

  return (
    <View testID="maneuver-card">
      <View style={[guidanceCardStyles.card, hasFollowing && styles.cardAboveFollowing]}>
        <Row
          accessible
          aria-label={t('guidance.next', { distance, instruction: nextManeuver.instruction })}
          gap={spacing.lg}
          style={guidanceCardStyles.content}
        >
          <ManeuverIcon maneuver={nextManeuver} size={64} />
          <View style={layout.fill}>
            <Text variant="display" isTabular>
              {distance}
            </Text>
            <Text variant="heading" numberOfLines={2} maxFontSizeMultiplier={1.3}>
              {title}
            </Text>
            <ManeuverNote maneuver={nextManeuver} />
          </View>
        </Row>
        {hasLanes ? <LaneGuide maneuver={nextManeuver} /> : null}
      </View>
      {hasFollowing ? <FollowingManeuver maneuver={followingManeuver} /> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  cardAboveFollowing: { borderBottomLeftRadius: 0 },
  following: {
    alignSelf: 'flex-start',
    maxWidth: '90%',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    backgroundColor: colors.surfaceSelected,
    borderBottomLeftRadius: radii.input,
    borderBottomRightRadius: radii.input,
  },
  followingTitle: { flexShrink: 1 },
});
