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

  // Checks are sorted by severity. The banner states only the first, so that it reads at a glance.
  const [firstCheck] = failedChecks;
  const { name, result, values, severity, fix } = firstCheck;
  const checkCount = failedChecks.filter((check) => check.severity === severity).length;
  const hasSingleFix = checkCount === 1 && fix;
  return (
    <Banner
      tone={SEVERITY_STYLES[severity].tone}
      message={t(`home.warnings.${name}.${result}`, values)}
      actionLabel={
        hasSingleFix
          ? t(`readiness.fixes.${fix}`)
          : t('home.readinessDetails', { count: checkCount })
      }
      onAction={() => (hasSingleFix ? applyFix(firstCheck) : navigate('DispatchReadiness'))}
    />
  );
}
