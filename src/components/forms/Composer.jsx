import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { RADII } from '../../constants/tokens';
import { useDraft } from '../../hooks/useDraft';
import { countCharacters } from '../../utils/text';
import { validateText } from '../../utils/validation';
import { IconButton } from '../controls/IconButton';
import { TextInput } from '../controls/TextInput';
import { FieldFrame } from './FieldFrame';

// The counter appears at this fraction of the maximum length.
const COUNTER_THRESHOLD = 0.9;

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
  const { t } = useTranslation();
  const { draft = '', saveDraft } = useDraft(draftName);
  const [submitError, setSubmitError] = useState();
  const text = draft.trim();
  const validationError = text ? validateText(text, limits) : undefined;
  const isValid = text !== '' && !validationError;
  const error = validationError ?? submitError;
  const characterCount = countCharacters(text);
  const counter =
    characterCount >= COUNTER_THRESHOLD * limits.maxLength &&
    t('characterCounter', { used: characterCount, max: limits.maxLength });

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
    <FieldFrame error={error} counter={counter}>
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
