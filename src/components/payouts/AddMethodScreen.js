import { useTranslation } from 'react-i18next';

import { useFormSubmit } from '../../hooks/useFormSubmit';
import { useScreenExit } from '../../hooks/useScreenExit';
import { showToast } from '../../utils/toast';
import { FormScreen } from '../FormScreen';
import { TextField } from '../TextField';

/** Adds the `password` field below `children`, submits `form` to `mutation`, and returns. */
export function AddMethodScreen({ kind, form, mutation, children }) {
  const { t } = useTranslation();
  const { closeScreen } = useScreenExit();
  const submission = useFormSubmit(form, async (values) => {
    const { label } = await mutation.mutateAsync(values);
    showToast(t('payouts.methods.added', { label }));
  });

  return (
    <FormScreen
      title={t(`payouts.methods.add.${kind}`)}
      form={form}
      submission={submission}
      submitLabel={t(`payouts.${kind}.submit`)}
      onSaved={closeScreen}
    >
      {children}
      <TextField
        control={form.control}
        name="password"
        label={t('payouts.methods.password')}
        hint={t('payouts.methods.passwordHint')}
        rules={{ required: t('payouts.methods.passwordRequired') }}
        isPassword
        autoComplete="current-password"
        enterKeyHint="done"
        onSubmitEditing={submission.submit}
      />
    </FormScreen>
  );
}
