import { useTranslation } from 'react-i18next';

import { SegmentedControl } from '../SegmentedControl';

/** Selects the current period of one of `kinds`. A selection is `{ period, date }`. */
export function PeriodTabs({ kinds, selection, onSelect }) {
  const { t } = useTranslation();
  return (
    <SegmentedControl
      options={kinds.map((kind) => ({ value: kind, label: t(`earnings.periods.${kind}`) }))}
      value={selection.period}
      onChange={(period) => onSelect({ period })}
    />
  );
}
