import moment from 'moment';

// Moment parses a date without a time as local midnight, so it names the same day in every zone.
export const CALENDAR_DATE_FORMAT = 'YYYY-MM-DD';

export function getToday() {
  return moment().format(CALENDAR_DATE_FORMAT);
}

/** "Mar 12", with the year when it isn't the current one. */
export function formatDate(date) {
  const day = moment(date);
  return day.format(day.isSame(moment(), 'year') ? 'MMM D' : 'MMM D, YYYY');
}

/** "Mar 12 – Jun 7". A range within one year names the year at most once, and any other twice. */
export function formatDateRange(startDate, endDate) {
  const start = moment(startDate);
  const end = moment(endDate);
  return start.isSame(end, 'year')
    ? `${start.format('MMM D')} – ${formatDate(end)}`
    : `${start.format('ll')} – ${end.format('ll')}`;
}

/** "2 days ago". A timestamp ahead of the phone's clock counts as now. */
export function formatTimeAgo(timestamp) {
  return moment.min(moment(timestamp), moment()).fromNow();
}
