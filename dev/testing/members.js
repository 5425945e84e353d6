export function buildMember(overrides) {
  return {
    id: 'nadia',
    displayName: 'Nadia Okafor',
    avatarUrl: null,
    trustScore: 412,
    isDeleted: false,
    ...overrides,
  };
}

export function buildOwnMember(overrides) {
  return {
    ...buildMember({
      id: 'maya',
      displayName: 'Maya Lindqvist',
      trustScore: 286,
    }),
    email: 'maya@example.com',
    headline: 'Product designer',
    bio: '',
    skills: ['Figma', 'UX research'],
    interests: ['Health'],
    goals: [],
    city: 'Malmö',
    lat: null,
    lng: null,
    locationSharing: false,
    emailNotifications: true,
    privacy: {
      headline: 'members',
      bio: 'members',
      city: 'members',
      skills: 'members',
      collaborations: 'members',
      endorsements: 'members',
    },
    plan: 'free',
    planExpiresAt: null,
    hasPassword: true,
    isOnboarded: true,
    isModerator: false,
    createdAt: '2026-01-05T09:00:00Z',
    ...overrides,
  };
}
