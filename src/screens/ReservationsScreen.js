import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { OpenReservationList } from '../components/reservations/OpenReservationList';
import { ScheduleList } from '../components/reservations/ScheduleList';
import { Screen } from '../components/Screen';
import { SegmentedControl } from '../components/SegmentedControl';
import { useReservationFilters } from '../hooks/useReservationFilters';
import { useSchedule } from '../hooks/useSchedule';
import { spacing } from '../styles/tokens';
import { joinDetails } from '../utils/orderText';

/** The route's `segment` parameter is `open` (the default) or `schedule`. */
export function ReservationsScreen({ navigation, route }) {
  const { t } = useTranslation();
  const filterState = useReservationFilters();
  const orderCount = useSchedule().orders.length;
  const segment = route.params?.segment ?? 'open';
  const selectSegment = (value) => navigation.setParams({ segment: value });

  return (
    <Screen title={t('reservations.title')} hasBackButton={false} isScrollable={false}>
      <SegmentedControl
        options={[
          { value: 'open', label: t('reservations.open') },
          { value: 'schedule', label: joinDetails([t('reservations.schedule'), orderCount]) },
        ]}
        value={segment}
        onChange={selectSegment}
        style={styles.segments}
      />
      {segment === 'open' ? (
        <OpenReservationList filterState={filterState} />
      ) : (
        <ScheduleList onBrowse={() => selectSegment('open')} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  segments: { marginHorizontal: spacing.gutter, marginTop: spacing.xs, marginBottom: spacing.sm },
});
