import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useUnreadNotificationCount } from '../../api/notifications';
import { IconButton } from '../../components/controls/IconButton';
import { Text } from '../../components/display/Text';

const MAX_BADGE_COUNT = 9;

export function ActivityButton() {
  const { t } = useTranslation('activity');
  const navigation = useNavigation();
  const count = useUnreadNotificationCount();
  return (
    <View>
      <IconButton
        icon="bell-outline"
        label={t('button', { count })}
        onPress={() => navigation.navigate('Activity')}
      />
      {count > 0 && (
        <View
          aria-hidden
          className="pointer-events-none absolute right-0.5 top-0.5 min-w-[18px] items-center rounded-full bg-error px-1"
        >
          <Text variant="tag" color="onPrimary" allowFontScaling={false}>
            {count > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : count}
          </Text>
        </View>
      )}
    </View>
  );
}
