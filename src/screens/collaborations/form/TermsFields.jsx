import { useField } from 'react-final-form';
import { useTranslation } from 'react-i18next';
import { TextField } from '../../../components/forms/TextField';
import { ENUMS, LIMITS } from '../../../constants/api';
import { MODEL_STYLES } from '../../../constants/collaborations';
import { ChoiceField } from './ChoiceField';

export function TermsFields() {
  const { t } = useTranslation('collaborations');
  const model = useField('model').input.value;
  return (
    <>
      <ChoiceField
        name="model"
        label={t('detail.model')}
        options={ENUMS.CollaborationModel.map(value => ({
          value,
          label: t(`models.${value}`),
          description: t(`modelDescriptions.${value}`),
          ...MODEL_STYLES[value],
        }))}
      />
      <TextField
        name="termsNote"
        label={t('form.terms')}
        placeholder={t(`form.termsPrompts.${model || 'paid'}`)}
        limits={LIMITS.CollaborationCreate.termsNote}
        multiline
      />
    </>
  );
}
