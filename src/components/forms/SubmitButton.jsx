import { useForm, useFormState } from 'react-final-form';
import { Button } from '../controls/Button';

export function SubmitButton(props) {
  const form = useForm();
  const { submitting } = useFormState({ subscription: { submitting: true } });
  return <Button isBusy={submitting} onPress={form.submit} {...props} />;
}
