import { useTranslation } from 'react-i18next';
import { TextField } from '../../components/forms/TextField';
import { LIMITS } from '../../constants/api';

/** With `nextFieldRef`, the return key focuses that field and keeps the keyboard open. */
export function EmailField({ nextFieldRef, ...props }) {
  const { t } = useTranslation('auth');
  return (
    <TextField
      name="email"
      label={t('email')}
      placeholder={t('emailPlaceholder')}
      limits={LIMITS.CodeRequest.email}
      icon="email-outline"
      inputMode="email"
      autoComplete="email"
      autoCapitalize="none"
      autoCorrect={false}
      {...(nextFieldRef && {
        enterKeyHint: 'next',
        submitBehavior: 'submit',
        onSubmitEditing: () => nextFieldRef.current.focus(),
      })}
      {...props}
    />
  );
}
