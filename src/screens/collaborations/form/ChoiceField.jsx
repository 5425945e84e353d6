import { useField } from 'react-final-form';
import { View } from 'react-native';
import { Icon } from '../../../components/display/Icon';
import { IconTile } from '../../../components/display/IconTile';
import { Text } from '../../../components/display/Text';
import { FieldFrame } from '../../../components/forms/FieldFrame';
import { Card } from '../../../components/layout/Card';
import { useIsLargeText } from '../../../hooks/useIsLargeText';
import { getFieldError } from '../../../utils/validation';

function ChoiceCard({ option, isCompact, isSelected, onPress }) {
  return (
    <Card
      role="radio"
      aria-checked={isSelected}
      isSelected={isSelected}
      onPress={onPress}
      className={`flex-row items-center py-3 ${
        isCompact ? 'grow basis-2/5 gap-2 px-3' : 'gap-3'
      }`}
    >
      <IconTile
        icon={isCompact && isSelected ? 'check-bold' : option.icon}
        tone={isCompact && isSelected ? 'primary' : option.tone}
        size={isCompact ? 32 : 40}
      />
      <View className="flex-1">
        <Text variant={isCompact ? 'control' : 'bodyStrong'}>
          {option.label}
        </Text>
        {Boolean(option.description) && (
          <Text variant="caption" color="muted">
            {option.description}
          </Text>
        )}
      </View>
      {!isCompact && (
        <Icon
          name={isSelected ? 'check-circle' : 'circle-outline'}
          color={isSelected ? 'primary' : 'muted'}
          size={22}
        />
      )}
    </Card>
  );
}

/** Radio cards bound to the form's `name`. `isCompact` shows a labelled two-column grid. */
export function ChoiceField({ name, label, options, isCompact }) {
  const { input, meta } = useField(name);
  const isLargeText = useIsLargeText();
  const isGrid = isCompact && !isLargeText;
  return (
    <FieldFrame label={isCompact && label} error={getFieldError(meta)}>
      <View
        role="radiogroup"
        aria-label={label}
        className={isGrid ? 'flex-row flex-wrap gap-2' : 'gap-2'}
      >
        {options.map(option => (
          <ChoiceCard
            key={option.value}
            option={option}
            isCompact={isGrid}
            isSelected={option.value === input.value}
            onPress={() => input.onChange(option.value)}
          />
        ))}
      </View>
    </FieldFrame>
  );
}
