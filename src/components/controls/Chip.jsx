import { Pressable, ScrollView, View } from 'react-native';
import { Icon } from '../display/Icon';
import { Text } from '../display/Text';

/**
 * `role` is 'button', or 'checkbox' or 'radio' to announce `isSelected`.
 * `suffix` stays visible when `label` is truncated.
 */
export function Chip({
  label,
  suffix,
  icon,
  trailingIcon,
  isSelected = false,
  role = 'button',
  ...props
}) {
  const color = isSelected ? 'primary' : 'text';
  return (
    <Pressable
      role={role}
      aria-label={suffix ? `${label} ${suffix}` : undefined}
      aria-checked={role === 'button' ? undefined : isSelected}
      className="max-w-full py-1 active:opacity-60"
      {...props}
    >
      <View
        className={`min-h-9 flex-row items-center gap-1.5 rounded-full border px-3.5 ${
          isSelected
            ? 'border-primary bg-primaryTint'
            : 'border-border bg-surface'
        }`}
      >
        {icon && <Icon name={icon} size={16} color={color} />}
        <Text
          variant="control"
          color={color}
          numberOfLines={1}
          className="shrink"
        >
          {label}
        </Text>
        {Boolean(suffix) && (
          <Text variant="control" color={color} className="-ml-0.5 shrink-0">
            {suffix}
          </Text>
        )}
        {trailingIcon && <Icon name={trailingIcon} size={16} color={color} />}
      </View>
    </Pressable>
  );
}

/** Chips that wrap onto further lines. */
export function ChipGroup(props) {
  return <View className="flex-row flex-wrap gap-x-2" {...props} />;
}

/** Chips on one line that scrolls from edge to edge of the screen. */
export function ChipScroller({ children }) {
  return (
    <View>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
      >
        <View className="flex-row gap-2 px-5">{children}</View>
      </ScrollView>
    </View>
  );
}
