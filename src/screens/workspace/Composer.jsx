import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../components/controls/IconButton';
import { TextInput } from '../../components/controls/TextInput';
import { FieldFrame } from '../../components/forms/FieldFrame';
import { RADII } from '../../constants/tokens';
import { useDraft } from '../../hooks/useDraft';
import { validateText } from '../../utils/validation';

/**
 * An input with a submit button. Its unsent text is stored under `draftName`, and only this
 * component renders while the member types. Other props go to the TextInput.
 */
export function Composer({
  draftName,
  label,
  submitLabel,
  submitIcon,
  limits,
  onSubmit,
  ...props
}) {
  const { draft = '', saveDraft } = useDraft(draftName);
  const text = draft.trim();
  const error = text ? validateText(text, limits) : undefined;
  const isValid = text !== '' && !error;

  function submitText() {
    if (isValid) {
      onSubmit(text);
      saveDraft(undefined);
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
            onChangeText={saveDraft}
            onSubmitEditing={submitText}
            hasError={Boolean(error)}
            style={styles.input}
            {...props}
          />
        </View>
        <IconButton
          icon={submitIcon}
          label={submitLabel}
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
