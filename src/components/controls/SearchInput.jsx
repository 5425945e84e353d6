import { useTranslation } from 'react-i18next';
import { IconButton } from './IconButton';
import { TextInput } from './TextInput';

const MAX_QUERY_LENGTH = 100;

export function SearchInput({ placeholder, value, onChangeText }) {
  const { t } = useTranslation();
  return (
    <TextInput
      role="searchbox"
      aria-label={placeholder}
      placeholder={placeholder}
      icon="magnify"
      value={value}
      onChangeText={onChangeText}
      maxLength={MAX_QUERY_LENGTH}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      trailing={
        value !== '' && (
          <IconButton
            icon="close-circle"
            size={20}
            color="muted"
            label={t('actions.clearSearch')}
            onPress={() => onChangeText('')}
          />
        )
      }
    />
  );
}
