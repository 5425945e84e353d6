import { useTranslation } from 'react-i18next';
import { MemberRow } from '../../../components/display/MemberRow';
import { Tag, TagRow } from '../../../components/display/Tag';
import { Text } from '../../../components/display/Text';
import { TYPE_STYLES } from '../../../constants/collaborations';
import { formatTimeAgo } from '../../../utils/dates';
import { StatusTag } from '../StatusTag';

export function DetailHeading({ collaboration }) {
  const { t } = useTranslation('collaborations');
  const { type, status, title, publishedAt, updatedAt } = collaboration;
  const { owner, ownerCompletedCount } = collaboration;
  return (
    <>
      <TagRow>
        {type && <Tag label={t(`types.${type}`)} {...TYPE_STYLES[type]} />}
        <StatusTag status={status} />
        <Text variant="caption" color="muted">
          {t(publishedAt ? 'posted' : 'edited', {
            timeAgo: formatTimeAgo(publishedAt ?? updatedAt),
          })}
        </Text>
      </TagRow>
      <Text variant="title">{title}</Text>
      <MemberRow
        member={owner}
        subtitle={
          ownerCompletedCount
            ? t('detail.completedCount', { count: ownerCompletedCount })
            : t('detail.owner')
        }
      />
    </>
  );
}
