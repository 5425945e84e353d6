import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../components/controls/Button';
import { OverflowMenu } from '../../components/controls/OverflowMenu';
import { Icon } from '../../components/display/Icon';
import { MemberRow } from '../../components/display/MemberRow';
import { Tag, TagRow } from '../../components/display/Tag';
import { Text } from '../../components/display/Text';
import { Card } from '../../components/layout/Card';
import { formatDate, formatTimeAgo } from '../../utils/dates';
import { joinFacts } from '../../utils/facts';
import { ItemContext, ReportedVersions } from './ReportedContent';
import { useQueueActions } from './useQueueActions';

const TARGET_ICONS = {
  thread: 'forum',
  answer: 'comment',
  message: 'message-text',
  member: 'account',
  collaboration: 'account-group',
};

function ItemTags({ item }) {
  const { t } = useTranslation('moderation');
  return (
    <TagRow>
      <Tag
        tone="primary"
        icon={TARGET_ICONS[item.targetType]}
        label={t(`queue.types.${item.targetType}`)}
      />
      {item.hidden && (
        <Tag tone="warning" icon="eye-off" label={t('queue.hidden')} />
      )}
      {item.isDeleted && <Tag icon="trash-can" label={t('queue.deleted')} />}
    </TagRow>
  );
}

function ReportRow({ report }) {
  const { t } = useTranslation('moderation');
  return (
    <View className="flex-row gap-2">
      <Icon name="flag" size={18} color="error" />
      <View className="flex-1">
        <Text variant="control">{report.reason}</Text>
        <Text variant="caption" color="muted">
          {t('queue.reporter', {
            name: report.reporter.displayName,
            time: formatTimeAgo(report.createdAt),
          })}
        </Text>
      </View>
    </View>
  );
}

export function QueueCard({ item }) {
  const { t } = useTranslation('moderation');
  const { menuActions, makeDecision, pendingDecision } = useQueueActions(item);
  const authorFacts = joinFacts(
    t('queue.posted', {
      date: formatDate(item.postedAt),
      context: item.targetType,
    }),
    item.upheldItemCount > 0 &&
      t('queue.upheldBefore', { count: item.upheldItemCount }),
  );

  return (
    <Card className="gap-3">
      <View className="-my-2 -mr-3 min-h-11 flex-row items-center">
        <View className="flex-1">
          <ItemTags item={item} />
        </View>
        <OverflowMenu actions={menuActions} />
      </View>
      <ItemContext item={item} />
      <MemberRow member={item.author} subtitle={authorFacts} />
      <ReportedVersions versions={item.versions} />
      <Text variant="label" role="heading">
        {t('queue.reportCount', { count: item.reports.length })}
      </Text>
      {item.reports.map(report => (
        <ReportRow key={report.id} report={report} />
      ))}
      <View className="mt-1 flex-row flex-wrap gap-3">
        {['dismiss', 'uphold'].map(decision => (
          <View key={decision} className="grow">
            <Button
              isCompact
              variant={decision === 'dismiss' ? 'secondary' : 'primary'}
              label={t(`decisions.${decision}.action`)}
              isBusy={pendingDecision === decision}
              onPress={() => makeDecision(decision)}
            />
          </View>
        ))}
      </View>
    </Card>
  );
}
