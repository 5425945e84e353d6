import { useFormState } from 'react-final-form';
import { ErrorNotice } from '../feedback/Notice';

/** Shows a submission error that belongs to no single field. */
export function FormError() {
  const { submitError } = useFormState({ subscription: { submitError: true } });
  return submitError ? <ErrorNotice message={submitError} /> : null;
}
