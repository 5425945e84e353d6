import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { MemberByline } from '../../components/display/MemberRow';
import { SkillTags } from '../../components/display/SkillTags';
import { Text } from '../../components/display/Text';
import { SectionHeader } from '../../components/layout/Headers';
import { PostAge } from './PostAge';
import { HiddenPostNotice, PostBody } from './PostBody';
import { UpvoteButton } from './UpvoteButton';

/** The thread itself, above its answers. */
export function ThreadPost({ thread }) {
  const { t } = useTranslation('community');
  const navigation = useNavigation();
  const openTag = tag =>
    navigation.popTo('Tabs', { screen: 'Community', params: { tag } });

  return (
    <View className="gap-2">
      <HiddenPostNotice post={thread} />
      <View>
        <Text variant="title">{thread.title}</Text>
        <View className="flex-row items-center gap-2.5">
          <MemberByline member={thread.author} />
          <PostAge post={thread} />
        </View>
        <PostBody text={thread.body} />
      </View>
      <View className="flex-row items-center gap-3">
        <View className="flex-1">
          <SkillTags skills={thread.tags} onPressSkill={openTag} />
        </View>
        <UpvoteButton post={thread} />
      </View>
      {thread.answerCount > 0 && (
        <SectionHeader
          title={t('answerCount', { count: thread.answerCount })}
        />
      )}
    </View>
  );
}
