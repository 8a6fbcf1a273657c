import { useTranslation } from 'react-i18next';

import { useDispatchReadiness } from '../../hooks/useDispatchReadiness';
import { Pill } from '../Pill';
import { SEVERITY_STYLES } from './severityStyles';

export function ReadinessPill({ driver }) {
  const { t } = useTranslation();
  const { severity } = useDispatchReadiness(driver);
  return (
    <Pill tone={SEVERITY_STYLES[severity].tone} label={t(`readiness.severities.${severity}`)} />
  );
}
