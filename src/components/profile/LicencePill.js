import { useTranslation } from 'react-i18next';

import { Pill } from '../Pill';

export function LicencePill({ driver: { licenceStatus, licenceDaysLeft } }) {
  const { t } = useTranslation();
  if (licenceStatus === 'valid') return <Pill tone="success" label={t('profile.licence.valid')} />;
  if (licenceStatus === 'expired')
    return <Pill tone="error" label={t('profile.licence.expired')} />;
  return <Pill tone="warning" label={t('profile.licence.expiresIn', { count: licenceDaysLeft })} />;
}
