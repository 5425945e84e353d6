import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconTile } from '../../components/display/IconTile';
import { Text } from '../../components/display/Text';
import { Card } from '../../components/layout/Card';
import { TYPE_STYLES } from '../../constants/collaborations';
import { formatDate } from '../../utils/dates';
import { joinFacts } from '../../utils/facts';
import { formatDuration, formatMonthRange } from './formatting';
import { KIND_STYLES } from './kindStyles';

/** An icon, a title and lines of detail. `children` trail them. */
export function EvidenceRow({ icon, tone, title, details, children }) {
  return (
    <View className="flex-row items-center gap-3">
      <IconTile icon={icon} tone={tone} />
      <View className="flex-1">
        <Text variant="bodyStrong" numberOfLines={3}>
          {title}
        </Text>
        {details.filter(Boolean).map((detail, index) => (
          <Text key={index} variant="caption" color="muted">
            {detail}
          </Text>
        ))}
      </View>
      {children}
    </View>
  );
}

export function CompletedCollaborationCard({ collaboration }) {
  const { t } = useTranslation('profile');
  const navigation = useNavigation();
  const { id, title, type, roleName, startedAt, endedAt } = collaboration;
  return (
    <Card
      onPress={() =>
        navigation.push('CollaborationDetail', { collaborationId: id })
      }
    >
      <EvidenceRow
        {...TYPE_STYLES[type]}
        title={title}
        details={[
          joinFacts(roleName ?? t('owner'), formatDuration(startedAt, endedAt)),
          formatMonthRange(startedAt, endedAt),
        ]}
      />
    </Card>
  );
}

export function AcceptedAnswerCard({ answer }) {
  const { t } = useTranslation('profile');
  const navigation = useNavigation();
  const upvotes = t('upvoteCount', { count: answer.upvotes });
  return (
    <Card
      onPress={() => navigation.push('Thread', { threadId: answer.threadId })}
    >
      <EvidenceRow
        {...KIND_STYLES.answer_accepted}
        title={answer.threadTitle}
        details={[
          joinFacts(
            formatDate(answer.createdAt),
            answer.upvotes > 0 && upvotes,
          ),
        ]}
      />
    </Card>
  );
}
