import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useLogout } from '../../hooks/useLogout';
import { spacing } from '../../styles/tokens';
import { Button } from '../Button';
import { ConfirmDialog } from '../ConfirmDialog';

export function LogoutButton() {
  const { t } = useTranslation();
  const { confirmation, isPending, requestLogout, confirmLogout, cancelLogout } = useLogout();
  return (
    <>
      <Button
        variant="danger"
        label={t('profile.logout.button')}
        isLoading={isPending}
        onPress={requestLogout}
        style={styles.button}
      />
      <ConfirmDialog
        isVisible={confirmation !== null}
        icon="log-out"
        title={t(`profile.logout.${confirmation}.title`)}
        message={t(`profile.logout.${confirmation}.message`)}
        confirmLabel={t(`profile.logout.${confirmation}.confirm`)}
        cancelLabel={t('profile.logout.stay')}
        isDestructive
        onConfirm={confirmLogout}
        onCancel={cancelLogout}
      />
    </>
  );
}

const styles = StyleSheet.create({
  button: { marginTop: spacing.sm },
});
