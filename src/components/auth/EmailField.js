import { useTranslation } from 'react-i18next';

import { TextField } from '../TextField';

export function EmailField(textFieldProps) {
  const { t } = useTranslation();
  return (
    <TextField
      name="email"
      label={t('auth.email')}
      placeholder={t('auth.emailPlaceholder')}
      rules={{ required: t('auth.emailRequired') }}
      inputMode="email"
      autoCapitalize="none"
      autoComplete="username"
      {...textFieldProps}
    />
  );
}
