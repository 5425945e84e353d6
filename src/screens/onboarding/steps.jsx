import { useTranslation } from 'react-i18next';
import { Text } from '../../components/display/Text';
import { CityField } from '../../components/forms/CityField';
import { GoalsField } from '../../components/forms/GoalsField';
import { LocateButton } from '../../components/forms/LocateButton';
import { TagField } from '../../components/forms/TagField';
import { TextField } from '../../components/forms/TextField';
import { LIMITS } from '../../constants/api';

const limits = LIMITS.MemberUpdate;

function AboutFields() {
  const { t } = useTranslation('onboarding');
  return (
    <>
      <TextField
        name="displayName"
        label={t('displayName')}
        placeholder={t('displayNamePlaceholder')}
        limits={limits.displayName}
        autoComplete="name"
        autoCapitalize="words"
      />
      <TextField
        name="headline"
        label={t('headline')}
        placeholder={t('headlinePlaceholder')}
        limits={limits.headline}
        isWrapping
      />
    </>
  );
}

function SkillsFields() {
  const { t } = useTranslation('onboarding');
  return (
    <TagField
      name="skills"
      kind="skill"
      label={t('skills')}
      limits={limits.skills}
      suggestionCount={12}
    />
  );
}

function InterestsFields() {
  const { t } = useTranslation('onboarding');
  return (
    <>
      <GoalsField label={t('goals')} />
      <TagField
        name="interests"
        kind="interest"
        label={t('interests')}
        limits={limits.interests}
        suggestionCount={10}
      />
    </>
  );
}

function CityFields() {
  const { t } = useTranslation('onboarding');
  return (
    <>
      <CityField label={t('city')} />
      <LocateButton />
      <Text variant="caption" color="muted">
        {t('locationNote')}
      </Text>
    </>
  );
}

export const STEPS = [
  {
    name: 'About',
    Fields: AboutFields,
    fieldNames: ['displayName', 'headline'],
  },
  { name: 'Skills', Fields: SkillsFields, fieldNames: ['skills'] },
  {
    name: 'Interests',
    Fields: InterestsFields,
    fieldNames: ['goals', 'interests'],
  },
  { name: 'City', Fields: CityFields, fieldNames: ['city'] },
];
