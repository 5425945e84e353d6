import { useField, useForm } from 'react-final-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '../../../components/display/Text';
import { Banner } from '../../../components/feedback/Notice';
import { DateField } from '../../../components/forms/DateField';
import { TextField } from '../../../components/forms/TextField';
import { SectionHeader } from '../../../components/layout/Headers';
import { LIMITS } from '../../../constants/api';
import { MilestoneLine } from '../MilestoneLine';
import { EditableRows } from './EditableRows';
import { validateMilestone } from './formValidation';
import { createMilestone, isBlankMilestone } from './formValues';
import { spreadMilestones } from './templates';
import { useFormValues } from './useFormValues';

// Without `minLength`, because a blank milestone is dropped and must not block the step.
const TITLE_LIMITS = { maxLength: LIMITS.PlannedMilestone.title.maxLength };

function MilestoneSummary({ row }) {
  return <MilestoneLine milestone={row} />;
}

function MilestoneEditor({ path, removeButton }) {
  const { t } = useTranslation('collaborations');
  const startDate = useField('startDate').input.value;
  return (
    <>
      <TextField
        name={`${path}.title`}
        label={t('form.milestones.name')}
        placeholder={t('form.milestones.namePlaceholder')}
        limits={TITLE_LIMITS}
        isWrapping
      />
      <DateField
        name={`${path}.dueDate`}
        label={t('form.milestones.dueDate')}
        minDate={startDate || undefined}
      />
      {removeButton}
    </>
  );
}

/** Offers to reschedule the milestones when the timeline has moved away from them. */
function RescheduleOffer() {
  const { t } = useTranslation('collaborations');
  const form = useForm();
  const values = useFormValues();
  const { startDate, targetEndDate, milestones } = values;
  const hasTimeline = startDate && targetEndDate && startDate <= targetEndDate;
  const outsideCount = milestones.filter(
    ({ dueDate, done }) =>
      dueDate && !done && (dueDate < startDate || dueDate > targetEndDate),
  ).length;
  if (!hasTimeline || outsideCount === 0) {
    return null;
  }
  return (
    <View className="overflow-hidden rounded-control">
      <Banner
        icon="calendar-alert"
        message={t('form.milestones.outside', { count: outsideCount })}
        action={{
          label: t('form.milestones.reschedule'),
          onPress: () => form.change('milestones', spreadMilestones(values)),
        }}
      />
    </View>
  );
}

export function MilestoneFields() {
  const { t } = useTranslation('collaborations');
  return (
    <View className="gap-2">
      <SectionHeader title={t('detail.milestones')} />
      <RescheduleOffer />
      <EditableRows
        name="milestones"
        createRow={createMilestone}
        validateRow={validateMilestone}
        isBlankRow={isBlankMilestone}
        Summary={MilestoneSummary}
        Editor={MilestoneEditor}
        empty={
          <Text variant="caption" color="muted">
            {t('form.milestones.empty')}
          </Text>
        }
      />
    </View>
  );
}
