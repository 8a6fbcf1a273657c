import { useTranslation } from 'react-i18next';

import { useUpdateDriver } from '../../hooks/useDriver';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import { useScreenExit } from '../../hooks/useScreenExit';
import { showToast } from '../../utils/toast';
import { FormScreen } from '../FormScreen';

/** Saves `form` to the driver, and returns. `buildChanges` converts its values to the request. */
export function DriverFormScreen({ title, form, buildChanges = (values) => values, children }) {
  const { t } = useTranslation();
  const { closeScreen } = useScreenExit();
  const { mutateAsync: updateDriver } = useUpdateDriver();
  const submission = useFormSubmit(form, (values) => updateDriver(buildChanges(values)));

  function handleSaved() {
    showToast(t('profile.saved'));
    closeScreen();
  }

  return (
    <FormScreen
      title={title}
      form={form}
      submission={submission}
      submitLabel={t('common.save')}
      onSaved={handleSaved}
    >
      {children}
    </FormScreen>
  );
}
