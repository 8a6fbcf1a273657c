import { useEffect, useState } from 'react';
import { Pressable, StyleSheet, Text } from 'react-native';

import { useStore } from '../../src/hooks/useStore';
import { colors, fonts, radii, spacing } from '../../src/styles/tokens';

const VISIBLE_DURATION_MS = 5000;

/** A fake of the system's banner. It stays while the fake app state is in the background. */
export function FakeNotificationBanner({ fakes: { push, appState } }) {
  const notification = useStore(push.newestDisplayedStore);
  const isForeground = useStore({ subscribe: appState.subscribe, getState: appState.isForeground });
  const [hiddenNotification, setHiddenNotification] = useState(null);

  useEffect(() => {
    if (!notification || !isForeground) return undefined;
    const timer = setTimeout(() => setHiddenNotification(notification), VISIBLE_DURATION_MS);
    return () => clearTimeout(timer);
  }, [notification, isForeground]);

  async function tapNotification() {
    await push.tap(notification.id);
    appState.setIsForeground(true);
  }

  if (!notification || notification === hiddenNotification) return null;
  return (
    <Pressable testID="system-notification" onPress={tapNotification} style={styles.banner}>
      <Text style={[styles.text, styles.title]}>{notification.title}</Text>
      <Text style={styles.text}>{notification.body}</Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  banner: {
    position: 'absolute',
    top: spacing.sm,
    left: spacing.sm,
    right: spacing.sm,
    padding: spacing.md,
    borderRadius: radii.card,
    backgroundColor: colors.text,
  },
  text: { color: colors.background, fontFamily: fonts.regular, fontSize: 14 },
  title: { fontFamily: fonts.bold },
});
