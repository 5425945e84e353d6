import { buildMember, buildOwnMember } from './members';

export const WORKSPACE_ID = 'heat-study';
export const WORKSPACE_PATH = `collaborations/${WORKSPACE_ID}/workspace`;

export function buildWorkspace(overrides) {
  return {
    id: WORKSPACE_ID,
    title: 'Urban heat study',
    type: 'research',
    model: 'volunteer',
    status: 'in_progress',
    ownerId: 'nadia',
    targetEndDate: '2026-06-30',
    isReadOnly: false,
    lastReadSequence: 0,
    unreadCount: 0,
    ...overrides,
  };
}

export function buildTeammate(overrides) {
  return {
    member: buildMember(),
    isOwner: false,
    roleName: 'Researcher',
    responsibilities: null,
    joinedAt: '2026-01-05T09:00:00Z',
    openTaskCount: 0,
    doneTaskCount: 0,
    ...overrides,
  };
}

/** Nadia and Maya, the signed-in member. `ownerId` names one of them. */
export function buildTeam(ownerId = 'nadia') {
  return [buildMember(), buildOwnMember()].map(member =>
    member.id === ownerId
      ? buildTeammate({ member, isOwner: true, roleName: null })
      : buildTeammate({ member }),
  );
}

export function buildTask({ title, assignee = null, ...overrides }) {
  return {
    id: `task:${title}`,
    collaborationId: WORKSPACE_ID,
    clientId: `client:${title}`,
    title,
    assigneeId: assignee?.id ?? null,
    assignee,
    dueDate: null,
    state: 'todo',
    version: 1,
    createdAt: '2026-01-05T09:00:00Z',
    isDeleted: false,
    ...overrides,
  };
}

export function buildMessage({
  sequence,
  author = buildMember(),
  ...overrides
}) {
  return {
    id: `message-${sequence}`,
    collaborationId: WORKSPACE_ID,
    clientId: `client-${sequence}`,
    sequence,
    authorId: author.id,
    author,
    body: `Message ${sequence}`,
    sentAt: '2026-01-05T09:00:00Z',
    isDeleted: false,
    ...overrides,
  };
}

export function buildMilestone({ title, ...overrides }) {
  return {
    id: `milestone:${title}`,
    collaborationId: WORKSPACE_ID,
    title,
    dueDate: '2026-03-12',
    done: false,
    ...overrides,
  };
}

/** The server state of a workspace that the signed-in member owns. */
export function buildOwnedState(workspaceOverrides) {
  return {
    workspace: buildWorkspace({ ownerId: 'maya', ...workspaceOverrides }),
    team: buildTeam('maya'),
  };
}

/** Returns server state with one message for each of `messages`, read unless `overview` says otherwise. */
export function buildDiscussionState(messages, overview) {
  return {
    messages: messages.map((fields, index) =>
      buildMessage({ sequence: index + 1, ...fields }),
    ),
    workspace: buildWorkspace({
      lastReadSequence: messages.length,
      ...overview,
    }),
  };
}
