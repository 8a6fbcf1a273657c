import { useTranslation } from 'react-i18next';

import { ListRow } from '../ListRow';
import { Pill } from '../Pill';

/** Profile's row. `documents` is undefined until it has loaded. */
export function DocumentsRow({ documents, onPress }) {
  const { t } = useTranslation();
  const hasRejection = documents?.some(({ status }) => status === 'rejected');
  const count = documents?.filter(({ status }) => status !== 'missing').length;

  return (
    <ListRow
      icon="camera-outline"
      title={t('documents.title')}
      value={documents && !hasRejection && t('documents.count', { count, total: documents.length })}
      trailing={hasRejection && <Pill tone="error" label={t('documents.needsAttention')} />}
      onPress={onPress}
    />
  );
}
