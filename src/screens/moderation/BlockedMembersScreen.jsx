import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useBlockedMembers } from '../../api/moderation';
import { Button } from '../../components/controls/Button';
import { Avatar } from '../../components/display/Avatar';
import { Text } from '../../components/display/Text';
import { EmptyState } from '../../components/feedback/EmptyState';
import { Card } from '../../components/layout/Card';
import { ScreenHeader } from '../../components/layout/Headers';
import { QueryList } from '../../components/layout/QueryList';
import { Screen } from '../../components/layout/Screen';
import { useUnblockMember } from './useBlockMember';

function BlockedMemberCard({ member }) {
  const { t } = useTranslation('moderation');
  const unblockMember = useUnblockMember();
  return (
    <Card className="flex-row items-center gap-3">
      <Avatar member={member} />
      <View className="flex-1">
        <Text variant="bodyStrong" numberOfLines={2}>
          {member.displayName}
        </Text>
      </View>
      <Button
        variant="secondary"
        isCompact
        label={t('unblock.confirm')}
        accessibilityLabel={t('blocked.unblock', { name: member.displayName })}
        onPress={() => unblockMember(member)}
      />
    </Card>
  );
}

export function BlockedMembersScreen() {
  const { t } = useTranslation('moderation');
  const query = useBlockedMembers();
  return (
    <Screen>
      <ScreenHeader title={t('blocked.title')} />
      <QueryList
        query={query}
        header={
          query.data?.length > 0 ? (
            <Text color="muted">{t('blocked.description')}</Text>
          ) : null
        }
        renderItem={({ item }) => <BlockedMemberCard member={item} />}
        empty={
          <EmptyState
            icon="account-cancel-outline"
            tone="neutral"
            title={t('blocked.emptyTitle')}
            message={t('blocked.emptyMessage')}
          />
        }
      />
    </Screen>
  );
}
