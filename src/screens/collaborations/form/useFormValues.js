import { useFormState } from 'react-final-form';

export function useFormValues() {
  return useFormState({ subscription: { values: true } }).values;
}
