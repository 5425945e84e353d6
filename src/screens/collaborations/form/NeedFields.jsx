import { useField } from 'react-final-form';
import { useTranslation } from 'react-i18next';
import { SegmentedControl } from '../../../components/controls/SegmentedControl';
import { CityField } from '../../../components/forms/CityField';
import { FieldFrame } from '../../../components/forms/FieldFrame';
import { TagField } from '../../../components/forms/TagField';
import { TextField } from '../../../components/forms/TextField';
import { ENUMS, LIMITS } from '../../../constants/api';
import { TYPE_STYLES } from '../../../constants/collaborations';
import { ChoiceField } from './ChoiceField';
import { useEditor } from './EditorContext';
import { TemplateOffer } from './TemplateOffer';

const limits = LIMITS.CollaborationCreate;

function LocationFields() {
  const { t } = useTranslation('collaborations');
  const { input } = useField('remote');
  const isRemote = input.value !== false;
  return (
    <>
      <FieldFrame label={t('form.location')}>
        <SegmentedControl
          label={t('form.location')}
          options={[
            { value: true, label: t('remote') },
            { value: false, label: t('inPerson') },
          ]}
          value={isRemote}
          onChange={input.onChange}
        />
      </FieldFrame>
      <CityField
        label={t('form.city')}
        hint={isRemote ? undefined : t('form.cityHint')}
        limits={limits.city}
      />
    </>
  );
}

export function NeedFields() {
  const { t } = useTranslation('collaborations');
  const { isDraft } = useEditor();
  const type = useField('type').input.value;
  const exampleKey = `templates.${type || 'project'}`;
  return (
    <>
      <ChoiceField
        name="type"
        label={t('form.type')}
        isCompact
        options={ENUMS.CollaborationType.map(value => ({
          value,
          label: t(`types.${value}`),
          ...TYPE_STYLES[value],
        }))}
      />
      {isDraft && Boolean(type) && <TemplateOffer type={type} />}
      <TextField
        name="title"
        label={t('form.title')}
        placeholder={t('form.example', {
          text: t(`${exampleKey}.titleExample`),
        })}
        limits={limits.title}
        isWrapping
      />
      <TextField
        name="need"
        label={t('form.need')}
        placeholder={t(`${exampleKey}.needPrompt`)}
        limits={limits.need}
        multiline
      />
      <TagField
        name="topics"
        kind="interest"
        label={t('form.topics')}
        hint={t('form.topicsHint')}
        limits={limits.topics}
      />
      <LocationFields />
    </>
  );
}
