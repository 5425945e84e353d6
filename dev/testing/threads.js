import { buildMember } from './members';

function buildPost(overrides) {
  return {
    author: buildMember(),
    upvotes: 4,
    isUpvoted: false,
    hidden: false,
    removed: false,
    createdAt: '2026-01-05T09:00:00Z',
    editedAt: null,
    ...overrides,
  };
}

export function buildThread(overrides) {
  return buildPost({
    id: 'equity',
    kind: 'question',
    title: 'How do you split equity?',
    body: 'A developer wants to join.',
    tags: ['Founders'],
    answerCount: 0,
    acceptedAnswerId: null,
    hasOtherAnswers: false,
    ...overrides,
  });
}

export function buildAnswer(overrides) {
  return buildPost({
    id: 'vesting',
    threadId: 'equity',
    body: 'Use vesting.',
    isAccepted: false,
    ...overrides,
  });
}

export function buildQueueItem(overrides) {
  const createdAt = '2026-01-05T09:00:00Z';
  const reporter = buildMember({ id: 'jun', displayName: 'Jun Watanabe' });
  return {
    targetType: 'answer',
    targetId: 'vesting',
    author: buildMember(),
    postedAt: createdAt,
    versions: [{ title: null, body: 'Buy my course.' }],
    parentId: 'equity',
    parentTitle: 'How do you split equity?',
    context: [{ author: reporter, body: 'A developer wants to join.' }],
    hidden: false,
    isDeleted: false,
    upheldItemCount: 0,
    reports: [{ id: 'report', reporter, reason: 'Spam', createdAt }],
    ...overrides,
  };
}
