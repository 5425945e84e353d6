import { t } from 'i18next';
import moment from 'moment';
import { formatDate } from '../../utils/dates';

/** Negative for a date in the past. */
export function countDaysUntil(date) {
  return moment(date).diff(moment().startOf('day'), 'days');
}

/** "Overdue by 2 days", "Due tomorrow" or "Due Jan 29". */
export function formatDueDate(date) {
  const dayCount = countDaysUntil(date);
  if (dayCount < 0) {
    return t('workspace:due.overdue', { count: -dayCount });
  }
  const key = ['today', 'tomorrow'][dayCount] ?? 'date';
  return t(`workspace:due.${key}`, { date: formatDate(date) });
}

/** Like `formatDueDate`, but "In 12 days" or "In 7 weeks" where the date is already shown. */
export function formatTimeUntil(date) {
  const dayCount = countDaysUntil(date);
  if (dayCount < 2) {
    return formatDueDate(date);
  }
  if (dayCount < 21) {
    return t('workspace:due.inDays', { count: dayCount });
  }
  if (dayCount < 90) {
    return t('workspace:due.inWeeks', { count: Math.round(dayCount / 7) });
  }
  const duration = moment.duration(dayCount, 'days').humanize();
  return t('workspace:due.inDuration', { duration });
}
