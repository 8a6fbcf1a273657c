import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '../components/Button';
import { FormScreen } from '../components/FormScreen';
import { Introduction } from '../components/Introduction';
import { TextField } from '../components/TextField';
import { useFormSubmit } from '../hooks/useFormSubmit';
import { useConfirmPasswordReset, useRequestPasswordReset } from '../hooks/usePasswordReset';
import { showErrorToast, showToast } from '../utils/toast';

/** The second step of setting a password: takes the code sent to `route.params.email`. */
export function NewPasswordScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { email } = route.params;
  const codeRequest = useRequestPasswordReset();
  const { mutateAsync: confirmReset } = useConfirmPasswordReset();
  const form = useForm({ defaultValues: { code: '', password: '' } });
  const submission = useFormSubmit(form, (values) => confirmReset({ email, ...values }));

  function resendCode() {
    codeRequest.mutate(
      { email },
      { onSuccess: () => showToast(t('auth.reset.codeResent')), onError: showErrorToast },
    );
  }

  function returnToSignIn() {
    showToast(t('auth.reset.saved'));
    navigation.popTo('SignIn', { email });
  }

  return (
    <FormScreen
      title={t('auth.reset.title')}
      form={form}
      submission={submission}
      submitLabel={t('auth.reset.save')}
      onSaved={returnToSignIn}
    >
      <Introduction
        title={t('auth.reset.confirmHeading')}
        message={t('auth.reset.confirmMessage', { email })}
      />
      <TextField
        control={form.control}
        name="code"
        label={t('auth.reset.code')}
        rules={{ required: t('auth.reset.codeRequired') }}
        inputMode="numeric"
        autoComplete="one-time-code"
      />
      <TextField
        control={form.control}
        name="password"
        label={t('auth.reset.newPassword')}
        hint={t('auth.reset.newPasswordHint')}
        rules={{ required: t('auth.reset.newPasswordRequired') }}
        isPassword
        autoComplete="new-password"
        enterKeyHint="done"
        onSubmitEditing={submission.submit}
      />
      <Button
        variant="text"
        label={t('auth.reset.resendCode')}
        isLoading={codeRequest.isPending}
        onPress={resendCode}
      />
    </FormScreen>
  );
}
