import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { Icon } from '../../components/display/Icon';
import { MemberByline } from '../../components/display/MemberRow';
import { Tag, TagRow } from '../../components/display/Tag';
import { Text } from '../../components/display/Text';
import { SplitRow } from '../../components/layout/SplitRow';
import { KindTag } from './KindTag';
import { PostAge } from './PostAge';

function Counter({ icon, count, color = 'muted' }) {
  return (
    <View className="flex-row items-center gap-1">
      <Icon name={icon} size={16} color={color} />
      <Text variant={color === 'muted' ? 'caption' : 'label'} color={color}>
        {count}
      </Text>
    </View>
  );
}

function Counters({ thread, onPress }) {
  const { t } = useTranslation('community');
  const isAnswered = Boolean(thread.acceptedAnswerId);
  const descriptions = [
    t('upvoteCount', { count: thread.upvotes }),
    t('answerCount', { count: thread.answerCount }),
    isAnswered && t('list.hasAcceptedAnswer'),
  ];
  return (
    <Pressable
      role="button"
      aria-label={descriptions.filter(Boolean).join(', ')}
      onPress={onPress}
      className="min-h-11 grow flex-row items-center justify-end gap-3 pl-2 pr-4 active:opacity-60"
    >
      <Counter icon="arrow-up" count={thread.upvotes} />
      <Counter
        icon={isAnswered ? 'check-circle' : 'comment-outline'}
        color={isAnswered ? 'success' : 'muted'}
        count={thread.answerCount}
      />
    </Pressable>
  );
}

export const ThreadCard = memo(function ThreadCardContent({ thread }) {
  const { t } = useTranslation('community');
  const navigation = useNavigation();
  const openThread = () =>
    navigation.navigate('Thread', { threadId: thread.id });

  return (
    <View className="rounded-card border border-border bg-surface pb-2">
      <Pressable
        role="button"
        onPress={openThread}
        className="gap-2 px-4 pb-0.5 pt-4 active:opacity-60"
      >
        <View className="flex-row items-center gap-3">
          <View className="flex-1">
            <TagRow>
              <KindTag kind={thread.kind} />
              {thread.hidden && (
                <Tag tone="warning" icon="eye-off" label={t('review.tag')} />
              )}
            </TagRow>
          </View>
          <PostAge post={thread} />
        </View>
        <Text variant="heading">{thread.title}</Text>
        {thread.tags.length > 0 && (
          <TagRow>
            {thread.tags.map(name => (
              <Tag key={name} label={name} />
            ))}
          </TagRow>
        )}
      </Pressable>
      <SplitRow className="pl-4">
        <MemberByline member={thread.author} />
        <Counters thread={thread} onPress={openThread} />
      </SplitRow>
    </View>
  );
});
