import { t } from 'i18next';

/** Joins the facts that are present into one line. */
export function joinFacts(...facts) {
  return facts.filter(Boolean).join(' · ');
}

export function describeHours(hoursPerWeek) {
  return hoursPerWeek
    ? t('collaborations:hoursPerWeek', { count: hoursPerWeek })
    : null;
}
