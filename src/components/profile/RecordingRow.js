import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useUpdateDriver } from '../../hooks/useDriver';
import { usePermissions } from '../../hooks/usePermissions';
import { resolvePermission } from '../../services/permissions';
import { showErrorToast } from '../../utils/toast';
import { ListRow } from '../ListRow';
import { Pill } from '../Pill';
import { Switch } from '../Switch';
import { RecordingConsentDialog } from './RecordingConsentDialog';

export function RecordingRow({ isEnabled }) {
  const { t } = useTranslation();
  const { microphone } = usePermissions();
  const { mutate: updateDriver, isPending } = useUpdateDriver();
  const [isConsentVisible, setIsConsentVisible] = useState(false);
  const title = t('profile.recording.title');

  function saveSetting(recordingEnabled) {
    updateDriver(
      { recordingEnabled },
      { onError: showErrorToast, onSettled: () => setIsConsentVisible(false) },
    );
  }

  if (microphone !== 'granted') {
    return (
      <ListRow
        icon="mic-off-outline"
        title={title}
        subtitle={t('profile.recording.needsMicrophone')}
        trailing={<Pill tone="neutral" label={t('permissions.states.off')} />}
        onPress={() => resolvePermission('microphone')}
      />
    );
  }
  return (
    <>
      <ListRow
        icon="mic-outline"
        title={title}
        trailing={
          <Switch
            label={title}
            value={isEnabled}
            isDisabled={isPending}
            onValueChange={() => (isEnabled ? saveSetting(false) : setIsConsentVisible(true))}
          />
        }
      />
      <RecordingConsentDialog
        isVisible={isConsentVisible}
        isLoading={isPending}
        onConfirm={() => saveSetting(true)}
        onCancel={() => setIsConsentVisible(false)}
      />
    </>
  );
}
