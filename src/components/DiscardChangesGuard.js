import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { ConfirmDialog } from './ConfirmDialog';

/** Asks before the Back button, the back gesture or Android's back key removes the screen. */
export function DiscardChangesGuard({ hasChanges }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState(null);

  usePreventRemove(hasChanges, ({ data }) => {
    Keyboard.dismiss();
    setBlockedAction(data.action);
  });

  function discardChanges() {
    setBlockedAction(null);
    navigation.dispatch(blockedAction);
  }

  return (
    <ConfirmDialog
      isVisible={blockedAction !== null}
      title={t('common.discard.title')}
      message={t('common.discard.message')}
      confirmLabel={t('common.discard.confirm')}
      cancelLabel={t('common.discard.cancel')}
      isDestructive
      onConfirm={discardChanges}
      onCancel={() => setBlockedAction(null)}
    />
  );
}
