import { t } from 'i18next';

export function describeHours(hoursPerWeek) {
  return hoursPerWeek
    ? t('collaborations:hoursPerWeek', { count: hoursPerWeek })
    : null;
}
