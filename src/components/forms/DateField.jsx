import { useState } from 'react';
import { useField } from 'react-final-form';
import { useTranslation } from 'react-i18next';
import { Keyboard, Pressable } from 'react-native';
import { Calendar } from 'react-native-calendars';
import { FONTS } from '../../constants/tokens';
import { useTheme } from '../../theme/ThemeProvider';
import { formatDate } from '../../utils/dates';
import { getFieldError } from '../../utils/validation';
import { Button } from '../controls/Button';
import { Icon } from '../display/Icon';
import { Text } from '../display/Text';
import { Sheet } from '../layout/Sheet';
import { FieldFrame } from './FieldFrame';

function createCalendarTheme(colors) {
  return {
    calendarBackground: colors.surface,
    monthTextColor: colors.text,
    textSectionTitleColor: colors.muted,
    dayTextColor: colors.text,
    todayTextColor: colors.primary,
    textDisabledColor: colors.border,
    selectedDayBackgroundColor: colors.primary,
    selectedDayTextColor: colors.onPrimary,
    textMonthFontFamily: FONTS.semibold,
    textMonthFontWeight: 'normal',
    textDayFontFamily: FONTS.regular,
    textDayFontWeight: 'normal',
    textDayHeaderFontFamily: FONTS.medium,
  };
}

function CalendarSheet({
  title,
  date,
  minDate,
  isOptional,
  onSelect,
  onClose,
}) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <Sheet
      title={title}
      onClose={onClose}
      action={
        isOptional &&
        date && (
          <Button
            variant="link"
            label={t('actions.clear')}
            onPress={() => onSelect(null)}
          />
        )
      }
    >
      <Calendar
        initialDate={date ?? minDate}
        minDate={minDate}
        markedDates={date ? { [date]: { selected: true } } : undefined}
        onDayPress={day => onSelect(day.dateString)}
        renderArrow={direction => (
          <Icon name={`chevron-${direction}`} size={24} />
        )}
        theme={createCalendarTheme(colors)}
        showSixWeeks
      />
    </Sheet>
  );
}

/** A `YYYY-MM-DD` value bound to the form's `name`. Clearing an optional date sets null. */
export function DateField({ name, label, validate, minDate, isOptional }) {
  const { t } = useTranslation();
  const { input, meta } = useField(name, { validate });
  const [isOpen, setIsOpen] = useState(false);
  const date = input.value || null;
  const error = getFieldError(meta);
  const text = date ? formatDate(date) : t('date.placeholder');

  function openCalendar() {
    Keyboard.dismiss();
    setIsOpen(true);
  }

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
        onPress={openCalendar}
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
