import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { useCurrentMember } from '../../api/currentMember';
import { getPostType, useUpvote } from '../../api/threads';
import { Icon } from '../../components/display/Icon';
import { Text } from '../../components/display/Text';
import { useToast } from '../../components/feedback/ToastProvider';

const LAYOUT_CLASSES =
  'min-h-11 flex-row items-center gap-1.5 rounded-full border px-4';

function UpvoteCount({ count, icon = 'arrow-up', color }) {
  return (
    <>
      <Icon name={icon} size={18} color={color} />
      <Text variant="control" color={color}>
        {count}
      </Text>
    </>
  );
}

/** Shows only the count on the member's own post, which they cannot upvote. */
export function UpvoteButton({ post }) {
  const { t } = useTranslation('community');
  const showToast = useToast();
  const isOwn = useCurrentMember().id === post.author.id;
  const { isUpvoted, upvotes, toggleUpvote } = useUpvote(post);

  if (isOwn) {
    return (
      <View
        accessible
        role="img"
        aria-label={t('upvoteCount', { count: upvotes })}
        className={`${LAYOUT_CLASSES} border-transparent`}
      >
        <UpvoteCount count={upvotes} color="muted" />
      </View>
    );
  }
  return (
    <Pressable
      role="checkbox"
      aria-checked={isUpvoted}
      aria-label={t(`${getPostType(post)}.upvote`, { count: upvotes })}
      onPress={() => toggleUpvote().catch(error => showToast(error.message))}
      className={`${LAYOUT_CLASSES} active:opacity-60 ${
        isUpvoted ? 'border-primary bg-primaryTint' : 'border-border bg-surface'
      }`}
    >
      <UpvoteCount
        count={upvotes}
        icon={isUpvoted ? 'arrow-up-bold' : 'arrow-up'}
        color={isUpvoted ? 'primary' : 'text'}
      />
    </Pressable>
  );
}
