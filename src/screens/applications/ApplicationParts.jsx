import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { Icon } from '../../components/display/Icon';
import { IconTile } from '../../components/display/IconTile';
import { Tag } from '../../components/display/Tag';
import { Text } from '../../components/display/Text';
import { TYPE_STYLES } from '../../constants/collaborations';
import { joinFacts } from '../../utils/facts';

const STATUS_STYLES = {
  pending: { icon: 'clock-outline', tone: 'warning' },
  accepted: { icon: 'check', tone: 'success' },
  declined: { icon: 'close', tone: 'error' },
  withdrawn: { icon: 'undo', tone: 'neutral' },
};

export function ApplicationStatusTag({ status }) {
  const { t } = useTranslation('applications');
  return <Tag label={t(`statuses.${status}`)} {...STATUS_STYLES[status]} />;
}

export function DeclineNote({ label, note }) {
  return (
    <View className="gap-0.5 rounded-control bg-fill px-3 py-2.5">
      <Text variant="label">{label}</Text>
      <Text>{note}</Text>
    </View>
  );
}

/** The top of a card about one role of a collaboration. */
export function RoleLink({ collaboration, role, onPress }) {
  const { t } = useTranslation('applications');
  return (
    <Pressable
      role="link"
      onPress={onPress}
      className="min-h-11 flex-row items-center gap-3 active:opacity-60"
    >
      <IconTile {...TYPE_STYLES[collaboration.type]} />
      <View className="flex-1">
        <Text variant="bodyStrong" numberOfLines={2}>
          {collaboration.title}
        </Text>
        <Text variant="caption" color="muted" numberOfLines={2}>
          {joinFacts(role.name, t(`models.${collaboration.model}`))}
        </Text>
      </View>
      <Icon name="chevron-right" color="muted" />
    </Pressable>
  );
}

/** Two buttons of equal width. */
export function ButtonPair({ secondary, primary }) {
  return (
    <View className="flex-row gap-2">
      <View className="flex-1">{secondary}</View>
      <View className="flex-1">{primary}</View>
    </View>
  );
}
