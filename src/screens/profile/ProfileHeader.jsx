import { View } from 'react-native';
import { Avatar } from '../../components/display/Avatar';
import { Text } from '../../components/display/Text';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { joinFacts } from '../../utils/facts';

// Longer text would break inside words beside the avatar, so it goes below it.
const MAX_INLINE_NAME_LENGTH = 22;
const MAX_INLINE_WORD_LENGTH = 12;
const MAX_INLINE_DETAILS_LENGTH = 70;

/** `children` is an optional icon button, at the end of the first line. */
export function ProfileHeader({ member, children }) {
  const details = joinFacts(member.headline, member.city);
  const isLargeText = useIsLargeText();
  const isInline =
    !isLargeText &&
    member.displayName.length <= MAX_INLINE_NAME_LENGTH &&
    member.displayName
      .split(/[ -]/)
      .every(word => word.length <= MAX_INLINE_WORD_LENGTH) &&
    details.length <= MAX_INLINE_DETAILS_LENGTH;
  return (
    <View className={isInline ? 'flex-row items-center gap-3' : 'gap-2'}>
      <Avatar member={member} size={64} />
      <View className={isInline ? 'flex-1' : ''}>
        <Text variant="title" className={children && isInline ? 'mr-8' : ''}>
          {member.displayName}
        </Text>
        {Boolean(details) && (
          <Text variant="caption" color="muted">
            {details}
          </Text>
        )}
      </View>
      <View className="absolute -right-2.5 -top-0.5">{children}</View>
    </View>
  );
}
