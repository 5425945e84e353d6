import { useNavigation } from '@react-navigation/native';
import { useField } from 'react-final-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../components/controls/Button';
import { Chip, ChipGroup } from '../../components/controls/Chip';
import { Notice } from '../../components/feedback/Notice';
import { FieldFrame } from '../../components/forms/FieldFrame';
import { FormError } from '../../components/forms/FormError';
import { SubmitButton } from '../../components/forms/SubmitButton';
import { TagField } from '../../components/forms/TagField';
import { TextField } from '../../components/forms/TextField';
import { ScreenBody, ScreenFooter } from '../../components/layout/Screen';
import { ENUMS, LIMITS } from '../../constants/api';
import { KIND_STYLES } from './KindTag';

/** The body and footer of the Form that creates or edits a thread. */
export function ThreadFields({ submitLabel }) {
  const { t } = useTranslation('community');
  const navigation = useNavigation();
  const { value: kind, onChange: changeKind } = useField('kind').input;

  return (
    <>
      <ScreenBody gap={16}>
        <FieldFrame label={t('form.kind')}>
          <ChipGroup role="radiogroup" aria-label={t('form.kind')}>
            {ENUMS.ThreadKind.map(option => (
              <Chip
                key={option}
                role="radio"
                icon={KIND_STYLES[option].icon}
                label={t(`kinds.${option}.name`)}
                isSelected={option === kind}
                onPress={() => changeKind(option)}
              />
            ))}
          </ChipGroup>
          <Notice
            icon={KIND_STYLES[kind].icon}
            message={t(`kinds.${kind}.prompt`)}
          />
        </FieldFrame>
        <TextField
          name="title"
          label={t('form.title')}
          placeholder={t(`kinds.${kind}.titlePlaceholder`)}
          limits={LIMITS.ThreadCreate.title}
          isWrapping
        />
        <TextField
          name="body"
          label={t('form.body')}
          placeholder={t(`kinds.${kind}.bodyPlaceholder`)}
          limits={LIMITS.ThreadCreate.body}
          multiline
        />
        <TagField
          name="tags"
          kind="interest"
          label={t('form.tags')}
          limits={LIMITS.ThreadCreate.tags}
        />
        <View className="items-center">
          <Button
            variant="link"
            label={t('guidelines')}
            onPress={() => navigation.navigate('Legal', { page: 'guidelines' })}
          />
        </View>
      </ScreenBody>
      <ScreenFooter>
        <FormError />
        <SubmitButton label={submitLabel} />
      </ScreenFooter>
    </>
  );
}
