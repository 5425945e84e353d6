import moment from 'moment';
import { formatDate, formatTimeAgo } from '../../utils/dates';

const DAYS_PER_WEEK = 7;

/** Returns the key of the heading that `timestamp` falls under, by local calendar day. */
export function getDayGroup(timestamp) {
  const daysAgo = moment()
    .startOf('day')
    .diff(moment(timestamp).startOf('day'), 'days');
  if (daysAgo <= 0) {
    return 'today';
  }
  if (daysAgo === 1) {
    return 'yesterday';
  }
  return daysAgo < DAYS_PER_WEEK ? 'thisWeek' : 'earlier';
}

const TIME_FORMATTERS = {
  today: formatTimeAgo,
  yesterday: timestamp => moment(timestamp).format('LT'),
  thisWeek: timestamp => moment(timestamp).format('dddd'),
  earlier: formatDate,
};

/** Formats `timestamp` with the precision that its heading lacks. */
export function formatActivityTime(timestamp) {
  return TIME_FORMATTERS[getDayGroup(timestamp)](timestamp);
}
