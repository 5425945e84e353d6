import { buildMember } from './members';

export function buildRoleSummary(overrides) {
  return {
    id: 'designer',
    name: 'Product designer',
    skills: ['Figma', 'UX research', 'Accessibility'],
    seats: 2,
    filled: 0,
    hoursPerWeek: null,
    ...overrides,
  };
}

function buildRoleReference({ role = buildRoleSummary(), ...overrides } = {}) {
  return {
    roleId: role.id,
    role,
    collaboration: {
      id: 'clinics',
      title: 'Booking app for rural clinics',
      type: 'project',
      model: 'paid',
      status: 'open',
    },
    createdAt: '2026-01-05T09:00:00Z',
    ...overrides,
  };
}

function buildApplication(overrides) {
  return buildRoleReference({
    id: 'application',
    collaborationId: 'clinics',
    pitch: 'I designed the intake flow for a telehealth service.',
    status: 'pending',
    declineNote: null,
    decidedAt: null,
    ...overrides,
  });
}

export function buildOwnApplication(overrides) {
  return buildApplication({ owner: buildMember(), ...overrides });
}

export function buildInvitation(overrides) {
  return buildRoleReference({
    id: 'invitation',
    owner: buildMember(),
    ...overrides,
  });
}

export function buildApplicant(overrides) {
  return buildMember({
    id: 'tomas',
    displayName: 'Tomás Rivera',
    trustScore: 22,
    headline: 'Design student',
    skills: ['Figma', 'Illustration'],
    ...overrides,
  });
}

export function buildReceivedApplication(overrides) {
  return buildApplication({
    applicant: buildApplicant(),
    matchedSkills: ['Figma'],
    trackRecord: {
      completedCount: 4,
      endorsementCount: 9,
      acceptedAnswerCount: 0,
      endorsedSkills: [{ skill: 'Figma', count: 4 }],
    },
    ...overrides,
  });
}

export function buildStaffing(overrides) {
  return {
    title: 'Booking app for rural clinics',
    status: 'open',
    roles: [buildRoleSummary()],
    ...overrides,
  };
}
