import { createForm } from 'final-form';
import { useState } from 'react';
import { Form } from 'react-final-form';
import { useTranslation } from 'react-i18next';
import { withFormErrors } from '../../utils/validation';
import { Button } from '../controls/Button';
import { Sheet } from '../layout/Sheet';
import { FormError } from './FormError';
import { useConfirmDiscard } from './LeaveGuard';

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
 * `renderAction(closeSheet)` adds a control beside the title. Other props go to the Sheet.
 */
export function FormSheet({
  initialValues = {},
  submitLabel,
  isBusy,
  renderAction,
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

  /** Resolves to false when the member chooses to keep editing. */
  async function closeSheet() {
    const mayClose = !form.getState().dirty || (await confirmDiscard());
    if (mayClose) {
      onClose();
    }
    return mayClose;
  }

  return (
    <Sheet
      onClose={closeSheet}
      action={renderAction?.(closeSheet)}
      footer={
        <Button
          label={submitLabel ?? t('actions.save')}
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
