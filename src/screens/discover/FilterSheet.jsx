import { createForm } from 'final-form';
import { useState } from 'react';
import { Form, useField } from 'react-final-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useCurrentMember } from '../../api/currentMember';
import { Button } from '../../components/controls/Button';
import { Chip, ChipGroup } from '../../components/controls/Chip';
import { SegmentedControl } from '../../components/controls/SegmentedControl';
import { SwitchRow } from '../../components/controls/SwitchRow';
import { CityField } from '../../components/forms/CityField';
import { FieldFrame } from '../../components/forms/FieldFrame';
import { TagField } from '../../components/forms/TagField';
import { Sheet } from '../../components/layout/Sheet';
import { ENUMS, LIMITS } from '../../constants/api';
import { TYPE_STYLES } from '../../constants/collaborations';
import { toggleItem } from '../../utils/arrays';
import { collapseWhitespace } from '../../utils/text';
import { NO_FILTERS } from './filters';

const LOCATIONS = ['anywhere', 'remote', 'city'];
const SKILL_LIMITS = { ...LIMITS.MemberUpdate.skills, minItems: 0 };
const CITY_LIMITS = { ...LIMITS.MemberUpdate.city, minLength: 1 };
const CHOICES = {
  type: { values: ENUMS.CollaborationType, styles: TYPE_STYLES },
  model: { values: ENUMS.CollaborationModel },
};

function convertToFormValues({ remote, city, ...filters }, defaultCity) {
  if (city) {
    return { ...filters, location: 'city', city };
  }
  const location = remote ? 'remote' : 'anywhere';
  return { ...filters, location, city: defaultCity };
}

function convertToFilters({ location, city, ...values }) {
  return {
    ...values,
    remote: location === 'remote',
    city: location === 'city' ? collapseWhitespace(city) : '',
  };
}

function ChoiceField({ name, hasLabel }) {
  const { t } = useTranslation('discover');
  const { input } = useField(name);
  const { values, styles } = CHOICES[name];
  const label = t(`filters.${name}`);
  return (
    <FieldFrame label={hasLabel && label}>
      <ChipGroup role="group" aria-label={label}>
        {values.map(value => {
          const isSelected = input.value.includes(value);
          return (
            <Chip
              key={value}
              role="checkbox"
              label={t(`${name}s.${value}`)}
              icon={isSelected ? 'check' : styles?.[value].icon}
              isSelected={isSelected}
              onPress={() => input.onChange(toggleItem(input.value, value))}
            />
          );
        })}
      </ChipGroup>
    </FieldFrame>
  );
}

function LocationField() {
  const { t } = useTranslation('discover');
  const { input } = useField('location');
  // react-final-form resets a field to its initial value when it registers again.
  useField('city', { subscription: {} });
  return (
    <View className="gap-3">
      <FieldFrame label={t('filters.location')}>
        <SegmentedControl
          label={t('filters.location')}
          options={LOCATIONS.map(value => ({
            value,
            label: t(`filters.locations.${value}`),
          }))}
          value={input.value}
          onChange={input.onChange}
        />
      </FieldFrame>
      {input.value === 'city' && (
        <CityField label={t('filters.city')} limits={CITY_LIMITS} />
      )}
    </View>
  );
}

function SavedField() {
  const { t } = useTranslation('discover');
  const { input } = useField('saved');
  return (
    <SwitchRow
      label={t('filters.savedOnly')}
      icon="bookmark-outline"
      value={input.value}
      onChange={input.onChange}
    />
  );
}

function AllFields() {
  const { t } = useTranslation('discover');
  return (
    <>
      <ChoiceField name="type" hasLabel />
      <ChoiceField name="model" hasLabel />
      <TagField
        name="skill"
        kind="skill"
        label={t('filters.skill')}
        limits={SKILL_LIMITS}
        suggestionCount={3}
      />
      <LocationField />
      <SavedField />
    </>
  );
}

/** Edits a copy of `filters`. `section` is 'all', or 'type' or 'model' for that filter alone. */
export function FilterSheet({ section, filters, onApply, onClose }) {
  const { t } = useTranslation('discover');
  const defaultCity = useCurrentMember().city ?? '';
  const onSubmit = values => onApply(convertToFilters(values));
  // The sheet's header and footer need the form, and both are outside the Form's context.
  const [form] = useState(() =>
    createForm({
      initialValues: convertToFormValues(filters, defaultCity),
      onSubmit,
    }),
  );
  const hasAllFields = section === 'all';

  function clearFields() {
    if (hasAllFields) {
      form.reset(convertToFormValues(NO_FILTERS, defaultCity));
    } else {
      form.change(section, []);
    }
  }

  return (
    <Sheet
      title={t(hasAllFields ? 'filters.title' : `filters.${section}`)}
      action={
        <Button
          variant="link"
          label={t(hasAllFields ? 'filters.clearAll' : 'actions.clear')}
          onPress={clearFields}
        />
      }
      footer={<Button label={t('filters.apply')} onPress={form.submit} />}
      onClose={onClose}
    >
      <Form form={form} onSubmit={onSubmit}>
        {() => (hasAllFields ? <AllFields /> : <ChoiceField name={section} />)}
      </Form>
    </Sheet>
  );
}
