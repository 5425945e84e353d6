import { useNavigation } from '@react-navigation/native';
import { Trans, useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { useMarkNotificationRead } from '../../api/notifications';
import { Avatar } from '../../components/display/Avatar';
import { IconTile } from '../../components/display/IconTile';
import { Text } from '../../components/display/Text';
import { getShortName } from '../../utils/text';
import { formatActivityTime } from './activityDates';
import { getTextContext, NOTIFICATION_KINDS } from './notificationKinds';

/** Trans parses interpolated values as markup, so members' text is passed as a prop. */
function Value({ text, variant }) {
  return <Text variant={variant}>{text}</Text>;
}

function NotificationText({ notification }) {
  const { t } = useTranslation('activity');
  const { kind, actor, subjectTitle, detail } = notification;
  const name = actor && getShortName(actor);
  return (
    <Text>
      <Trans
        t={t}
        i18nKey={`kinds.${kind}`}
        context={getTextContext(notification)}
        components={{
          b: <Text variant="bodyStrong" />,
          points: <Text variant="bodyStrong" color="success" />,
          name: <Value text={name} variant="bodyStrong" />,
          plainName: <Value text={name} />,
          title: <Value text={subjectTitle} variant="bodyStrong" />,
          plainTitle: <Value text={subjectTitle} />,
          detail: <Value text={detail} />,
          boldDetail: <Value text={detail} variant="bodyStrong" />,
        }}
      />
    </Text>
  );
}

export function NotificationRow({ notification }) {
  const { t } = useTranslation('activity');
  const navigation = useNavigation();
  const markRead = useMarkNotificationRead();
  const { hasAvatar, icon, tone, openSubject } =
    NOTIFICATION_KINDS[notification.kind];

  function handlePress() {
    if (!notification.isRead) {
      markRead.mutate(notification.id);
    }
    openSubject(navigation, notification);
  }

  return (
    <Pressable
      role="link"
      onPress={handlePress}
      className="flex-row items-center gap-3 py-3 active:opacity-60"
    >
      {hasAvatar ? (
        <Avatar member={notification.actor} />
      ) : (
        <IconTile icon={icon} tone={tone} />
      )}
      <View className="flex-1">
        <NotificationText notification={notification} />
        <Text variant="caption" color="muted">
          {formatActivityTime(notification.createdAt)}
        </Text>
      </View>
      {!notification.isRead && (
        <View
          role="img"
          aria-label={t('unread')}
          className="h-2 w-2 rounded-full bg-primary"
        />
      )}
    </Pressable>
  );
}
