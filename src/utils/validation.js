import { FORM_ERROR, setIn } from 'final-form';
import { t } from 'i18next';
import { countCharacters } from './text';

/** Returns an error message, or undefined. `limits` comes from `LIMITS`. */
export function validateText(text, { minLength = 0, maxLength = Infinity }) {
  const characterCount = countCharacters(text);
  if (text.includes('\0')) {
    return t('validation.unstorable');
  }
  if (characterCount === 0 && minLength > 0) {
    return t('validation.required');
  }
  if (characterCount < minLength) {
    return t('validation.tooShort', { count: minLength });
  }
  if (characterCount > maxLength) {
    return t('validation.tooLong', { count: maxLength });
  }
  return undefined;
}

export function validateTags(
  tags,
  { minItems = 0, maxItems = Infinity, items = {} },
) {
  if (tags.length < minItems) {
    return t('validation.tooFew', { count: minItems });
  }
  if (tags.length > maxItems) {
    return t('validation.tooMany', { count: maxItems });
  }
  return tags.map(tag => validateText(tag, items)).find(Boolean);
}

/** Converts an ApiError to the value that final-form's `onSubmit` returns on failure. */
function convertToFormErrors(error) {
  if (!error.fields) {
    return { [FORM_ERROR]: error.message };
  }
  return Object.entries(error.fields).reduce(
    (errors, [path, message]) => setIn(errors, path, message),
    {},
  );
}

/** Wraps an async `submit(values)` as an `onSubmit` that shows a rejection in the form. */
export function withFormErrors(submit) {
  return values => submit(values).then(() => undefined, convertToFormErrors);
}

/** Returns the message to show beside a field, from its final-form `meta`. */
export function getFieldError({
  error,
  submitError,
  submitFailed,
  touched,
  dirty,
  dirtySinceLastSubmit,
}) {
  // Leaving an untouched field shows no error, so the layout does not shift under a tap.
  const isValidated = touched && (submitFailed || dirty);
  return (
    (isValidated && error) ||
    (!dirtySinceLastSubmit && submitError) ||
    undefined
  );
}
