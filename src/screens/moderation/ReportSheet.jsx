import { useNavigation } from '@react-navigation/native';
import { createForm } from 'final-form';
import { useState } from 'react';
import { Form, useField } from 'react-final-form';
import { useTranslation } from 'react-i18next';
import { useCreateReport } from '../../api/moderation';
import { Button } from '../../components/controls/Button';
import { Chip, ChipGroup } from '../../components/controls/Chip';
import { useToast } from '../../components/feedback/ToastProvider';
import { FieldFrame } from '../../components/forms/FieldFrame';
import { FormError } from '../../components/forms/FormError';
import { useConfirmDiscard } from '../../components/forms/LeaveGuard';
import { TextField } from '../../components/forms/TextField';
import { Sheet } from '../../components/layout/Sheet';
import { LIMITS } from '../../constants/api';
import { getFieldError, withFormErrors } from '../../utils/validation';

const CATEGORIES = ['spam', 'abuse', 'scam', 'privacy', 'other'];
// The `reason` that is sent starts with the category's label.
const MAX_CATEGORY_LENGTH = 100;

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
  const confirmDiscard = useConfirmDiscard();
  const createReport = useCreateReport();
  const onSubmit = withFormErrors(sendReport);
  // The sheet's footer and dismissal need the form, and both are outside the Form's context.
  const [form] = useState(() => createForm({ onSubmit }));

  async function sendReport({ category, reason: details = '' }) {
    const reason = [t(`report.categories.${category}`), details.trim()]
      .filter(Boolean)
      .join(': ');
    await createReport.mutateAsync({ targetType, targetId, reason });
    showToast(t('report.done'));
    onClose();
  }

  async function closeSheet() {
    const mayClose = !form.getState().values.reason || (await confirmDiscard());
    if (mayClose) {
      onClose();
    }
    return mayClose;
  }

  async function openGuidelines() {
    if (await closeSheet()) {
      navigation.navigate('Legal', { page: 'guidelines' });
    }
  }

  return (
    <Sheet
      title={t(`report.titles.${targetType}`)}
      subtitle={t('report.description')}
      onClose={closeSheet}
      action={
        <Button
          variant="link"
          label={t('report.guidelines')}
          onPress={openGuidelines}
        />
      }
      footer={
        <Button
          label={t('report.submit')}
          isBusy={createReport.isPending}
          onPress={form.submit}
        />
      }
    >
      <Form form={form} onSubmit={onSubmit}>
        {() => (
          <>
            <FormError />
            <CategoryField />
            <TextField
              name="reason"
              label={t('report.details')}
              placeholder={t('report.detailsPlaceholder')}
              limits={{
                maxLength:
                  LIMITS.ReportCreate.reason.maxLength - MAX_CATEGORY_LENGTH,
              }}
              multiline
            />
          </>
        )}
      </Form>
    </Sheet>
  );
}
