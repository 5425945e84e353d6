import { useState } from 'react';
import { Form } from 'react-final-form';
import { useTranslation } from 'react-i18next';
import {
  useCurrentMember,
  useUpdateCurrentMember,
} from '../../api/currentMember';
import { useToast } from '../../components/feedback/ToastProvider';
import { CityField } from '../../components/forms/CityField';
import { FieldError } from '../../components/forms/FieldFrame';
import { FormError } from '../../components/forms/FormError';
import { GoalsField } from '../../components/forms/GoalsField';
import { LeaveGuard } from '../../components/forms/LeaveGuard';
import { LocateButton } from '../../components/forms/LocateButton';
import { SubmitButton } from '../../components/forms/SubmitButton';
import { TagField } from '../../components/forms/TagField';
import { TextField } from '../../components/forms/TextField';
import { ScreenHeader } from '../../components/layout/Headers';
import {
  Screen,
  ScreenBody,
  ScreenFooter,
} from '../../components/layout/Screen';
import { LIMITS } from '../../constants/api';
import { useCloseScreen } from '../../hooks/useCloseScreen';
import { withFormErrors } from '../../utils/validation';
import { AvatarEditor } from './AvatarEditor';

const limits = LIMITS.MemberUpdate;

function getInitialValues(member) {
  const { displayName, headline, bio, skills, interests, goals, city } = member;
  return {
    displayName,
    headline,
    bio,
    skills,
    interests,
    goals,
    city: city ?? '',
  };
}

function ProfileFields() {
  const { t } = useTranslation('profile');
  return (
    <>
      <TextField
        name="displayName"
        label={t('fields.displayName')}
        limits={limits.displayName}
        autoComplete="name"
        autoCapitalize="words"
      />
      <TextField
        name="headline"
        label={t('fields.headline')}
        placeholder={t('onboarding:headlinePlaceholder')}
        limits={limits.headline}
        isWrapping
      />
      <TextField
        name="bio"
        label={t('fields.bio')}
        placeholder={t('edit.bioPlaceholder')}
        limits={limits.bio}
        multiline
      />
      <TagField
        name="skills"
        kind="skill"
        label={t('fields.skills')}
        limits={limits.skills}
      />
      <TagField
        name="interests"
        kind="interest"
        label={t('fields.interests')}
        limits={limits.interests}
      />
      <GoalsField label={t('fields.goals')} />
      <CityField label={t('fields.city')} />
      <LocateButton />
    </>
  );
}

export function EditProfileScreen() {
  const { t } = useTranslation('profile');
  const member = useCurrentMember();
  // A refetch of the member must not reset what is being typed.
  const [initialValues] = useState(() => getInitialValues(member));
  const updateMember = useUpdateCurrentMember();
  const showToast = useToast();
  const closeScreen = useCloseScreen();

  async function saveProfile(values) {
    await updateMember.mutateAsync(values);
    showToast(t('edit.saved'));
    closeScreen();
  }

  return (
    <Form initialValues={initialValues} onSubmit={withFormErrors(saveProfile)}>
      {({ submitFailed, hasValidationErrors }) => (
        <Screen>
          <LeaveGuard />
          <ScreenHeader title={t('routes.EditProfile')} />
          <ScreenBody gap={16}>
            <AvatarEditor />
            <ProfileFields />
          </ScreenBody>
          <ScreenFooter>
            {submitFailed && hasValidationErrors && (
              <FieldError message={t('edit.invalid')} />
            )}
            <FormError />
            <SubmitButton label={t('actions.save')} />
          </ScreenFooter>
        </Screen>
      )}
    </Form>
  );
}
