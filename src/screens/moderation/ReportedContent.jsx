import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '../../components/display/Text';

const MAX_CONTEXT_LINES = 4;

/** What leads up to the item: an answer's thread, or a message's collaboration and predecessors. */
export function ItemContext({ item }) {
  const { t } = useTranslation('moderation');
  if (!item.parentTitle) {
    return null;
  }
  return (
    <View className="gap-1 border-l-2 border-border pl-3">
      <Text variant="label" color="muted">
        {t(`queue.context.${item.targetType}`, { title: item.parentTitle })}
      </Text>
      {item.context.map(
        ({ author, body }, index) =>
          body !== '' && (
            <Text
              key={index}
              variant="caption"
              color="muted"
              numberOfLines={MAX_CONTEXT_LINES}
            >
              {t('queue.contextEntry', { name: author.displayName, body })}
            </Text>
          ),
      )}
    </View>
  );
}

/** The text as its reporters saw it. Its links may be harmful, so they are not tappable. */
export function ReportedVersions({ versions }) {
  const { t } = useTranslation('moderation');
  return versions.map(({ title, body }, index) => (
    <View key={index} className="gap-1 rounded-control bg-fill px-3.5 py-3">
      {index > 0 && (
        <Text variant="label" color="muted">
          {t('queue.laterVersion')}
        </Text>
      )}
      {Boolean(title) && <Text variant="bodyStrong">{title}</Text>}
      {Boolean(body) && <Text selectable>{body}</Text>}
    </View>
  ));
}
