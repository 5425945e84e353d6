import { useField } from 'react-final-form';
import { getFieldError, validateTags } from '../../utils/validation';
import { TagInput } from './TagInput';

const NO_TAGS = [];

/** A TagInput bound to the form's `name`. `limits` comes from `LIMITS`. */
export function TagField({ name, limits, ...props }) {
  const { input, meta } = useField(name, {
    validate: tags => validateTags(tags ?? NO_TAGS, limits),
  });
  const tags = input.value || NO_TAGS;
  const error =
    tags.length > 0 && meta.error ? meta.error : getFieldError(meta);
  return (
    <TagInput
      value={tags}
      onChange={input.onChange}
      maxItems={limits.maxItems}
      // The server reports an invalid tag under its index.
      error={Array.isArray(error) ? error.find(Boolean) : error}
      {...props}
    />
  );
}
