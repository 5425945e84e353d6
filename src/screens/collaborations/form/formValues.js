import { createUuid } from '../../../utils/uuid';

/** A new row's `id` keys it in the form, and the server derives the stored id from it. */
export function createRole({
  id = createUuid(),
  name = '',
  skills = [],
  seats = 1,
  filled = 0,
  hoursPerWeek,
} = {}) {
  return {
    id,
    name,
    skills,
    seats,
    filled,
    hoursPerWeek: String(hoursPerWeek ?? ''),
  };
}

export function createMilestone(fields) {
  return { id: createUuid(), title: '', dueDate: null, done: false, ...fields };
}

export function isBlankRole({ name, skills, hoursPerWeek }) {
  return !name.trim() && skills.length === 0 && !hoursPerWeek.trim();
}

export function isBlankMilestone({ title, dueDate }) {
  return !title.trim() && !dueDate;
}

/** `collaboration` holds any fields of a `CollaborationDetail`. */
export function convertToFormValues(collaboration) {
  return {
    title: collaboration.title ?? '',
    type: collaboration.type ?? null,
    need: collaboration.need ?? '',
    topics: collaboration.topics ?? [],
    remote: collaboration.remote ?? true,
    city: collaboration.city ?? '',
    roles: (collaboration.roles ?? []).map(createRole),
    model: collaboration.model ?? null,
    termsNote: collaboration.termsNote ?? '',
    startDate: collaboration.startDate ?? null,
    targetEndDate: collaboration.targetEndDate ?? null,
    milestones: (collaboration.milestones ?? []).map(createMilestone),
  };
}

function convertToRoleInput({ id, name, skills, seats, hoursPerWeek }) {
  return {
    id,
    name,
    skills,
    seats,
    hoursPerWeek: Number(hoursPerWeek) || null,
  };
}

function convertToPlannedMilestone({ id, title, dueDate }) {
  return { id, title, dueDate };
}

/** `values` holds any fields of the form, and `base` the lists that its lists were edited from. */
export function convertToRequestBody(values, base = {}) {
  return {
    ...values,
    roles: values.roles?.map(convertToRoleInput),
    baseRoles: base.roles?.map(convertToRoleInput),
    milestones: values.milestones?.map(convertToPlannedMilestone),
    baseMilestones: base.milestones?.map(convertToPlannedMilestone),
  };
}

/** Returns the entries of `values` that differ from `savedValues`. */
function pickChanges(values, savedValues) {
  return Object.fromEntries(
    Object.entries(values).filter(
      ([name, value]) =>
        JSON.stringify(value) !== JSON.stringify(savedValues[name]),
    ),
  );
}

/**
 * Returns `{changes, base}`: the changed fields, and each changed list as it was before the edit.
 * The server applies only a list's differences from its base, which keeps concurrent changes.
 */
export function describeEdit(values, saved) {
  // With an unconfirmed save, the server holds either version.
  const changes = {
    ...pickChanges(values, saved.values),
    ...pickChanges(values, {
      ...saved.values,
      ...saved.unconfirmedSave?.changes,
    }),
  };
  const getBase = name =>
    changes[name] && (saved.restoredBase?.[name] ?? saved.values[name]);
  return {
    changes,
    base: { roles: getBase('roles'), milestones: getBase('milestones') },
  };
}

export function setFormValues(form, values) {
  form.batch(() => {
    Object.entries(values).forEach(([name, value]) => form.change(name, value));
  });
}
