import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { LinkedText } from '../../components/display/LinkedText';
import { Notice } from '../../components/feedback/Notice';

const PARAGRAPH_BREAK = /\n\s*\n/;

export function PostBody({ text }) {
  if (!text) {
    return null;
  }
  return (
    <View className="gap-2.5">
      {text.split(PARAGRAPH_BREAK).map((paragraph, index) => (
        <LinkedText key={index} text={paragraph} selectable />
      ))}
    </View>
  );
}

/** Only its author receives a hidden post. */
export function HiddenPostNotice({ post }) {
  const { t } = useTranslation('community');
  if (!post.hidden) {
    return null;
  }
  const status = post.removed ? 'removed' : 'review';
  return (
    <Notice
      tone={post.removed ? 'error' : 'warning'}
      icon="eye-off"
      title={t(`${status}.title`)}
      message={t(`${status}.message`)}
    />
  );
}
