import { buildMember } from './members';

export function buildMatchReasons(overrides) {
  return {
    strength: 'good',
    skills: ['Figma'],
    interests: [],
    goals: [],
    sameCity: false,
    remote: true,
    ...overrides,
  };
}

export function buildCard(overrides) {
  return {
    id: 'clinics',
    title: 'Booking app for rural clinics',
    type: 'project',
    model: 'paid',
    status: 'open',
    need: 'Twelve clinics still book by phone.',
    topics: ['Health'],
    skills: ['Python', 'Figma'],
    remote: true,
    city: null,
    openSeats: 3,
    publishedAt: '2027-01-04T09:00:00Z',
    owner: buildMember(),
    isOwn: false,
    isPro: false,
    matchScore: 4,
    matchReasons: buildMatchReasons(),
    ...overrides,
  };
}

export function buildRecommendation(overrides) {
  return {
    id: 'bikes',
    role: {
      id: 'brand-designer',
      name: 'Brand designer',
      skills: ['Figma'],
      seats: 1,
      filled: 0,
      hoursPerWeek: 6,
    },
    collaboration: {
      id: 'bikes',
      title: 'E-bike repair marketplace',
      type: 'business',
      model: 'equity',
      status: 'open',
      remote: true,
      city: null,
      owner: buildMember(),
    },
    matchScore: 6,
    matchReasons: buildMatchReasons({ goals: ['start_business'] }),
    ...overrides,
  };
}
