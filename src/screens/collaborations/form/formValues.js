import { createUuid } from '../../../utils/uuid';

/** A new row's `id` only keys it in the form. The server assigns the stored id. */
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

/** `values` holds any fields of the form. */
export function convertToRequestBody({ roles, milestones, ...values }) {
  return {
    ...values,
    roles: roles?.map(({ id, name, skills, seats, hoursPerWeek }) => ({
      id,
      name,
      skills,
      seats,
      hoursPerWeek: Number(hoursPerWeek) || null,
    })),
    milestones: milestones?.map(({ id, title, dueDate }) => ({
      id,
      title,
      dueDate,
    })),
  };
}

/** Returns the entries of `values` that differ from `savedValues`. */
export function pickChanges(values, savedValues) {
  return Object.fromEntries(
    Object.entries(values).filter(
      ([name, value]) =>
        JSON.stringify(value) !== JSON.stringify(savedValues[name]),
    ),
  );
}

export function setFormValues(form, values) {
  form.batch(() => {
    Object.entries(values).forEach(([name, value]) => form.change(name, value));
  });
}
