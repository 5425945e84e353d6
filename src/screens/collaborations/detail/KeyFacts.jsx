import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '../../../components/display/Icon';
import { Text } from '../../../components/display/Text';
import { Card } from '../../../components/layout/Card';
import { MODEL_STYLES } from '../../../constants/collaborations';
import { formatDate } from '../../../utils/dates';
import { joinFacts } from '../descriptions';

function Fact({ icon, label, value }) {
  const { t } = useTranslation('collaborations');
  return (
    <View accessible className="max-w-full grow">
      <View className="flex-row">
        <Icon name={icon} color="muted" />
      </View>
      <Text variant="label" className="mt-1.5">
        {value || t('detail.notSet')}
      </Text>
      <Text variant="caption" color="muted">
        {label}
      </Text>
    </View>
  );
}

export function KeyFacts({ collaboration }) {
  const { t } = useTranslation('collaborations');
  const { model, startDate, targetEndDate, remote, city } = collaboration;
  const hasTimeline = startDate && targetEndDate;
  return (
    <Card className="flex-row flex-wrap gap-x-4 gap-y-3">
      <Fact
        icon={MODEL_STYLES[model ?? 'paid'].icon}
        label={t('detail.model')}
        value={model && t(`models.${model}`)}
      />
      <Fact
        icon="calendar-blank-outline"
        label={t('detail.timeline')}
        value={
          hasTimeline &&
          `${formatDate(startDate)} – ${formatDate(targetEndDate)}`
        }
      />
      <Fact
        icon={remote ? 'earth' : 'map-marker-outline'}
        label={t('detail.location')}
        value={joinFacts(remote && t('remote'), city) || t('inPerson')}
      />
    </Card>
  );
}
