import { useTranslation } from 'react-i18next';

import { Pill } from '../Pill';

export function DirectionPill({ direction }) {
  const { t } = useTranslation();
  return (
    <Pill
      icon="airplane"
      label={t(`order.direction.${direction}`)}
      tone={direction === 'to_airport' ? 'info' : 'primary'}
    />
  );
}
