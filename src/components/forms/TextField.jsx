import { useField } from 'react-final-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { countCharacters } from '../../utils/text';
import { getFieldError, validateText } from '../../utils/validation';
import { TextInput } from '../controls/TextInput';
import { FieldFrame } from './FieldFrame';

const WRAPPING_PROPS = {
  multiline: true,
  submitBehavior: 'blurAndSubmit',
  enterKeyHint: 'done',
};

/**
 * A text input bound to the form's `name`. `limits` comes from `LIMITS`, and a
 * `multiline` field shows a counter. `isWrapping` is for a title: it wraps, but
 * takes no line break. Other props go to the TextInput.
 */
export function TextField({
  name,
  label,
  hint,
  limits = {},
  isVerbatim,
  isWrapping,
  ...props
}) {
  const { t } = useTranslation();
  const cleanText = text => (isVerbatim ? text : text.trim());
  const { input, meta } = useField(name, {
    // By default final-form drops an empty string, and a PATCH would then keep the old value.
    parse: text => text,
    validate: text => validateText(cleanText(text ?? ''), limits),
  });
  const characterCount = countCharacters(cleanText(input.value));
  const error =
    characterCount > limits.maxLength ? meta.error : getFieldError(meta);
  const hasCounter = (props.multiline || isWrapping) && limits.maxLength;

  return (
    <FieldFrame
      label={label}
      hint={hint}
      error={error}
      counter={
        hasCounter &&
        t('characterCounter', { used: characterCount, max: limits.maxLength })
      }
    >
      <TextInput
        aria-label={label}
        value={input.value}
        onChangeText={input.onChange}
        onFocus={input.onFocus}
        onBlur={input.onBlur}
        hasError={Boolean(error)}
        style={props.multiline && styles.multiline}
        {...(isWrapping && WRAPPING_PROPS)}
        {...props}
      />
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  multiline: { minHeight: 120, maxHeight: 240, lineHeight: 21 },
});
