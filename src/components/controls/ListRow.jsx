import { Pressable, View } from 'react-native';
import { Icon } from '../display/Icon';
import { Text } from '../display/Text';

/** A tappable row of a menu or a RowGroup. A `disabled` row gives its reason in `description`. */
export function ListRow({
  label,
  description,
  icon,
  isDestructive,
  trailing,
  ...props
}) {
  const enabledColor = isDestructive ? 'error' : 'text';
  return (
    <Pressable
      role="button"
      className="min-h-[52px] flex-row items-center gap-3 py-2.5 active:opacity-60"
      {...props}
    >
      {icon && (
        <Icon name={icon} size={22} color={isDestructive ? 'error' : 'muted'} />
      )}
      <View className="flex-1">
        <Text
          variant="bodyMedium"
          color={props.disabled ? 'muted' : enabledColor}
        >
          {label}
        </Text>
        {Boolean(description) && (
          <Text variant="caption" color="muted">
            {description}
          </Text>
        )}
      </View>
      {trailing}
    </Pressable>
  );
}
