import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '../../components/display/Icon';
import { Text } from '../../components/display/Text';
import { formatDate } from '../../utils/dates';
import { joinFacts } from '../../utils/facts';

export function MilestoneLine({ milestone: { title, dueDate, done } }) {
  const { t } = useTranslation('collaborations');
  return (
    <View className="flex-row items-center gap-3">
      <Icon
        name={done ? 'check-circle' : 'flag-outline'}
        color={done ? 'success' : 'muted'}
        size={22}
      />
      <View className="flex-1">
        <Text variant="bodyMedium">{title}</Text>
        <Text variant="caption" color="muted">
          {joinFacts(formatDate(dueDate), done && t('milestoneDone'))}
        </Text>
      </View>
    </View>
  );
}
