import { useTranslation } from 'react-i18next';
import { useResetPassword } from '../../api/auth';
import { PasswordField } from '../../components/forms/PasswordField';
import { LIMITS } from '../../constants/api';
import { AuthFormScreen } from './AuthFormScreen';
import { useSignInAttempt } from './SignInAttempt';

export function NewPasswordScreen() {
  const { t } = useTranslation('auth');
  const { signInResponse } = useSignInAttempt();
  const resetPassword = useResetPassword(signInResponse);
  return (
    <AuthFormScreen
      title={t('newPassword.title')}
      description={t('newPassword.description')}
      submitLabel={t('newPassword.submit')}
      onSubmit={resetPassword.mutateAsync}
    >
      {form => (
        <PasswordField
          isNew
          name="password"
          label={t('newPassword.password')}
          limits={LIMITS.PasswordChange.password}
          autoFocus
          onSubmitEditing={form.submit}
        />
      )}
    </AuthFormScreen>
  );
}
