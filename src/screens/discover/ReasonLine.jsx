import { View } from 'react-native';
import { Icon } from '../../components/display/Icon';
import { Text } from '../../components/display/Text';

export function ReasonLine({ text, numberOfLines = 2 }) {
  return (
    <View className="mt-1 flex-row gap-1.5">
      <Icon name="creation" size={16} color="primary" />
      <View className="flex-1">
        <Text variant="tag" color="primary" numberOfLines={numberOfLines}>
          {text}
        </Text>
      </View>
    </View>
  );
}
