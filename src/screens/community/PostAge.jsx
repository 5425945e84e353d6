import moment from 'moment';
import { useTranslation } from 'react-i18next';
import { Text } from '../../components/display/Text';
import { formatDate } from '../../utils/dates';

const MAX_RELATIVE_DAYS = 7;
const UNITS = ['days', 'hours', 'minutes'];

/** "3h" within a week, and the date after that. */
function formatAge(t, timestamp) {
  const getElapsed = unit => moment().diff(timestamp, unit);
  if (getElapsed('days') >= MAX_RELATIVE_DAYS) {
    return formatDate(timestamp);
  }
  const unit = UNITS.find(name => getElapsed(name) >= 1);
  return unit ? t(`age.${unit}`, { count: getElapsed(unit) }) : t('age.now');
}

export function PostAge({ post }) {
  const { t } = useTranslation('community');
  const age = formatAge(t, post.createdAt);
  return (
    <Text variant="caption" color="muted" className="shrink-0">
      {post.editedAt ? t('age.edited', { age }) : age}
    </Text>
  );
}
