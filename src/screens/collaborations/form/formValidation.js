import { t } from 'i18next';
import { LIMITS } from '../../../constants/api';
import { validateTags, validateText } from '../../../utils/validation';

/** The fields that a draft can omit and a published collaboration cannot. */
export const REQUIRED_FIELDS = [
  'type',
  'need',
  'roles',
  'model',
  'startDate',
  'targetEndDate',
];

export function listMissingFields(values) {
  return REQUIRED_FIELDS.filter(name => {
    const value = values[name];
    return Array.isArray(value) ? value.length === 0 : !value?.trim();
  });
}

function omitIfValid(errors) {
  return Object.values(errors).some(Boolean) ? errors : undefined;
}

function validateHours(text) {
  const { minimum, maximum } = LIMITS.RoleInput.hoursPerWeek;
  const hours = /^\d+$/.test(text) ? Number(text) : NaN;
  return text === '' || (hours >= minimum && hours <= maximum)
    ? undefined
    : t('collaborations:form.errors.hours', { minimum, maximum });
}

/** Returns the errors by field, or undefined for a valid role. */
export function validateRole({ name, skills, hoursPerWeek }) {
  return omitIfValid({
    name: validateText(name.trim(), LIMITS.RoleInput.name),
    skills: validateTags(skills, LIMITS.RoleInput.skills),
    hoursPerWeek: validateHours(hoursPerWeek.trim()),
  });
}

export function validateMilestone({ title, dueDate }) {
  return omitIfValid({
    title: validateText(title.trim(), LIMITS.PlannedMilestone.title),
    dueDate: dueDate ? undefined : t('collaborations:form.errors.dueDate'),
  });
}

function validateRows(rows, validateRow) {
  return omitIfValid(rows.map(validateRow));
}

/** Returns the errors of `fieldNames`. Only `requiredNames` may not be empty. */
export function validateValues(values, { fieldNames, requiredNames }) {
  const { startDate, targetEndDate } = values;
  const errors = {
    roles: validateRows(values.roles, validateRole),
    milestones: validateRows(values.milestones, validateMilestone),
  };
  if (startDate && targetEndDate && targetEndDate < startDate) {
    errors.targetEndDate = t('collaborations:form.errors.dateOrder');
  }
  for (const name of listMissingFields(values)) {
    if (requiredNames.includes(name)) {
      errors[name] = t(`collaborations:form.errors.${name}`);
    }
  }
  return Object.fromEntries(fieldNames.map(name => [name, errors[name]]));
}
