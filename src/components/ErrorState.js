import { useTranslation } from 'react-i18next';

import { useAnnouncement } from '../hooks/useAnnouncement';
import { getErrorMessage } from '../utils/errorMessages';
import { EmptyState } from './EmptyState';

const CONNECTION_ERROR_CODES = ['network_error', 'timeout'];

export function ErrorState({ error, onRetry }) {
  const { t } = useTranslation();
  const isOffline = CONNECTION_ERROR_CODES.includes(error.code);
  const message = getErrorMessage(error);
  useAnnouncement(message);
  return (
    <EmptyState
      icon={isOffline ? 'cloud-offline' : 'alert-circle'}
      tone={isOffline ? 'warning' : 'error'}
      title={t(isOffline ? 'common.loadFailed.offlineTitle' : 'common.loadFailed.title')}
      message={message}
      actionLabel={t('common.retry')}
      onAction={onRetry}
    />
  );
}
