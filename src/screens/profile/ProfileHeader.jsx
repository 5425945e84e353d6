import { View } from 'react-native';
import { Avatar } from '../../components/display/Avatar';
import { Text } from '../../components/display/Text';
import { joinDetails } from './formatting';

/** `children` is an optional trailing action. */
export function ProfileHeader({ member, children }) {
  const details = joinDetails(member.headline, member.city);
  return (
    <View className="flex-row items-center gap-3">
      <Avatar member={member} size={64} />
      <View className="flex-1">
        <Text variant="title">{member.displayName}</Text>
        {Boolean(details) && (
          <Text variant="caption" color="muted">
            {details}
          </Text>
        )}
      </View>
      {children}
    </View>
  );
}
