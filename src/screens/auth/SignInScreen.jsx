import { useRef } from 'react';
import { Form } from 'react-final-form';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { useSelector } from 'react-redux';
import { useLogIn } from '../../api/auth';
import { Button } from '../../components/controls/Button';
import { Logo } from '../../components/display/Logo';
import { Text } from '../../components/display/Text';
import { Notice } from '../../components/feedback/Notice';
import { FormError } from '../../components/forms/FormError';
import { PasswordField } from '../../components/forms/PasswordField';
import { SubmitButton } from '../../components/forms/SubmitButton';
import { Screen, ScreenBody } from '../../components/layout/Screen';
import { LIMITS } from '../../constants/api';
import { selectSession } from '../../store/session';
import { withFormErrors } from '../../utils/validation';
import { EmailField } from './EmailField';

// In a shorter window, the full introduction pushes "Create an account" off the screen.
const MIN_FULL_INTRODUCTION_HEIGHT = 700;

function Introduction() {
  const { t } = useTranslation('auth');
  const { height } = useWindowDimensions();
  if (height < MIN_FULL_INTRODUCTION_HEIGHT) {
    return (
      <View className="mb-2 flex-row items-center gap-3">
        <Logo size={56} />
        <Text variant="title" className="flex-1">
          {t('signIn.title')}
        </Text>
      </View>
    );
  }
  return (
    <>
      <Logo />
      <Text variant="display" className="mt-3">
        {t('signIn.title')}
      </Text>
      <Text color="muted" className="mb-4">
        {t('signIn.description')}
      </Text>
    </>
  );
}

export function SignInScreen({ navigation }) {
  const { t } = useTranslation('auth');
  const { hasExpired } = useSelector(selectSession);
  const logIn = useLogIn();
  const passwordRef = useRef();

  function openCodeRequest(purpose, email) {
    navigation.navigate('RequestCode', { purpose, email });
  }

  return (
    <Screen>
      <Form onSubmit={withFormErrors(logIn.mutateAsync)}>
        {({ form, values }) => (
          <ScreenBody>
            <View className="grow justify-center gap-3 py-4">
              <Introduction />
              {hasExpired && <Notice message={t('signIn.expired')} />}
              <EmailField nextFieldRef={passwordRef} />
              <PasswordField
                ref={passwordRef}
                name="password"
                label={t('password')}
                limits={LIMITS.LoginRequest.password}
                enterKeyHint="go"
                onSubmitEditing={form.submit}
              />
              <View className="-my-2 -mr-2 items-end">
                <Button
                  variant="link"
                  label={t('signIn.forgotPassword')}
                  onPress={() => openCodeRequest('resetPassword', values.email)}
                />
              </View>
              <FormError />
              <SubmitButton label={t('signIn.submit')} />
              <Button
                variant="secondary"
                label={t('signIn.useCode')}
                onPress={() => openCodeRequest('signIn', values.email)}
              />
              <View className="flex-row flex-wrap items-center justify-center">
                <Text color="muted">{t('signIn.newHere')}</Text>
                <Button
                  variant="link"
                  label={t('signIn.createAccount')}
                  onPress={() => openCodeRequest('signUp', values.email)}
                />
              </View>
            </View>
          </ScreenBody>
        )}
      </Form>
    </Screen>
  );
}
