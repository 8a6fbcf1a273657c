import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useNotifications } from '../../hooks/useNotifications';
import { colors, radii } from '../../styles/tokens';
import { IconButton } from '../IconButton';

export function NotificationsButton() {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const count = useNotifications().unreadChanges.length;
  return (
    <View>
      <IconButton
        variant="raised"
        icon={count > 0 ? 'notifications' : 'notifications-outline'}
        label={count > 0 ? t('notifications.unreadLabel', { count }) : t('notifications.title')}
        onPress={() => navigate('Notifications')}
      />
      {count > 0 ? <View style={styles.unreadMark} /> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  unreadMark: {
    position: 'absolute',
    top: 8,
    right: 10,
    width: 13,
    height: 13,
    borderRadius: radii.full,
    borderWidth: 2,
    borderColor: colors.surface,
    backgroundColor: colors.primaryLight,
    pointerEvents: 'none',
  },
});
