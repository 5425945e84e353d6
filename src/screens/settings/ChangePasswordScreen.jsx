import { useState } from 'react';
import { Form } from 'react-final-form';
import { useTranslation } from 'react-i18next';
import { useChangePassword } from '../../api/auth';
import { useCurrentMember } from '../../api/currentMember';
import { Text } from '../../components/display/Text';
import { useToast } from '../../components/feedback/ToastProvider';
import { FormError } from '../../components/forms/FormError';
import { LeaveGuard } from '../../components/forms/LeaveGuard';
import { PasswordField } from '../../components/forms/PasswordField';
import { SubmitButton } from '../../components/forms/SubmitButton';
import { ScreenHeader } from '../../components/layout/Headers';
import {
  Screen,
  ScreenBody,
  ScreenFooter,
} from '../../components/layout/Screen';
import { LIMITS } from '../../constants/api';
import { useCloseScreen } from '../../hooks/useCloseScreen';
import { withFormErrors } from '../../utils/validation';

const limits = LIMITS.PasswordChange;

export function ChangePasswordScreen() {
  const { t } = useTranslation('settings');
  // The form keeps its fields when saving sets `hasPassword`.
  const [hasPassword] = useState(useCurrentMember().hasPassword);
  const changePassword = useChangePassword();
  const showToast = useToast();
  const closeScreen = useCloseScreen();
  const mode = hasPassword ? 'change' : 'set';

  async function savePassword(values) {
    await changePassword.mutateAsync(values);
    showToast(t('password.saved'));
    closeScreen();
  }

  return (
    <Form onSubmit={withFormErrors(savePassword)}>
      {({ form }) => (
        <Screen>
          <LeaveGuard />
          <ScreenHeader title={t(`password.${mode}`)} />
          <ScreenBody gap={16}>
            <Text color="muted">{t(`password.${mode}Description`)}</Text>
            {hasPassword && (
              <PasswordField
                name="currentPassword"
                label={t('password.current')}
                hint={t('password.forgotten')}
                limits={{ ...limits.currentPassword, minLength: 1 }}
              />
            )}
            <PasswordField
              isNew
              name="password"
              label={t('password.new')}
              limits={limits.password}
              onSubmitEditing={form.submit}
            />
          </ScreenBody>
          <ScreenFooter>
            <FormError />
            <SubmitButton label={t('password.save')} />
          </ScreenFooter>
        </Screen>
      )}
    </Form>
  );
}
