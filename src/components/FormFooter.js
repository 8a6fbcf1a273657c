import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { spacing } from '../styles/tokens';
import { formatCountdown } from '../utils/formatters';
import { Banner } from './Banner';
import { Button } from './Button';

/** A form's main button, under the error of its last attempt. `submission` is `useFormSubmit`'s. */
export function FormFooter({ submission, label, isDisabled }) {
  const { t } = useTranslation();
  const { submit, isSubmitting, errorMessage, retryAfterSeconds } = submission;
  const isRateLimited = retryAfterSeconds > 0;
  const countdown = formatCountdown(retryAfterSeconds);

  return (
    <>
      {errorMessage ? (
        <Banner
          tone={isRateLimited ? 'warning' : 'error'}
          icon={isRateLimited ? 'time-outline' : undefined}
          message={errorMessage}
          style={styles.error}
        />
      ) : null}
      <Button
        label={isRateLimited ? t('common.retryIn', { countdown }) : label}
        isLoading={isSubmitting}
        isDisabled={isDisabled || isRateLimited}
        onPress={submit}
      />
    </>
  );
}

const styles = StyleSheet.create({
  error: { marginBottom: spacing.sm },
});
