import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useDispatchReadiness } from '../../hooks/useDispatchReadiness';
import { useDriverState } from '../../hooks/useDriverState';
import { useReadinessFix } from '../../hooks/useReadinessFix';
import { Banner } from '../Banner';
import { SEVERITY_STYLES } from '../readiness/severityStyles';

function shouldShowOnHome({ name, severity, result }, isOnline) {
  // The connection has its own banner, and a missing GPS fix matters only once online.
  if (severity === 'ok' || name === 'connection') return false;
  if (name === 'gps') return result === 'disabled' || (isOnline && result !== 'noPermission');
  return true;
}

/** What stops offers from reaching the driver or, when nothing does, what could delay them. */
export function ReadinessWarnings({ driver }) {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const applyFix = useReadinessFix();
  const isOnline = useDriverState().data?.online;
  const failedChecks = useDispatchReadiness(driver).checks.filter((check) =>
    shouldShowOnHome(check, isOnline),
  );
  if (failedChecks.length === 0) return null;

  // Checks are sorted by severity. One banner holds them all, so that the map stays visible.
  const [firstCheck] = failedChecks;
  const shownChecks = failedChecks.filter(({ severity }) => severity === firstCheck.severity);
  const hasSingleFix = shownChecks.length === 1 && firstCheck.fix;
  return (
    <Banner
      tone={SEVERITY_STYLES[firstCheck.severity].tone}
      message={shownChecks
        .map(({ name, result, values }) => t(`home.warnings.${name}.${result}`, values))
        .join('\n')}
      actionLabel={t(hasSingleFix ? `readiness.fixes.${firstCheck.fix}` : 'home.readinessDetails')}
      onAction={() => (hasSingleFix ? applyFix(firstCheck) : navigate('DispatchReadiness'))}
    />
  );
}
