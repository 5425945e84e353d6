import { View } from 'react-native';
import { useTone } from '../../theme/ThemeProvider';
import { Icon } from './Icon';
import { Text } from './Text';

export function Tag({ label, icon, tone = 'neutral', ...props }) {
  const { color, background } = useTone(tone);
  return (
    <View
      className="max-w-full flex-row items-center gap-1 rounded-full px-2.5 py-[3px]"
      style={background}
      {...props}
    >
      {icon && <Icon name={icon} size={14} color={color} />}
      <Text variant="tag" color={color} numberOfLines={1} className="shrink">
        {label}
      </Text>
    </View>
  );
}

export function TagRow({ children }) {
  return (
    <View className="flex-row flex-wrap items-center gap-1.5">{children}</View>
  );
}
