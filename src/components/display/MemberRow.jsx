import { useNavigation } from '@react-navigation/native';
import { Pressable, View } from 'react-native';
import { Avatar } from './Avatar';
import { Text } from './Text';
import { TrustBadge } from './TrustBadge';

/** Makes `children` open the member's Trust Profile. */
export function MemberLink({ member, className = '', ...props }) {
  const navigation = useNavigation();
  return (
    <Pressable
      role="link"
      disabled={member.isDeleted}
      onPress={() =>
        navigation.navigate('TrustProfile', { memberId: member.id })
      }
      className={`active:opacity-60 ${className}`}
      {...props}
    />
  );
}

/** Avatar, name, subtitle and Trust Score, across the full width. */
export function MemberRow({ member, subtitle }) {
  return (
    <MemberLink
      member={member}
      className="min-h-11 flex-row items-center gap-3"
    >
      <Avatar member={member} size={44} />
      <View className="flex-1">
        <Text variant="bodyStrong" numberOfLines={2}>
          {member.displayName}
        </Text>
        {Boolean(subtitle) && (
          <Text variant="caption" color="muted" numberOfLines={2}>
            {subtitle}
          </Text>
        )}
      </View>
      {!member.isDeleted && <TrustBadge score={member.trustScore} />}
    </MemberLink>
  );
}

/** The compact form, for the footer of a card. */
export function MemberByline({ member }) {
  return (
    <MemberLink
      member={member}
      className="min-h-11 shrink flex-row items-center gap-2"
    >
      <Avatar member={member} size={28} />
      <Text variant="label" numberOfLines={1} className="shrink">
        {member.displayName}
      </Text>
      {!member.isDeleted && <TrustBadge score={member.trustScore} />}
    </MemberLink>
  );
}
