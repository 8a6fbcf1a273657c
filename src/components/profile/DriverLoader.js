import { useDriver } from '../../hooks/useDriver';
import { QueryPlaceholder } from '../QueryView';
import { Screen } from '../Screen';

/** Mounts `Form` once the driver has loaded, because a form reads its default values only once. */
export function DriverLoader({ title, Form }) {
  const query = useDriver();
  if (query.data) return <Form title={title} driver={query.data} />;
  return (
    <Screen title={title}>
      <QueryPlaceholder query={query} />
    </Screen>
  );
}
