import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { EmptyState } from '../components/EmptyState';
import { ListGroup } from '../components/ListGroup';
import { QueryView } from '../components/QueryView';
import { ReadinessCheckRow } from '../components/readiness/ReadinessCheckRow';
import { SEVERITY_STYLES } from '../components/readiness/severityStyles';
import { Screen } from '../components/Screen';
import { useDispatchReadiness } from '../hooks/useDispatchReadiness';
import { useDriver } from '../hooks/useDriver';
import { useDriverState } from '../hooks/useDriverState';
import { spacing } from '../styles/tokens';

function getSummaryName(severity, driverState) {
  if (severity !== 'ok') return severity;
  if (driverState?.activeOrder) return 'onTrip';
  return driverState?.online ? 'online' : 'offline';
}

function ReadinessReport({ driver, onGoHome }) {
  const { t } = useTranslation();
  const { severity, checks } = useDispatchReadiness(driver);
  const { data: driverState } = useDriverState();
  const summaryName = getSummaryName(severity, driverState);

  return (
    <>
      <EmptyState
        {...SEVERITY_STYLES[severity]}
        title={t(`readiness.summary.${summaryName}.title`)}
        message={t(`readiness.summary.${summaryName}.message`)}
        actionLabel={t('readiness.goHome')}
        onAction={summaryName === 'offline' ? onGoHome : undefined}
        style={styles.summary}
      />
      <ListGroup label={t('readiness.checksSection')}>
        {checks.map((check) => (
          <ReadinessCheckRow key={check.name} check={check} />
        ))}
      </ListGroup>
    </>
  );
}

export function DispatchReadinessScreen({ navigation }) {
  const { t } = useTranslation();
  const query = useDriver();
  const goHome = () => navigation.popTo('Tabs', { screen: 'Home' });
  return (
    <Screen title={t('readiness.title')} onRefresh={query.refetch}>
      <QueryView query={query}>
        {(driver) => <ReadinessReport driver={driver} onGoHome={goHome} />}
      </QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  summary: { flexGrow: 0, paddingVertical: spacing.sm },
});
