import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useStore } from '../../hooks/useStore';
import { isMutedStore, toggleMute } from '../../services/trip/guidance';
import { spacing } from '../../styles/tokens';
import { IconButton } from '../IconButton';

function MuteButton() {
  const { t } = useTranslation();
  const isMuted = useStore(isMutedStore);
  return (
    <IconButton
      variant="raised"
      icon={isMuted ? 'volume-mute' : 'volume-high'}
      color={isMuted ? 'warning' : 'text'}
      label={t(isMuted ? 'guidance.unmute' : 'guidance.mute')}
      onPress={toggleMute}
    />
  );
}

/** The buttons over the map. They are on the right, the side nearest to the driver's seat. */
export function MapControls({ isDriving, isCompact, cameraMode, onCameraModeChange }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isFollowing = cameraMode === 'following';
  return (
    <View style={[styles.controls, isDriving && styles.drivingControls]}>
      <IconButton
        variant="raised"
        icon="home-outline"
        label={t('trip.minimise')}
        onPress={() => navigation.popTo('Tabs', { screen: 'Home' })}
      />
      <View style={[styles.buttons, isCompact && styles.compactButtons]}>
        {isDriving ? <MuteButton /> : null}
        {isDriving || !isFollowing ? (
          <IconButton
            variant="raised"
            icon={isFollowing ? 'map-outline' : 'navigate'}
            color={isFollowing ? 'text' : 'primaryLight'}
            label={t(isFollowing ? 'guidance.overview' : 'guidance.recentre')}
            onPress={() => onCameraModeChange(isFollowing ? 'overview' : 'following')}
          />
        ) : null}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  controls: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'flex-start',
    justifyContent: 'space-between',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    pointerEvents: 'box-none',
  },
  // The bottom padding leaves the map's logo and attribution visible.
  drivingControls: { alignItems: 'flex-end', paddingBottom: spacing.xxl },
  buttons: { gap: spacing.sm },
  compactButtons: { flexDirection: 'row' },
});
