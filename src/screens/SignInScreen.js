import { useEffect } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { BrandHeader } from '../components/auth/BrandHeader';
import { EmailField } from '../components/auth/EmailField';
import { GlowBackground } from '../components/auth/GlowBackground';
import { Banner } from '../components/Banner';
import { Button } from '../components/Button';
import { FormFooter } from '../components/FormFooter';
import { Screen } from '../components/Screen';
import { TextField } from '../components/TextField';
import { useFormSubmit } from '../hooks/useFormSubmit';
import { useSession, useSignIn } from '../hooks/useSession';
import { spacing } from '../styles/tokens';
import { getErrorMessage } from '../utils/errorMessages';

/** After a password reset, `route.params.email` is the account to sign in to. */
export function SignInScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { endReason } = useSession();
  const { mutateAsync: signIn, isIdle } = useSignIn();
  const form = useForm({ defaultValues: { email: '', password: '' } });
  const { control, getValues, reset, setFocus } = form;
  const submission = useFormSubmit(form, signIn);

  useEffect(() => {
    if (route.params) reset({ email: route.params.email, password: '' });
  }, [route.params, reset]);

  return (
    <Screen
      background={<GlowBackground />}
      footer={<FormFooter submission={submission} label={t('auth.signIn')} />}
    >
      <BrandHeader />
      {endReason && isIdle ? (
        <Banner tone="warning" message={getErrorMessage({ code: endReason })} />
      ) : null}
      <EmailField
        control={control}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('password')}
      />
      <TextField
        control={control}
        name="password"
        label={t('auth.password')}
        rules={{ required: t('auth.passwordRequired') }}
        isPassword
        autoComplete="current-password"
        enterKeyHint="go"
        onSubmitEditing={submission.submit}
      />
      <Button
        variant="text"
        label={t('auth.resetLink')}
        onPress={() => navigation.navigate('PasswordReset', { email: getValues('email') })}
        style={styles.resetLink}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  resetLink: { marginTop: -spacing.xs, marginBottom: -spacing.xl },
});
