import { getErrorMessage, getFieldErrorMessage } from '../utils/errorMessages';

/**
 * Submits a react-hook-form `form` with `onSubmit`. The `fields` of a rejected request's error go
 * to the inputs of the same name; any other error becomes `errorMessage`. The values are kept.
 */
export function useFormSubmit(form, onSubmit) {
  const { errors, isSubmitting } = form.formState;

  function showError(error) {
    const fieldErrors = (error.fields ?? []).filter(
      ({ field }) => form.getValues(field) !== undefined,
    );
    fieldErrors.forEach((fieldError, index) => {
      const message = getFieldErrorMessage(fieldError);
      form.setError(fieldError.field, { message }, { shouldFocus: index === 0 });
    });
    if (fieldErrors.length === 0) form.setError('root.server', { message: getErrorMessage(error) });
  }

  async function submit() {
    if (isSubmitting) return;
    await form.handleSubmit(async (values) => {
      try {
        await onSubmit(values);
      } catch (error) {
        showError(error);
      }
    })();
  }

  return { submit, isSubmitting, errorMessage: errors.root?.server?.message };
}
