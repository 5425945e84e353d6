import { t } from 'i18next';
import moment from 'moment';

const MIN_DAYS_AS_WEEKS = 14;
const MIN_DAYS_AS_MONTHS = 60;

/** "+5" or "−50". */
export function formatPoints(points) {
  const sign = { 1: '+', 0: '', '-1': '−' }[Math.sign(points)];
  return t('profile:signedPoints', { sign, points: Math.abs(points) });
}

export function formatDayOfMonth(date) {
  return moment(date).format('MMM D');
}

/** "Nov 2026 – Jan 2027", or one month when both timestamps are in it. */
export function formatMonthRange(start, end) {
  const months = [start, end].map(time => moment(time).format('MMM YYYY'));
  return [...new Set(months)].join(' – ');
}

export function formatDuration(start, end) {
  const duration = moment.duration(moment(end).diff(start));
  let unit = 'days';
  if (duration.asDays() >= MIN_DAYS_AS_MONTHS) {
    unit = 'months';
  } else if (duration.asDays() >= MIN_DAYS_AS_WEEKS) {
    unit = 'weeks';
  }
  const count = Math.round(duration.as(unit));
  return t(`profile:duration.${unit}`, { count });
}
