import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { formatDate } from '../../utils/formatters';
import { ChipGroup } from '../ChipGroup';

const NAMED_DAY_KEYS = ['common.today', 'common.tomorrow'];

/** Takes the result of `useReservationFilters`. */
export function ReservationFilters({ filters, dates, airports, setDate, setAirport }) {
  const { t } = useTranslation();
  const dateOptions = dates.map((date, index) => ({
    value: date,
    label: NAMED_DAY_KEYS[index] ? t(NAMED_DAY_KEYS[index]) : formatDate(date, 'ddd D'),
  }));
  const airportOptions = airports.map(({ code }) => ({ value: code, label: code }));

  return (
    <View>
      <ChipGroup
        label={t('reservations.filters.date')}
        options={[{ value: null, label: t('reservations.filters.anyDate') }, ...dateOptions]}
        value={filters.date}
        onChange={setDate}
      />
      {airports.length > 1 ? (
        <ChipGroup
          label={t('reservations.filters.airport')}
          options={[
            { value: null, label: t('reservations.filters.anyAirport') },
            ...airportOptions,
          ]}
          value={filters.airport}
          onChange={setAirport}
        />
      ) : null}
    </View>
  );
}
