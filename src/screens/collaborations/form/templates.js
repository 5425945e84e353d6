import { t } from 'i18next';
import moment from 'moment';
import { CALENDAR_DATE_FORMAT, getToday } from '../../../utils/dates';
import { createMilestone, createRole } from './formValues';

const START_DELAY_WEEKS = 2;

// The names of the roles and milestones are in locales/en/collaborations.json.
const TEMPLATES = {
  project: { model: 'paid', weekCount: 12 },
  business: { model: 'equity', weekCount: 24 },
  career_growth: { model: 'learning', weekCount: 6 },
  research: { model: 'volunteer', weekCount: 20 },
};

function addToDate(date, amount, unit) {
  return moment(date).add(amount, unit).format(CALENDAR_DATE_FORMAT);
}

/** Returns `{name, roles, milestones}`. */
export function getTemplateContent(type) {
  return t(`collaborations:templates.${type}`, { returnObjects: true });
}

/** Spaces the due dates evenly, with the last on `targetEndDate`. Done milestones keep theirs. */
export function spreadMilestones({ milestones, startDate, targetEndDate }) {
  const dayCount = moment(targetEndDate).diff(startDate, 'days');
  return milestones.map((milestone, index) => {
    const dayOffset = Math.round((dayCount * (index + 1)) / milestones.length);
    return milestone.done
      ? milestone
      : { ...milestone, dueDate: addToDate(startDate, dayOffset, 'days') };
  });
}

/** Returns the values that the template of `values.type` sets. A chosen model or date is kept. */
export function buildTemplateValues(values) {
  const { model, weekCount } = TEMPLATES[values.type];
  const content = getTemplateContent(values.type);
  const startDate =
    values.startDate ?? addToDate(getToday(), START_DELAY_WEEKS, 'weeks');
  const targetEndDate =
    values.targetEndDate ?? addToDate(startDate, weekCount, 'weeks');
  const milestones = content.milestones.map(title =>
    createMilestone({ title }),
  );
  return {
    model: values.model ?? model,
    startDate,
    targetEndDate,
    roles: content.roles.map(createRole),
    milestones: spreadMilestones({ milestones, startDate, targetEndDate }),
  };
}
