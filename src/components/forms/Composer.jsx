import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADII } from '../../constants/tokens';
import { useDraft } from '../../hooks/useDraft';
import { validateText } from '../../utils/validation';
import { IconButton } from '../controls/IconButton';
import { TextInput } from '../controls/TextInput';
import { FieldFrame } from './FieldFrame';

/**
 * An input with a submit button. Its unsent text is stored under `draftName`, and only this
 * component renders while the member types. If `onSubmit(text)` rejects, the text stays and the
 * error is shown. Other props go to the TextInput.
 */
export function Composer({
  draftName,
  label,
  submitLabel,
  submitIcon,
  limits,
  isBusy,
  onSubmit,
  ...props
}) {
  const { draft = '', saveDraft } = useDraft(draftName);
  const [submitError, setSubmitError] = useState();
  const text = draft.trim();
  const validationError = text ? validateText(text, limits) : undefined;
  const isValid = text !== '' && !validationError;
  const error = validationError ?? submitError;

  function changeText(nextText) {
    setSubmitError(undefined);
    saveDraft(nextText);
  }

  async function submitText() {
    if (!isValid || isBusy) {
      return;
    }
    try {
      await onSubmit(text);
      changeText(undefined);
    } catch ({ message }) {
      setSubmitError(message);
    }
  }

  return (
    <FieldFrame error={error}>
      <View className="flex-row items-end gap-2.5">
        <View className="flex-1">
          <TextInput
            aria-label={label}
            placeholder={label}
            value={draft}
            readOnly={isBusy}
            onChangeText={changeText}
            onSubmitEditing={submitText}
            hasError={Boolean(error)}
            style={styles.input}
            {...props}
          />
        </View>
        <IconButton
          icon={submitIcon}
          label={submitLabel}
          loading={isBusy}
          color={isValid ? 'onPrimary' : 'primary'}
          background={isValid ? 'primary' : 'primaryTint'}
          onPress={submitText}
          style={styles.button}
        />
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  input: { maxHeight: 132 },
  button: { width: 48, height: 48, borderRadius: RADII.control },
});
