import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSuggestedMembers } from '../../api/invitations';
import { Button } from '../../components/controls/Button';
import { Text } from '../../components/display/Text';
import { QueryFallback } from '../../components/feedback/QueryState';
import { Skeleton } from '../../components/feedback/Skeleton';
import { RowGroup } from '../../components/layout/Card';
import { SectionHeader } from '../../components/layout/Headers';
import { SuggestedMemberRow } from './SuggestedMemberRow';

const PREVIEW_COUNT = 3;

function PreviewRows({ query, role }) {
  const { t } = useTranslation('applications');
  if (!query.data) {
    return (
      <QueryFallback query={query} skeleton={<Skeleton cardCount={1} />} />
    );
  }
  if (query.data.length === 0) {
    return <Text color="muted">{t('suggested.emptyMessage')}</Text>;
  }
  return (
    <RowGroup>
      {query.data.slice(0, PREVIEW_COUNT).map(member => (
        <View key={member.id} className="py-3">
          <SuggestedMemberRow member={member} role={role} />
        </View>
      ))}
    </RowGroup>
  );
}

export function SuggestedMembersPreview({ collaborationId, role }) {
  const { t } = useTranslation('applications');
  const navigation = useNavigation();
  const query = useSuggestedMembers(role.id);
  return (
    <View className="gap-2">
      <SectionHeader title={t('suggested.title')}>
        {query.data?.length > 0 && (
          <Button
            variant="link"
            label={t('actions.seeAll')}
            onPress={() =>
              navigation.navigate('SuggestedMembers', {
                collaborationId,
                roleId: role.id,
              })
            }
          />
        )}
        {query.data?.length === 0 && (
          <Button
            variant="link"
            label={t('suggested.emptyAction')}
            onPress={() =>
              navigation.navigate('CollaborationForm', { collaborationId })
            }
          />
        )}
      </SectionHeader>
      <PreviewRows query={query} role={role} />
    </View>
  );
}
