import { getErrorMessage, getFieldErrorMessage } from '../utils/errorMessages';
import { useRateLimitCountdown } from './useRateLimitCountdown';

/**
 * Submits a react-hook-form `form` with `onSubmit`, and keeps its values when that rejects. The
 * error's `fields` go to the inputs of the same name; any other error becomes `errorMessage`.
 * After a `rate_limited` error, `retryAfterSeconds` counts down to 0 and `submit` waits for it.
 */
export function useFormSubmit(form, onSubmit) {
  const { errors, isSubmitting } = form.formState;
  const { remainingSeconds, startCountdown } = useRateLimitCountdown();
  const serverError = errors.root?.server;
  const isErrorCurrent = serverError?.type !== 'rate_limited' || remainingSeconds > 0;

  function showError(error) {
    if (error.code === 'rate_limited') startCountdown(error.retryAfterSec);
    const fieldErrors = (error.fields ?? []).filter(
      ({ field }) => form.getValues(field) !== undefined,
    );
    fieldErrors.forEach((fieldError, index) => {
      const message = getFieldErrorMessage(fieldError);
      form.setError(fieldError.field, { message }, { shouldFocus: index === 0 });
    });
    if (fieldErrors.length === 0) {
      form.setError('root.server', { type: error.code, message: getErrorMessage(error) });
    }
  }

  async function submit() {
    if (isSubmitting || remainingSeconds > 0) return;
    await form.handleSubmit(async (values) => {
      try {
        await onSubmit(values);
      } catch (error) {
        showError(error);
      }
    })();
  }

  return {
    submit,
    isSubmitting,
    errorMessage: isErrorCurrent ? serverError?.message : undefined,
    retryAfterSeconds: remainingSeconds,
  };
}
