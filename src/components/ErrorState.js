import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '../utils/errorMessages';
import { EmptyState } from './EmptyState';

const CONNECTION_ERROR_CODES = ['network_error', 'timeout'];

export function ErrorState({ error, onRetry }) {
  const { t } = useTranslation();
  const isOffline = CONNECTION_ERROR_CODES.includes(error.code);
  return (
    <EmptyState
      icon={isOffline ? 'cloud-offline-outline' : 'alert-circle-outline'}
      tone={isOffline ? 'warning' : 'error'}
      title={t(isOffline ? 'common.loadFailed.offlineTitle' : 'common.loadFailed.title')}
      message={getErrorMessage(error)}
      actionLabel={t('common.retry')}
      onAction={onRetry}
    />
  );
}
