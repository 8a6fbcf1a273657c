import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useAdapters } from '../../hooks/useAdapters';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useGuidance } from '../../hooks/useGuidance';
import { usePermissions } from '../../hooks/usePermissions';
import { retryGuidance } from '../../services/trip/guidance';
import { layout } from '../../styles/layout';
import { spacing } from '../../styles/tokens';
import { IconButton } from '../IconButton';
import { IconTile } from '../IconTile';
import { Row } from '../Row';
import { Text } from '../Text';
import { guidanceCardStyles } from './guidanceCardStyles';
import { ManeuverCard } from './ManeuverCard';

const STATUS_TILES = {
  locating: { icon: 'locate' },
  loading: { icon: 'navigate' },
  rerouting: { icon: 'git-branch' },
  off_route: { icon: 'return-up-back', tone: 'warning' },
  unavailable: { icon: 'map', tone: 'warning' },
  locationOff: { icon: 'location', tone: 'warning' },
  arrived: { icon: 'flag', tone: 'success' },
};

function StatusCard({ status, message, action }) {
  const { t } = useTranslation();
  const title = t(`guidance.status.${status}.title`);
  useAnnouncement(title);
  return (
    <Row gap={spacing.md} style={[guidanceCardStyles.card, guidanceCardStyles.content]}>
      <IconTile {...STATUS_TILES[status]} />
      <View accessible style={layout.fill}>
        <Text variant="heading">{title}</Text>
        <Text variant="secondary" numberOfLines={3}>
          {message ?? t(`guidance.status.${status}.message`)}
        </Text>
      </View>
      {action ? <IconButton variant="raised" {...action} /> : null}
    </Row>
  );
}

/** The next maneuver, or the reason why there is none. */
export function GuidanceBanner({ stopAddress }) {
  const { t } = useTranslation();
  const { openSettings } = useAdapters().permissions;
  const { location, isLocationServiceEnabled } = usePermissions();
  const { status, progress, errorCode } = useGuidance((snapshot) => snapshot);

  if (location !== 'granted' || !isLocationServiceEnabled) {
    const action = { icon: 'settings-outline', label: t('common.openSettings') };
    return (
      <StatusCard status="locationOff" action={{ ...action, onPress: () => openSettings() }} />
    );
  }
  if (status === 'unavailable') {
    const cause = errorCode === 'unroutable' ? errorCode : 'other';
    const action = { icon: 'refresh', label: t('common.retry'), onPress: retryGuidance };
    return (
      <StatusCard status={status} message={t(`guidance.unavailable.${cause}`)} action={action} />
    );
  }
  if (status === 'guiding') return <ManeuverCard progress={progress} />;
  return <StatusCard status={status} message={status === 'arrived' ? stopAddress : undefined} />;
}
