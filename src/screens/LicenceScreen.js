import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Banner } from '../components/Banner';
import { Card } from '../components/Card';
import { DriverFormScreen } from '../components/profile/DriverFormScreen';
import { DriverLoader } from '../components/profile/DriverLoader';
import { LicencePill } from '../components/profile/LicencePill';
import { Row } from '../components/Row';
import { Text } from '../components/Text';
import { TextField } from '../components/TextField';
import { DATE_INPUT_FORMAT, formatDateInput, parseDateInput } from '../utils/dateInput';
import { formatDate } from '../utils/formatters';

function buildChanges({ licenceExpiry }) {
  return { licenceExpiry: parseDateInput(licenceExpiry) };
}

function LicenceForm({ title, driver }) {
  const { t } = useTranslation();
  const { licenceExpiry, licenceStatus } = driver;
  const isExpired = licenceStatus === 'expired';
  const form = useForm({
    defaultValues: { licenceExpiry: formatDate(licenceExpiry, DATE_INPUT_FORMAT) },
  });

  return (
    <DriverFormScreen title={title} form={form} buildChanges={buildChanges}>
      <Card accessible variant="highlight">
        <Row isSpread>
          <Text variant="secondary">
            {t(isExpired ? 'profile.licence.expiredOn' : 'profile.licence.validUntil')}
          </Text>
          <LicencePill driver={driver} />
        </Row>
        <Text variant="title">{formatDate(licenceExpiry)}</Text>
      </Card>
      {licenceStatus === 'valid' ? null : (
        <Banner
          tone={isExpired ? 'error' : 'warning'}
          message={t(`profile.licence.warnings.${licenceStatus}`)}
        />
      )}
      <TextField
        control={form.control}
        name="licenceExpiry"
        label={t('profile.licence.expiry')}
        placeholder={DATE_INPUT_FORMAT}
        hint={t('profile.licence.expiryHint')}
        rules={{
          validate: (text) => parseDateInput(text) !== null || t('profile.licence.expiryInvalid'),
        }}
        formatInput={formatDateInput}
        inputMode="numeric"
      />
    </DriverFormScreen>
  );
}

export function LicenceScreen() {
  const { t } = useTranslation();
  return <DriverLoader title={t('profile.licence.title')} Form={LicenceForm} />;
}
