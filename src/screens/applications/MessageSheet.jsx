import { createForm } from 'final-form';
import { useState } from 'react';
import { Form } from 'react-final-form';
import { Button } from '../../components/controls/Button';
import { Text } from '../../components/display/Text';
import { ErrorNotice } from '../../components/feedback/Notice';
import { TextField } from '../../components/forms/TextField';
import { Sheet } from '../../components/layout/Sheet';
import { withFormErrors } from '../../utils/validation';

/**
 * A sheet that sends one text field through `mutation`. `field` holds TextField
 * props and `button` holds Button props. `onClose` receives the current text.
 */
export function MessageSheet({
  title,
  subtitle,
  field,
  initialText = '',
  button,
  footnote,
  mutation,
  onChangeText,
  onSent,
  onClose,
  children,
}) {
  const onSubmit = withFormErrors(async values =>
    onSent(await mutation.mutateAsync(values[field.name].trim())),
  );
  // The sheet's footer and dismissal need the form, and both are outside the Form's context.
  const [form] = useState(() =>
    createForm({ onSubmit, initialValues: { [field.name]: initialText } }),
  );
  const { error } = mutation;

  return (
    <Sheet
      title={title}
      subtitle={subtitle}
      onClose={() => onClose(form.getState().values[field.name])}
      footer={
        <>
          {error && !error.fields && <ErrorNotice message={error.message} />}
          <Button
            isBusy={mutation.isPending}
            onPress={form.submit}
            {...button}
          />
          {Boolean(footnote) && (
            <Text variant="caption" color="muted" className="text-center">
              {footnote}
            </Text>
          )}
        </>
      }
    >
      <Form form={form} onSubmit={onSubmit}>
        {() => (
          <TextField
            multiline
            {...field}
            onChangeText={text => {
              form.change(field.name, text);
              onChangeText?.(text);
            }}
          />
        )}
      </Form>
      {children}
    </Sheet>
  );
}
