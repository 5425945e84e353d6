import moment from 'moment';
import { buildMember } from './members';

const HISTORY_DAY_COUNT = 90;

export function buildMemberDetail(overrides) {
  return {
    ...buildMember(),
    headline: 'Founder',
    bio: 'Twelve years on rural wards.',
    city: 'Lagos',
    skills: ['Nursing', 'Fundraising'],
    shareUrl: 'https://teamwright.test/p/nadia',
    isBlocked: false,
    ...overrides,
  };
}

/** The history is flat at `firstScore` until its last day. */
export function buildTrustSummary({
  firstScore = 120,
  trustScore = 286,
  ...overrides
} = {}) {
  return {
    trustScore,
    maxScore: 1000,
    history: Array.from({ length: HISTORY_DAY_COUNT }, (_, index) => ({
      date: moment('2026-10-13').add(index, 'days').format('YYYY-MM-DD'),
      score: index === HISTORY_DAY_COUNT - 1 ? trustScore : firstScore,
    })),
    pointsByKind: [
      { kind: 'collab_completed', pointsPerEvent: 40, cap: null, points: 160 },
      { kind: 'task_done', pointsPerEvent: 2, cap: 20, points: 36 },
      { kind: 'answer_accepted', pointsPerEvent: 10, cap: null, points: 90 },
    ],
    completedCount: 4,
    teammateCount: 11,
    acceptedAnswerCount: 9,
    endorsementCount: 5,
    endorsedSkills: [{ skill: 'Nursing', count: 5 }],
    rolesHeld: [{ name: 'Coordinator', count: 2 }],
    ...overrides,
  };
}

export function buildTeammate(overrides) {
  return {
    member: buildMember(),
    roleName: 'Coordinator',
    doneTaskCount: 5,
    suggestedSkills: ['Nursing', 'Fundraising'],
    endorsedSkill: null,
    ...overrides,
  };
}

export function buildCompletion(overrides) {
  return {
    title: 'Urban heat study',
    completionPoints: 40,
    endorsementPoints: 5,
    isSeen: true,
    teammates: [buildTeammate()],
    ...overrides,
  };
}
