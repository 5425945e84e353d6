import { useRef } from 'react';
import { Trans, useTranslation } from 'react-i18next';
import { useRequestCode } from '../../api/auth';
import { Text } from '../../components/display/Text';
import { PasswordField } from '../../components/forms/PasswordField';
import { LIMITS } from '../../constants/api';
import { AuthFormScreen } from './AuthFormScreen';
import { EmailField } from './EmailField';
import { useSignInAttempt } from './SignInAttempt';

function ConsentNote({ onOpenPage }) {
  const { t } = useTranslation('auth');
  const renderLink = page => (
    <Text
      role="link"
      variant="label"
      color="primary"
      className="underline"
      onPress={() => onOpenPage(page)}
    />
  );
  return (
    <Text variant="caption" color="muted">
      <Trans
        t={t}
        i18nKey="consent"
        components={{
          terms: renderLink('terms'),
          privacy: renderLink('privacy'),
        }}
      />
    </Text>
  );
}

/** `route.params.purpose` is 'signUp', 'signIn' or 'resetPassword'. */
export function RequestCodeScreen({ navigation, route }) {
  const { purpose, email } = route.params;
  const { t } = useTranslation('auth');
  const requestCode = useRequestCode();
  const { updateAttempt } = useSignInAttempt();
  const passwordRef = useRef();

  async function sendCode(credentials) {
    const { challengeId } = await requestCode.mutateAsync(credentials);
    updateAttempt({ credentials, challengeId });
    navigation.navigate('VerifyCode', { purpose });
  }

  return (
    <AuthFormScreen
      title={t(`requestCode.${purpose}.title`)}
      description={t(`requestCode.${purpose}.description`)}
      submitLabel={t(`requestCode.${purpose}.submit`)}
      initialValues={{ email }}
      onSubmit={sendCode}
    >
      {form => (
        <>
          {purpose === 'signUp' ? (
            <>
              <EmailField nextFieldRef={passwordRef} />
              <PasswordField
                ref={passwordRef}
                enterKeyHint="go"
                isNew
                name="password"
                label={t('password')}
                limits={LIMITS.SignUpRequest.password}
                onSubmitEditing={form.submit}
              />
            </>
          ) : (
            <EmailField enterKeyHint="send" onSubmitEditing={form.submit} />
          )}
          <ConsentNote
            onOpenPage={page => navigation.navigate('Legal', { page })}
          />
        </>
      )}
    </AuthFormScreen>
  );
}
