import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useServerTime } from '../../hooks/useServerTime';
import { useReportNoShow } from '../../hooks/useTrip';
import { getErrorMessage } from '../../utils/errorMessages';
import { formatTime } from '../../utils/formatters';
import { Banner } from '../Banner';
import { Button } from '../Button';
import { ConfirmDialog } from '../ConfirmDialog';
import { Text } from '../Text';

export function NoShowAction({ orderId, availableAt }) {
  const { t } = useTranslation();
  const nowMs = useServerTime();
  const [isConfirming, setIsConfirming] = useState(false);
  const { mutate, reset, isPending, error } = useReportNoShow();

  function closeDialog() {
    setIsConfirming(false);
    reset();
  }

  if (nowMs < Date.parse(availableAt)) {
    return (
      <Text variant="caption" isCentered>
        {t('trip.noShow.availableFrom', { time: formatTime(availableAt) })}
      </Text>
    );
  }
  return (
    <>
      <Button
        variant="secondary"
        size="small"
        icon="person-remove-outline"
        label={t('trip.noShow.action')}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmDialog
        isVisible={isConfirming}
        isDestructive
        isLoading={isPending}
        icon="person-remove"
        title={t('trip.noShow.title')}
        message={t('trip.noShow.message')}
        confirmLabel={t('trip.noShow.confirm')}
        cancelLabel={t('trip.noShow.cancel')}
        onConfirm={() => mutate(orderId)}
        onCancel={closeDialog}
      >
        {error ? <Banner tone="error" message={getErrorMessage(error)} /> : null}
      </ConfirmDialog>
    </>
  );
}
