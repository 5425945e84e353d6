import moment from 'moment';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { Avatar } from '../../../components/display/Avatar';
import { LinkedText } from '../../../components/display/LinkedText';
import { MemberLink } from '../../../components/display/MemberRow';
import { Tag } from '../../../components/display/Tag';
import { Text } from '../../../components/display/Text';
import { formatDate } from '../../../utils/dates';
import { PendingTag } from '../unsent/PendingTag';

const formatTime = timestamp => moment(timestamp).format('LT');

function DaySeparator({ timestamp }) {
  const { t } = useTranslation('workspace');
  const startOfDay = moment(timestamp).startOf('day');
  const dayCount = moment().startOf('day').diff(startOfDay, 'days');
  const key = ['today', 'yesterday'][dayCount] ?? 'day';
  const label = t(`discussion.${key}`, {
    weekday: startOfDay.format('ddd'),
    date: formatDate(timestamp),
  });
  return (
    <View className="items-center pt-4">
      <Tag label={label} />
    </View>
  );
}

function UnreadSeparator() {
  const { t } = useTranslation('workspace');
  return (
    <View className="flex-row items-center gap-2 pt-3">
      <View className="h-px flex-1 bg-primary" />
      <Text variant="label" color="primary">
        {t('discussion.new')}
      </Text>
      <View className="h-px flex-1 bg-primary" />
    </View>
  );
}

function Bubble({ message, isOwn, onSelect }) {
  const { t } = useTranslation('workspace');
  if (message.isDeleted) {
    return (
      <View className="rounded-card border border-dashed border-border px-3.5 py-2">
        <Text variant="caption" color="muted">
          {t('discussion.deleted')}
        </Text>
      </View>
    );
  }
  // The bubble has no role of its own, because it can contain links.
  return (
    <Pressable
      accessibilityHint={t('discussion.optionsHint')}
      onPress={() => onSelect(message)}
      onLongPress={() => onSelect(message)}
      className={`min-h-11 min-w-11 max-w-full justify-center rounded-card border px-3.5 py-2 active:opacity-70 ${
        isOwn ? 'border-primary bg-primary' : 'border-border bg-surface'
      }`}
    >
      <LinkedText
        text={message.body}
        color={isOwn ? 'onPrimary' : 'text'}
        linkColor={isOwn ? 'onPrimary' : 'primary'}
      />
    </Pressable>
  );
}

function Byline({ message, isOwn }) {
  return (
    <View className="max-w-full flex-row px-1">
      {!isOwn && (
        <Text
          variant="caption"
          color="muted"
          numberOfLines={1}
          className="shrink"
        >
          {message.author.displayName}
        </Text>
      )}
      <Text variant="caption" color="muted" className="shrink-0">
        {`${isOwn ? '' : ' · '}${formatTime(message.sentAt)}`}
      </Text>
    </View>
  );
}

/** A message without an `id` is pending. */
export const MessageRow = memo(function MessageRow({
  message,
  isOwn,
  isFirstOfDay,
  isFirstUnread,
  isFirstOfGroup,
  onSelect,
}) {
  const { author } = message;
  return (
    <View>
      {isFirstOfDay && <DaySeparator timestamp={message.sentAt} />}
      {isFirstUnread && <UnreadSeparator />}
      <View
        className={`flex-row ${isFirstOfGroup ? 'pt-3' : 'pt-1'} ${isOwn ? 'pl-11' : '-ml-2 pr-8'}`}
      >
        {!isOwn && (
          <View className="w-11">
            {isFirstOfGroup && (
              <MemberLink
                member={author}
                aria-label={author.displayName}
                className="mt-[22px] h-11 items-center justify-center"
              >
                <Avatar member={author} size={28} />
              </MemberLink>
            )}
          </View>
        )}
        <View className={`flex-1 gap-1 ${isOwn ? 'items-end' : 'items-start'}`}>
          {isFirstOfGroup && <Byline message={message} isOwn={isOwn} />}
          <Bubble message={message} isOwn={isOwn} onSelect={onSelect} />
          {!message.id && <PendingTag />}
        </View>
      </View>
    </View>
  );
});
