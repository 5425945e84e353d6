import { createForm } from 'final-form';
import { useState } from 'react';
import { Form } from 'react-final-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/controls/Button';
import { FormError } from '../../components/forms/FormError';
import { useConfirmDiscard } from '../../components/forms/LeaveGuard';
import { Sheet } from '../../components/layout/Sheet';
import { withFormErrors } from '../../utils/validation';

function selectChanges(values, initialValues) {
  return Object.fromEntries(
    Object.entries(values).filter(
      ([name, value]) => value !== initialValues[name],
    ),
  );
}

/**
 * A sheet that edits `initialValues` as they were when it opened. `onSave(changes)` receives only
 * the changed fields, so a teammate's concurrent edit of another field is kept.
 */
export function FormSheet({
  initialValues,
  isBusy,
  onSave,
  onClose,
  children,
  ...props
}) {
  const { t } = useTranslation();
  const confirmDiscard = useConfirmDiscard();
  const onSubmit = withFormErrors(saveChanges);
  // The sheet's footer and dismissal need the form, and both are outside the Form's context.
  const [form] = useState(() => createForm({ initialValues, onSubmit }));

  async function saveChanges(values) {
    const { dirty, initialValues: openingValues } = form.getState();
    if (dirty) {
      await onSave(selectChanges(values, openingValues));
    }
    onClose();
  }

  async function closeSheet() {
    if (!form.getState().dirty || (await confirmDiscard())) {
      onClose();
    }
  }

  return (
    <Sheet
      onClose={closeSheet}
      footer={
        <Button
          label={t('actions.save')}
          isBusy={isBusy}
          onPress={form.submit}
        />
      }
      {...props}
    >
      <Form form={form} onSubmit={onSubmit}>
        {() => (
          <>
            <FormError />
            {children}
          </>
        )}
      </Form>
    </Sheet>
  );
}
