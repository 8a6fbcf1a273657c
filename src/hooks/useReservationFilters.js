import { useState } from 'react';

import { listUpcomingDates } from '../utils/calendarDays';
import { useAirports } from './useAirports';
import { useDriver } from './useDriver';
import { useServerTime } from './useServerTime';

const DATE_COUNT = 14;
const CLOCK_INTERVAL_MS = 60_000;

/** The open list's `filters`, and their choices. Days are the chosen airport's, else the driver's. */
export function useReservationFilters() {
  const [date, setDate] = useState(null);
  const [airport, setAirport] = useState(null);
  const airports = useAirports();
  const { data: driver } = useDriver();
  const nowMs = useServerTime(CLOCK_INTERVAL_MS);
  const timeZone = (airports.find(({ code }) => code === airport) ?? driver)?.timeZone;
  const dates = listUpcomingDates(nowMs, timeZone, DATE_COUNT);

  return {
    // A chosen day leaves the choices at midnight, and must then stop filtering.
    filters: { date: dates.includes(date) ? date : null, airport },
    dates,
    airports,
    setDate,
    setAirport,
  };
}
