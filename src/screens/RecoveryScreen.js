import { useTranslation } from 'react-i18next';

import { Button } from '../components/Button';
import { EmptyState } from '../components/EmptyState';
import { Screen } from '../components/Screen';

/** Replaces the navigator. `cause` is `render_failed` or `restore_failed`. */
export function RecoveryScreen({ cause, onRetry }) {
  const { t } = useTranslation();
  return (
    <Screen footer={<Button label={t('app.recovery.retry')} onPress={() => onRetry()} />}>
      <EmptyState
        icon="construct"
        tone="warning"
        title={t(`app.recovery.${cause}.title`)}
        message={t(`app.recovery.${cause}.message`)}
      />
    </Screen>
  );
}
