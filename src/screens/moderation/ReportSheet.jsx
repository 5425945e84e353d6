import { useNavigation } from '@react-navigation/native';
import { useField } from 'react-final-form';
import { useTranslation } from 'react-i18next';
import { useCreateReport } from '../../api/moderation';
import { Button } from '../../components/controls/Button';
import { Chip, ChipGroup } from '../../components/controls/Chip';
import { useToast } from '../../components/feedback/ToastProvider';
import { FieldFrame } from '../../components/forms/FieldFrame';
import { FormSheet } from '../../components/forms/FormSheet';
import { TextField } from '../../components/forms/TextField';
import { LIMITS } from '../../constants/api';
import { getFieldError } from '../../utils/validation';

const CATEGORIES = ['spam', 'abuse', 'scam', 'privacy', 'other'];
// The `reason` that is sent starts with the category's label.
const MAX_CATEGORY_LENGTH = 100;
const DETAILS_LIMITS = {
  maxLength: LIMITS.ReportCreate.reason.maxLength - MAX_CATEGORY_LENGTH,
};

function CategoryField() {
  const { t } = useTranslation('moderation');
  const { input, meta } = useField('category', {
    validate: category => (category ? undefined : t('report.chooseReason')),
  });
  return (
    <FieldFrame label={t('report.reason')} error={getFieldError(meta)}>
      <ChipGroup role="radiogroup" aria-label={t('report.reason')}>
        {CATEGORIES.map(category => (
          <Chip
            key={category}
            role="radio"
            label={t(`report.categories.${category}`)}
            icon={category === input.value ? 'check' : undefined}
            isSelected={category === input.value}
            onPress={() => input.onChange(category)}
          />
        ))}
      </ChipGroup>
    </FieldFrame>
  );
}

/** `targetType` is a value of `ENUMS.ReportTargetType`. */
export function ReportSheet({ targetType, targetId, onClose }) {
  const { t } = useTranslation('moderation');
  const navigation = useNavigation();
  const showToast = useToast();
  const createReport = useCreateReport();

  async function sendReport({ category, reason: details = '' }) {
    const reason = [t(`report.categories.${category}`), details.trim()]
      .filter(Boolean)
      .join(': ');
    await createReport.mutateAsync({ targetType, targetId, reason });
    showToast(t('report.done'));
  }

  async function openGuidelines(closeSheet) {
    if (await closeSheet()) {
      navigation.navigate('Legal', { page: 'guidelines' });
    }
  }

  return (
    <FormSheet
      title={t(`report.titles.${targetType}`)}
      subtitle={t('report.description')}
      submitLabel={t('report.submit')}
      isBusy={createReport.isPending}
      onSave={sendReport}
      onClose={onClose}
      renderAction={closeSheet => (
        <Button
          variant="link"
          label={t('report.guidelines')}
          onPress={() => openGuidelines(closeSheet)}
        />
      )}
    >
      <CategoryField />
      <TextField
        name="reason"
        label={t('report.details')}
        placeholder={t('report.detailsPlaceholder')}
        limits={DETAILS_LIMITS}
        multiline
      />
    </FormSheet>
  );
}
