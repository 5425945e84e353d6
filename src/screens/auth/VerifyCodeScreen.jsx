import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useDispatch } from 'react-redux';
import { useRequestCode, useVerifyCode } from '../../api/auth';
import { Button } from '../../components/controls/Button';
import { useToast } from '../../components/feedback/ToastProvider';
import { TextField } from '../../components/forms/TextField';
import { FONTS } from '../../constants/tokens';
import { startSession } from '../../store/session';
import { AuthFormScreen } from './AuthFormScreen';
import { useSignInAttempt } from './SignInAttempt';

export function VerifyCodeScreen({ navigation, route }) {
  const { credentials, challengeId, updateAttempt } = useSignInAttempt();
  const { t } = useTranslation('auth');
  const dispatch = useDispatch();
  const showToast = useToast();
  const requestCode = useRequestCode();
  const verifyCode = useVerifyCode();

  async function submitCode({ code }) {
    const signInResponse = await verifyCode.mutateAsync({ challengeId, code });
    if (route.params.purpose === 'resetPassword') {
      updateAttempt({ signInResponse });
      navigation.replace('NewPassword');
    } else {
      await dispatch(startSession(signInResponse));
    }
  }

  function resendCode(form) {
    requestCode.mutate(credentials, {
      onSuccess: challenge => {
        updateAttempt({ challengeId: challenge.challengeId });
        form.restart();
        showToast(t('verifyCode.resent'));
      },
      onError: error => showToast(error.message),
    });
  }

  return (
    <AuthFormScreen
      title={t('verifyCode.title')}
      description={t('verifyCode.description', {
        email: credentials.email.trim(),
      })}
      submitLabel={t('verifyCode.submit')}
      onSubmit={submitCode}
    >
      {form => (
        <>
          <TextField
            name="code"
            label={t('verifyCode.code')}
            limits={{ minLength: 1 }}
            inputMode="numeric"
            autoComplete="one-time-code"
            autoFocus
            onSubmitEditing={form.submit}
            style={styles.code}
          />
          <Button
            variant="link"
            label={t('verifyCode.resend')}
            isBusy={requestCode.isPending}
            onPress={() => resendCode(form)}
          />
        </>
      )}
    </AuthFormScreen>
  );
}

const styles = StyleSheet.create({
  code: {
    fontFamily: FONTS.semibold,
    fontSize: 26,
    letterSpacing: 8,
    textAlign: 'center',
  },
});
