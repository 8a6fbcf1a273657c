import { useEffect, useEffectEvent } from 'react';
import { useFormState } from 'react-hook-form';

import { DiscardChangesGuard } from './DiscardChangesGuard';
import { FormFooter } from './FormFooter';
import { Screen } from './Screen';

/**
 * A screen that saves one `form`, asks before it drops changes, and calls `onSaved` to leave.
 * `submission` is from `useFormSubmit`.
 */
export function FormScreen({ title, form, submission, submitLabel, onSaved, children }) {
  const { isDirty, isSubmitSuccessful } = useFormState({ control: form.control });
  const handleSaved = useEffectEvent(onSaved);

  // The guard blocks navigation until it has rendered without changes, so this needs an effect.
  useEffect(() => {
    if (isSubmitSuccessful) handleSaved();
  }, [isSubmitSuccessful]);

  return (
    <Screen title={title} footer={<FormFooter submission={submission} label={submitLabel} />}>
      {children}
      <DiscardChangesGuard hasChanges={isDirty && !isSubmitSuccessful} />
    </Screen>
  );
}
