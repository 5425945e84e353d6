import { useFormState } from 'react-final-form';
import { Notice } from '../feedback/Notice';

/** Shows a submission error that belongs to no single field. */
export function FormError() {
  const { submitError } = useFormState({ subscription: { submitError: true } });
  return submitError ? (
    <Notice tone="error" icon="alert-circle-outline" message={submitError} />
  ) : null;
}
