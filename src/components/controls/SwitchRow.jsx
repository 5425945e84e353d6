import { View } from 'react-native';
import { Switch } from 'react-native-paper';
import { Icon } from '../display/Icon';
import { Text } from '../display/Text';

/** A row of a RowGroup with an on/off setting. */
export function SwitchRow({ label, description, icon, value, onChange }) {
  return (
    <View className="min-h-[52px] flex-row items-center gap-3 py-2.5">
      {icon && <Icon name={icon} size={22} color="muted" />}
      <View className="flex-1">
        <Text variant="bodyMedium">{label}</Text>
        {Boolean(description) && (
          <Text variant="caption" color="muted">
            {description}
          </Text>
        )}
      </View>
      <Switch aria-label={label} value={value} onValueChange={onChange} />
    </View>
  );
}
