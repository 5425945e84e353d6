import { useForm } from 'react-final-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../../components/controls/Button';
import { Icon } from '../../../components/display/Icon';
import { Text } from '../../../components/display/Text';
import { useConfirm } from '../../../components/feedback/ConfirmProvider';
import { setFormValues } from './formValues';
import { buildTemplateValues, getTemplateContent } from './templates';
import { useFormValues } from './useFormValues';

export function TemplateOffer({ type }) {
  const { t } = useTranslation('collaborations');
  const form = useForm();
  const values = useFormValues();
  const confirmAction = useConfirm();
  const { name, roles, milestones } = getTemplateContent(type);
  const isApplied = roles.every(role =>
    values.roles.some(formRole => formRole.name === role.name),
  );

  async function applyTemplate() {
    const isConfirmed =
      values.roles.length + values.milestones.length === 0 ||
      (await confirmAction({
        title: t('form.template.replaceTitle'),
        message: t('form.template.replaceMessage', { name }),
        confirmLabel: t('form.template.replace'),
      }));
    if (isConfirmed) {
      setFormValues(form, buildTemplateValues(values));
    }
  }

  return (
    <View className="min-h-16 flex-row items-center gap-2.5 rounded-control bg-primaryTint py-2 px-3.5">
      <Icon
        name={isApplied ? 'check-circle' : 'auto-fix'}
        size={20}
        color="primary"
      />
      <View aria-live="polite" className="flex-1">
        <Text variant="label" color="primary">
          {name}
        </Text>
        <Text variant="caption">
          {t(isApplied ? 'form.template.applied' : 'form.template.offer', {
            roles: t('form.roles.count', { count: roles.length }),
            milestones: t('form.milestones.count', {
              count: milestones.length,
            }),
          })}
        </Text>
      </View>
      {!isApplied && (
        <View className="-mr-2">
          <Button
            variant="link"
            label={t('form.template.use')}
            onPress={applyTemplate}
          />
        </View>
      )}
    </View>
  );
}
