import { useState } from 'react';
import { useField } from 'react-final-form';
import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';
import { formatDate } from '../../utils/dates';
import { getFieldError } from '../../utils/validation';
import { Icon } from '../display/Icon';
import { Text } from '../display/Text';
import { CalendarSheet } from './CalendarSheet';
import { FieldFrame } from './FieldFrame';

/** A `YYYY-MM-DD` value bound to the form's `name`. Clearing an optional date sets null. */
export function DateField({ name, label, validate, minDate, isOptional }) {
  const { t } = useTranslation();
  const { input, meta } = useField(name, { validate });
  const [isOpen, setIsOpen] = useState(false);
  const date = input.value || null;
  const error = getFieldError(meta);
  const text = date ? formatDate(date) : t('date.placeholder');

  function selectDate(selectedDate) {
    input.onChange(selectedDate);
    input.onBlur();
    setIsOpen(false);
  }

  return (
    <FieldFrame label={label} error={error}>
      <Pressable
        role="button"
        aria-label={`${label}, ${text}`}
        onPress={() => setIsOpen(true)}
        className={`min-h-12 flex-row items-center gap-2.5 rounded-control border bg-surface px-3.5 active:opacity-60 ${
          error ? 'border-error' : 'border-border'
        }`}
      >
        <Icon name="calendar-blank-outline" color="muted" />
        <Text color={date ? 'text' : 'muted'} className="shrink">
          {text}
        </Text>
      </Pressable>
      {isOpen && (
        <CalendarSheet
          title={label}
          date={date}
          minDate={minDate}
          isOptional={isOptional}
          onSelect={selectDate}
          onClose={() => setIsOpen(false)}
        />
      )}
    </FieldFrame>
  );
}
