import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { EmailField } from '../components/auth/EmailField';
import { DiscardChangesGuard } from '../components/DiscardChangesGuard';
import { FormFooter } from '../components/FormFooter';
import { Introduction } from '../components/Introduction';
import { Screen } from '../components/Screen';
import { useFormSubmit } from '../hooks/useFormSubmit';
import { useRequestPasswordReset } from '../hooks/usePasswordReset';

/** The first step of setting a password: requests the emailed code. */
export function PasswordResetScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { mutateAsync: requestCode } = useRequestPasswordReset();
  const form = useForm({ defaultValues: { email: route.params.email } });
  const { isDirty, isSubmitSuccessful } = form.formState;
  const submission = useFormSubmit(form, async (values) => {
    const email = values.email.trim();
    await requestCode({ email });
    navigation.navigate('NewPassword', { email });
  });

  return (
    <Screen
      title={t('auth.reset.title')}
      footer={<FormFooter submission={submission} label={t('auth.reset.sendCode')} />}
    >
      <Introduction
        title={t('auth.reset.requestHeading')}
        message={t('auth.reset.requestMessage')}
      />
      <EmailField control={form.control} enterKeyHint="send" onSubmitEditing={submission.submit} />
      <DiscardChangesGuard hasChanges={isDirty && !isSubmitSuccessful} />
    </Screen>
  );
}
