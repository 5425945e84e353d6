import { buildMember } from './members';

export function buildDetailRole(overrides) {
  return {
    id: 'designer',
    name: 'Product designer',
    skills: ['Figma', 'Accessibility'],
    seats: 2,
    filled: 1,
    hoursPerWeek: null,
    application: null,
    isInvited: false,
    ...overrides,
  };
}

/** An open `CollaborationDetail`, as a visitor sees it. */
export function buildDetail(overrides) {
  return {
    id: 'clinics',
    ownerId: 'nadia',
    owner: buildMember(),
    ownerCompletedCount: 6,
    title: 'Booking app for rural clinics',
    type: 'project',
    need: 'Twelve clinics still book by phone.',
    topics: ['Health'],
    remote: true,
    city: null,
    model: 'paid',
    termsNote: null,
    startDate: '2027-02-01',
    targetEndDate: '2027-05-30',
    status: 'open',
    hidden: false,
    createdAt: '2027-01-04T09:00:00Z',
    updatedAt: '2027-01-04T09:00:00Z',
    publishedAt: '2027-01-04T09:00:00Z',
    startedAt: null,
    endedAt: null,
    roles: [buildDetailRole()],
    milestones: [],
    team: [],
    viewerRelation: 'visitor',
    isSaved: false,
    shareUrl: 'http://api.test/share/collaborations/clinics',
    matchReasons: {
      strength: 'good',
      skills: ['Figma'],
      interests: ['Health'],
      goals: [],
      sameCity: false,
      remote: true,
    },
    pendingApplicationCount: null,
    saveIds: null,
    ...overrides,
  };
}

export function buildOwnedDetail(overrides) {
  return buildDetail({
    viewerRelation: 'owner',
    pendingApplicationCount: 0,
    saveIds: [],
    ...overrides,
  });
}

export function buildMyCollaboration(overrides) {
  return {
    id: 'clinics',
    title: 'Booking app for rural clinics',
    type: 'project',
    model: 'paid',
    status: 'open',
    updatedAt: '2027-01-04T09:00:00Z',
    endedAt: null,
    roleName: null,
    seats: 5,
    filled: 2,
    teammates: [],
    pendingApplicationCount: 0,
    ...overrides,
    workspace: {
      taskCount: 0,
      doneTaskCount: 0,
      unreadCount: 0,
      nextMilestone: null,
      ...overrides?.workspace,
    },
  };
}
