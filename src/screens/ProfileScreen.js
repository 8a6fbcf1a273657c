import { useTranslation } from 'react-i18next';

import { DocumentsRow } from '../components/documents/DocumentsRow';
import { ListGroup } from '../components/ListGroup';
import { ListRow } from '../components/ListRow';
import { LicencePill } from '../components/profile/LicencePill';
import { LogoutButton } from '../components/profile/LogoutButton';
import { ProfileHeader } from '../components/profile/ProfileHeader';
import { RecordingRow } from '../components/profile/RecordingRow';
import { QueryView } from '../components/QueryView';
import { ReadinessPill } from '../components/readiness/ReadinessPill';
import { Screen } from '../components/Screen';
import { useDocuments } from '../hooks/useDocuments';
import { useDriver } from '../hooks/useDriver';
import { dialNumber } from '../utils/dialer';

export function ProfileScreen({ navigation }) {
  const { t } = useTranslation();
  const driverQuery = useDriver();
  const documentsQuery = useDocuments();

  return (
    <Screen onRefresh={() => Promise.all([driverQuery.refetch(), documentsQuery.refetch()])}>
      <QueryView query={driverQuery}>
        {(driver) => (
          <>
            <ProfileHeader driver={driver} />
            <ListGroup label={t('profile.driverSection')}>
              <ListRow
                icon="person-outline"
                title={t('profile.personal.title')}
                onPress={() => navigation.navigate('PersonalDetails')}
              />
              <ListRow
                icon="car-outline"
                title={`${driver.vehicle.make} ${driver.vehicle.model}`}
                subtitle={t('profile.vehicle.seatCount', { count: driver.vehicle.seats })}
                value={driver.vehicle.plate}
                onPress={() => navigation.navigate('Vehicle')}
              />
              <ListRow
                icon="id-card-outline"
                title={t('profile.licence.title')}
                trailing={<LicencePill driver={driver} />}
                onPress={() => navigation.navigate('Licence')}
              />
              <DocumentsRow
                documents={documentsQuery.data}
                onPress={() => navigation.navigate('Documents')}
              />
            </ListGroup>
            <ListGroup label={t('profile.settingsSection')}>
              <RecordingRow isEnabled={driver.recordingEnabled} />
              <ListRow
                icon="card-outline"
                title={t('profile.payoutMethods')}
                onPress={() => navigation.navigate('PayoutMethods')}
              />
              <ListRow
                icon="pulse-outline"
                title={t('readiness.title')}
                trailing={<ReadinessPill driver={driver} />}
                onPress={() => navigation.navigate('DispatchReadiness')}
              />
              <ListRow
                icon="headset-outline"
                title={t('trip.contactDispatch')}
                onPress={() => dialNumber(driver.dispatchPhone)}
              />
            </ListGroup>
          </>
        )}
      </QueryView>
      <LogoutButton />
    </Screen>
  );
}
