import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useWorkspaceRoom } from '../../../api/useWorkspaceSync';
import { Button } from '../../../components/controls/Button';
import { Avatar } from '../../../components/display/Avatar';
import { IconTile } from '../../../components/display/IconTile';
import { ProgressBar } from '../../../components/display/ProgressBar';
import { Tag, TagRow } from '../../../components/display/Tag';
import { Text } from '../../../components/display/Text';
import { Card } from '../../../components/layout/Card';
import { TYPE_STYLES } from '../../../constants/collaborations';
import { formatDate, formatTimeAgo } from '../../../utils/dates';
import { joinFacts } from '../../../utils/facts';
import { isActive } from '../permissions';
import { StatusTag } from '../StatusTag';

const UNTYPED_STYLE = { icon: 'file-edit-outline', tone: 'neutral' };
const MAX_UNREAD_COUNT = 99;

function Subtitle({ collaboration }) {
  const { t } = useTranslation('collaborations');
  const { status, model, roleName, filled, seats, endedAt } = collaboration;
  const { nextMilestone } = collaboration.workspace;

  function describeProgress() {
    if (status === 'draft') {
      return t('edited', { timeAgo: formatTimeAgo(collaboration.updatedAt) });
    }
    if (endedAt) {
      return t('mine.ended', { date: formatDate(endedAt) });
    }
    if (status === 'in_progress' && nextMilestone) {
      const { title, dueDate } = nextMilestone;
      return t('mine.nextMilestone', { title, date: formatDate(dueDate) });
    }
    return joinFacts(
      t(`models.${model}`),
      t('seats.filled', { filled, count: seats }),
    );
  }

  return (
    <Text variant="caption" color="muted" numberOfLines={2}>
      {joinFacts(roleName, describeProgress())}
    </Text>
  );
}

function TaskProgress({ workspace: { doneTaskCount, taskCount } }) {
  const { t } = useTranslation('collaborations');
  return (
    <View className="flex-row items-center gap-2.5">
      <View className="flex-1">
        <ProgressBar value={doneTaskCount} max={taskCount} />
      </View>
      <Text variant="caption" color="muted">
        {t('mine.tasks', { done: doneTaskCount, count: taskCount })}
      </Text>
    </View>
  );
}

function CardTags({ collaboration }) {
  const { t } = useTranslation('collaborations');
  const { status, pendingApplicationCount, workspace } = collaboration;
  const { unreadCount } = workspace;
  return (
    <TagRow>
      <StatusTag status={status} />
      {pendingApplicationCount > 0 && (
        <Tag
          tone="warning"
          label={t('mine.applicants', { count: pendingApplicationCount })}
        />
      )}
      {unreadCount > 0 && (
        <Tag
          icon="message-text"
          label={t('mine.unread', {
            amount:
              unreadCount > MAX_UNREAD_COUNT
                ? `${MAX_UNREAD_COUNT}+`
                : unreadCount,
          })}
        />
      )}
    </TagRow>
  );
}

export function MyCollaborationCard({ collaboration }) {
  const { t } = useTranslation('collaborations');
  const navigation = useNavigation();
  const { id, title, type, status, roleName, teammates, workspace } =
    collaboration;
  // The owner of an open collaboration is still recruiting, so their card opens Detail.
  const opensWorkspace =
    status === 'in_progress' || (status === 'open' && roleName);
  const openScreen = name => navigation.navigate(name, { collaborationId: id });
  useWorkspaceRoom(id, { enabled: isActive(collaboration) });

  return (
    <View>
      <Card
        onPress={() =>
          openScreen(opensWorkspace ? 'Workspace' : 'CollaborationDetail')
        }
      >
        <View className="flex-row items-center gap-3">
          <IconTile {...(TYPE_STYLES[type] ?? UNTYPED_STYLE)} />
          <View className="flex-1">
            <Text variant="bodyStrong" numberOfLines={2}>
              {title}
            </Text>
            <Subtitle collaboration={collaboration} />
          </View>
        </View>
        {isActive(collaboration) && workspace.taskCount > 0 && (
          <TaskProgress workspace={workspace} />
        )}
        <View className="flex-row items-end gap-0.5">
          <View className="flex-1">
            <CardTags collaboration={collaboration} />
          </View>
          {teammates.map(member => (
            <Avatar key={member.id} member={member} size={24} />
          ))}
        </View>
      </Card>
      {status === 'draft' && (
        <View className="absolute bottom-1.5 right-2">
          <Button
            variant="link"
            label={t('actions.continue')}
            onPress={() => openScreen('CollaborationForm')}
          />
        </View>
      )}
    </View>
  );
}
