import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconTile } from '../../../components/display/IconTile';
import { SkillTags } from '../../../components/display/SkillTags';
import { Text } from '../../../components/display/Text';
import { TagField } from '../../../components/forms/TagField';
import { TextField } from '../../../components/forms/TextField';
import { Card } from '../../../components/layout/Card';
import { LIMITS } from '../../../constants/api';
import { joinFacts } from '../../../utils/facts';
import { describeHours } from '../descriptions';
import { EditableRows } from './EditableRows';
import { validateRole } from './formValidation';
import { createRole, isBlankRole } from './formValues';
import { SeatsField } from './SeatsField';

// Without `minLength`, because a blank role is dropped and must not block the step.
const NAME_LIMITS = { maxLength: LIMITS.RoleInput.name.maxLength };

function RoleSummary({ row }) {
  const { t } = useTranslation('collaborations');
  return (
    <View className="gap-2">
      <View>
        <Text variant="bodyStrong">{row.name}</Text>
        <Text variant="caption" color="muted">
          {joinFacts(
            t('seats.total', { count: row.seats }),
            describeHours(Number(row.hoursPerWeek)),
          )}
        </Text>
      </View>
      <SkillTags skills={row.skills} maxCount={6} />
    </View>
  );
}

function RoleEditor({ row, path, removeButton }) {
  const { t } = useTranslation('collaborations');
  return (
    <>
      <TextField
        name={`${path}.name`}
        label={t('form.roles.name')}
        placeholder={t('form.roles.namePlaceholder')}
        limits={NAME_LIMITS}
      />
      <TagField
        name={`${path}.skills`}
        kind="skill"
        label={t('form.roles.skills')}
        limits={LIMITS.RoleInput.skills}
      />
      <View className="flex-row gap-3">
        <View className="flex-1">
          <SeatsField name={`${path}.seats`} filled={row.filled} />
        </View>
        <View className="flex-1">
          <TextField
            name={`${path}.hoursPerWeek`}
            label={t('form.roles.hours')}
            placeholder={t('form.optional')}
            inputMode="numeric"
          />
        </View>
      </View>
      {row.filled > 0 ? (
        <Text variant="caption" color="muted" className="pb-3">
          {t('form.roles.hasMembers', { count: row.filled })}
        </Text>
      ) : (
        removeButton
      )}
    </>
  );
}

function NoRoles() {
  const { t } = useTranslation('collaborations');
  return (
    <Card className="items-center gap-1 py-6">
      <IconTile icon="account-plus" size={48} />
      <Text variant="bodyStrong" className="mt-2 text-center">
        {t('form.roles.emptyTitle')}
      </Text>
      <Text variant="caption" color="muted" className="text-center">
        {t('form.roles.emptyMessage')}
      </Text>
    </Card>
  );
}

export function RoleFields() {
  return (
    <EditableRows
      name="roles"
      createRow={createRole}
      validateRow={validateRole}
      isBlankRow={isBlankRole}
      Summary={RoleSummary}
      Editor={RoleEditor}
      empty={<NoRoles />}
    />
  );
}
