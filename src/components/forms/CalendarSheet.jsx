import moment from 'moment';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { Calendar } from 'react-native-calendars';
import { MAX_COMPACT_FONT_SCALE } from '../../constants/tokens';
import { Button } from '../controls/Button';
import { IconButton } from '../controls/IconButton';
import { Text } from '../display/Text';
import { Sheet } from '../layout/Sheet';

// The library's own header and days have unlabelled arrows and touch targets under 44 dp.

const CALENDAR_THEME = {
  calendarBackground: 'transparent',
  weekVerticalMargin: 0,
};

function MonthHeader({ month, addMonth }) {
  const { t } = useTranslation();
  return (
    <View>
      <View className="flex-row items-center justify-between">
        <IconButton
          icon="chevron-left"
          label={t('date.previousMonth')}
          onPress={() => addMonth(-1)}
        />
        <Text
          variant="heading"
          maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
          aria-live="polite"
        >
          {month.toString('MMMM yyyy')}
        </Text>
        <IconButton
          icon="chevron-right"
          label={t('date.nextMonth')}
          onPress={() => addMonth(1)}
        />
      </View>
      <View aria-hidden className="flex-row py-2">
        {moment.weekdaysShort().map(weekday => (
          <Text
            key={weekday}
            variant="tag"
            maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
            color="muted"
            className="flex-1 text-center"
          >
            {weekday}
          </Text>
        ))}
      </View>
    </View>
  );
}

function Day({ date, state, marking, onPress }) {
  const isSelected = Boolean(marking?.selected);
  const isDisabled = state === 'disabled';
  const unselectedColor = state === 'today' ? 'primary' : 'text';
  return (
    <Pressable
      role="radio"
      aria-checked={isSelected}
      aria-label={moment(date.dateString).format('LL')}
      disabled={isDisabled}
      onPress={() => onPress(date)}
      className={`h-11 w-full items-center justify-center rounded-control active:opacity-60 ${
        isSelected ? 'bg-primary' : 'bg-transparent'
      } ${isDisabled ? 'opacity-30' : 'opacity-100'}`}
    >
      <Text
        variant="bodyMedium"
        color={isSelected ? 'onPrimary' : unselectedColor}
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
      >
        {date.day}
      </Text>
    </Pressable>
  );
}

export function CalendarSheet({
  title,
  date,
  minDate,
  isOptional,
  onSelect,
  onClose,
}) {
  const { t } = useTranslation();
  const clearButton = isOptional && date && (
    <Button
      variant="link"
      label={t('actions.clear')}
      onPress={() => onSelect(null)}
    />
  );
  return (
    <Sheet title={title} action={clearButton} onClose={onClose}>
      {/* Six rows of days always fit, so the arrows stay in position between months.
          The calendar extends into the gutters, so a day is 44 dp wide on a 320 dp screen. */}
      <View className="-mx-5 min-h-[344px]">
        <Calendar
          initialDate={date ?? minDate}
          minDate={minDate}
          markedDates={date ? { [date]: { selected: true } } : undefined}
          onDayPress={day => onSelect(day.dateString)}
          customHeader={MonthHeader}
          dayComponent={Day}
          theme={CALENDAR_THEME}
          hideExtraDays
        />
      </View>
    </Sheet>
  );
}
