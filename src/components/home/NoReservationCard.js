import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ListGroup } from '../ListGroup';
import { ListRow } from '../ListRow';

export function NoReservationCard() {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  return (
    <ListGroup>
      <ListRow
        icon="calendar-outline"
        title={t('home.noReservation.title')}
        subtitle={t('home.noReservation.message')}
        onPress={() => navigate('Reservations')}
      />
    </ListGroup>
  );
}
