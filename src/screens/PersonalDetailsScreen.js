import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ListGroup } from '../components/ListGroup';
import { ListRow } from '../components/ListRow';
import { DriverFormScreen } from '../components/profile/DriverFormScreen';
import { DriverLoader } from '../components/profile/DriverLoader';
import { TextField } from '../components/TextField';

function PersonalDetailsForm({ title, driver }) {
  const { t } = useTranslation();
  const form = useForm({
    defaultValues: { name: driver.name, phone: driver.phone },
  });

  return (
    <DriverFormScreen title={title} form={form}>
      <TextField
        control={form.control}
        name="name"
        label={t('profile.personal.name')}
        rules={{ required: t('profile.personal.nameRequired') }}
        autoCapitalize="words"
        autoComplete="name"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('phone')}
      />
      <TextField
        control={form.control}
        name="phone"
        label={t('profile.personal.phone')}
        hint={t('profile.personal.phoneHint')}
        rules={{ required: t('profile.personal.phoneRequired') }}
        inputMode="tel"
        autoComplete="tel"
      />
      <ListGroup label={t('profile.personal.email')}>
        <ListRow
          icon="mail-outline"
          title={driver.email}
          subtitle={t('profile.personal.emailHint')}
        />
      </ListGroup>
    </DriverFormScreen>
  );
}

export function PersonalDetailsScreen() {
  const { t } = useTranslation();
  return <DriverLoader title={t('profile.personal.title')} Form={PersonalDetailsForm} />;
}
