import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Modal, Portal } from 'react-native-paper';

import { useAnnouncement } from '../hooks/useAnnouncement';
import { colors, radii, spacing } from '../styles/tokens';
import { Button } from './Button';
import { IconTile } from './IconTile';
import { Text } from './Text';

/** The backdrop and Android's back button call `onCancel`. `cancelLabel={null}` hides its button. */
export function ConfirmDialog({
  isVisible,
  icon,
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive,
  isLoading,
  onConfirm,
  onCancel,
  children,
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  useAnnouncement(isVisible && title);

  // A portal is above every screen, so the dialog would cover the next one, such as Active Trip.
  useEffect(() => {
    return isVisible ? navigation.addListener('blur', () => onCancel()) : undefined;
  }, [isVisible, navigation, onCancel]);

  // Callers clear the dialog's data as it closes, so an exit animation would show an empty dialog.
  if (!isVisible) return null;
  return (
    <Portal>
      <Modal
        visible
        dismissable={!isLoading}
        onDismiss={onCancel}
        overlayAccessibilityLabel={t('common.close')}
        contentContainerStyle={styles.dialog}
      >
        <ScrollView
          role="dialog"
          aria-label={title}
          bounces={false}
          contentContainerStyle={styles.content}
        >
          {icon ? <IconTile icon={icon} tone={isDestructive ? 'error' : 'primary'} /> : null}
          <Text variant="title" role="heading">
            {title}
          </Text>
          {message ? <Text color="textSecondary">{message}</Text> : null}
          {children}
          <View style={styles.actions}>
            <Button
              label={confirmLabel}
              variant={isDestructive ? 'danger' : 'primary'}
              isLoading={isLoading}
              onPress={onConfirm}
            />
            {cancelLabel === null ? null : (
              <Button
                label={cancelLabel ?? t('common.cancel')}
                variant={isDestructive ? 'secondary' : 'quiet'}
                isDisabled={isLoading}
                onPress={onCancel}
              />
            )}
          </View>
        </ScrollView>
      </Modal>
    </Portal>
  );
}

const styles = StyleSheet.create({
  dialog: {
    alignSelf: 'center',
    width: '90%',
    maxWidth: 400,
    maxHeight: '94%',
    backgroundColor: colors.surfaceRaised,
    borderRadius: radii.sheet,
    borderWidth: 1,
    borderColor: colors.borderStrong,
  },
  content: { gap: spacing.md, padding: spacing.xl },
  actions: { gap: spacing.sm, marginTop: spacing.sm },
});
