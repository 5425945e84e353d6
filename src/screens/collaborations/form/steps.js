import { NeedFields } from './NeedFields';
import { RoleFields } from './RoleFields';
import { TermsFields } from './TermsFields';
import { TimelineFields } from './TimelineFields';

export const STEPS = [
  {
    name: 'Need',
    Fields: NeedFields,
    fieldNames: ['type', 'title', 'need', 'topics', 'remote', 'city'],
  },
  { name: 'Roles', Fields: RoleFields, fieldNames: ['roles'] },
  { name: 'Terms', Fields: TermsFields, fieldNames: ['model', 'termsNote'] },
  {
    name: 'Timeline',
    Fields: TimelineFields,
    fieldNames: ['startDate', 'targetEndDate', 'milestones'],
  },
];

/** Returns the index of the first step with an error in final-form's state, or -1. */
export function findInvalidStepIndex({ errors, submitErrors }) {
  return STEPS.findIndex(step =>
    step.fieldNames.some(name => errors?.[name] || submitErrors?.[name]),
  );
}
