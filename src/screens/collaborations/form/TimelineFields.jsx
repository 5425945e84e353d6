import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useCurrentMember } from '../../../api/currentMember';
import { Text } from '../../../components/display/Text';
import { DateField } from '../../../components/forms/DateField';
import { SectionHeader } from '../../../components/layout/Headers';
import { appendTags } from '../../../utils/tags';
import { isRoleFull } from '../../applications/seats';
import { CollaborationCard } from '../../discover/CollaborationCard';
import { useEditor } from './EditorContext';
import { MilestoneFields } from './MilestoneFields';
import { useFormValues } from './useFormValues';

function CardPreview({ values }) {
  const { t } = useTranslation('collaborations');
  const owner = useCurrentMember();
  const openRoles = values.roles.filter(role => !isRoleFull(role));
  const collaboration = {
    ...values,
    owner,
    skills: appendTags([], openRoles.flatMap(role => role.skills).join()),
    openSeats: openRoles.reduce(
      (sum, role) => sum + role.seats - role.filled,
      0,
    ),
  };
  return (
    <View className="gap-2">
      <View>
        <SectionHeader title={t('form.preview')} />
        <Text variant="caption" color="muted">
          {t('form.previewHint')}
        </Text>
      </View>
      <CollaborationCard collaboration={collaboration} />
    </View>
  );
}

export function TimelineFields() {
  const { t } = useTranslation('collaborations');
  const values = useFormValues();
  const { isStarted } = useEditor();
  return (
    <>
      <View className="flex-row flex-wrap gap-3">
        <View className="grow basis-40">
          <DateField name="startDate" label={t('form.startDate')} />
        </View>
        <View className="grow basis-40">
          <DateField
            name="targetEndDate"
            label={t('form.targetEndDate')}
            minDate={values.startDate ?? undefined}
          />
        </View>
      </View>
      <MilestoneFields />
      {!isStarted && <CardPreview values={values} />}
    </>
  );
}
