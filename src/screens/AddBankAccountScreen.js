import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { AddMethodScreen } from '../components/payouts/AddMethodScreen';
import { TextField } from '../components/TextField';
import { useAddBankAccount } from '../hooks/usePayoutMethods';

export function AddBankAccountScreen() {
  const { t } = useTranslation();
  const mutation = useAddBankAccount();
  const form = useForm({
    defaultValues: { accountName: '', bsb: '', accountNumber: '', password: '' },
  });

  const getFieldProps = (name, nextName) => ({
    control: form.control,
    name,
    label: t(`payouts.bank.${name}`),
    rules: { required: t(`payouts.bank.${name}Required`) },
    autoComplete: 'off',
    enterKeyHint: 'next',
    submitBehavior: 'submit',
    onSubmitEditing: () => form.setFocus(nextName),
  });

  return (
    <AddMethodScreen kind="bank" form={form} mutation={mutation}>
      <TextField {...getFieldProps('accountName', 'bsb')} autoCapitalize="words" />
      <TextField
        {...getFieldProps('bsb', 'accountNumber')}
        inputMode="numeric"
        placeholder="000-000"
      />
      <TextField
        {...getFieldProps('accountNumber', 'password')}
        hint={t('payouts.bank.accountNumberHint')}
        inputMode="numeric"
      />
    </AddMethodScreen>
  );
}
