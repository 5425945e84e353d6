import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '../../../components/display/Icon';
import { Text } from '../../../components/display/Text';
import { Card } from '../../../components/layout/Card';
import { MODEL_STYLES } from '../../../constants/collaborations';
import { useIsLargeText } from '../../../hooks/useIsLargeText';
import { formatDateRange } from '../../../utils/dates';
import { joinFacts } from '../../../utils/facts';

/** Uses no-break spaces within each date, so that the range wraps only at its dash. */
function formatTimeline(startDate, endDate) {
  return formatDateRange(startDate, endDate).replace(/ (?=\d)/g, '\u00a0');
}

function Fact({ icon, label, value, flex }) {
  const { t } = useTranslation('collaborations');
  const isStacked = useIsLargeText();
  return (
    <View accessible style={!isStacked && { flex }}>
      <View className="flex-row">
        <Icon name={icon} color="muted" />
      </View>
      <Text variant="label" className="mt-1.5 grow">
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
  const isStacked = useIsLargeText();
  return (
    <Card className={isStacked ? 'gap-3' : 'flex-row gap-3'}>
      <Fact
        icon={MODEL_STYLES[model ?? 'paid'].icon}
        label={t('detail.model')}
        flex={3}
        value={model && t(`models.${model}`)}
      />
      <Fact
        icon="calendar-blank-outline"
        label={t('detail.timeline')}
        flex={4}
        value={hasTimeline && formatTimeline(startDate, targetEndDate)}
      />
      <Fact
        icon={remote ? 'earth' : 'map-marker-outline'}
        label={t('detail.location')}
        flex={3}
        value={joinFacts(remote && t('remote'), city) || t('inPerson')}
      />
    </Card>
  );
}
