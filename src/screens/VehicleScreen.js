import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Banner } from '../components/Banner';
import { DriverFormScreen } from '../components/profile/DriverFormScreen';
import { DriverLoader } from '../components/profile/DriverLoader';
import { TextField } from '../components/TextField';

function buildChanges({ vehicle }) {
  return { vehicle: { ...vehicle, seats: Number(vehicle.seats) } };
}

function VehicleForm({ title, driver: { vehicle } }) {
  const { t } = useTranslation();
  const form = useForm({
    defaultValues: { vehicle: { ...vehicle, seats: String(vehicle.seats) } },
  });

  function getFieldProps(name, nextName) {
    return {
      control: form.control,
      name: `vehicle.${name}`,
      label: t(`profile.vehicle.${name}`),
      rules: { required: t(`profile.vehicle.${name}Required`) },
      ...(nextName && {
        enterKeyHint: 'next',
        submitBehavior: 'submit',
        onSubmitEditing: () => form.setFocus(`vehicle.${nextName}`),
      }),
    };
  }

  return (
    <DriverFormScreen title={title} form={form} buildChanges={buildChanges}>
      <TextField {...getFieldProps('make', 'model')} autoCapitalize="words" />
      <TextField {...getFieldProps('model', 'plate')} autoCapitalize="words" />
      <TextField {...getFieldProps('plate', 'seats')} autoCapitalize="characters" />
      <TextField
        {...getFieldProps('seats')}
        hint={t('profile.vehicle.seatsHint')}
        inputMode="numeric"
      />
      <Banner message={t('profile.vehicle.operatorNotice')} />
    </DriverFormScreen>
  );
}

export function VehicleScreen() {
  const { t } = useTranslation();
  return <DriverLoader title={t('profile.vehicle.title')} Form={VehicleForm} />;
}
