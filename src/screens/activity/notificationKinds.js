const openScreen = name => (navigation, notification) =>
  navigation.navigate(name, { collaborationId: notification.subjectId });

const openDetail = openScreen('CollaborationDetail');
const openWorkspace = openScreen('Workspace');

function openApplicants(navigation, { subjectId, roleId }) {
  navigation.navigate('Applicants', { collaborationId: subjectId, roleId });
}

function openThread(navigation, { subjectId }) {
  navigation.navigate('Thread', { threadId: subjectId });
}

function openHiddenPost(navigation, notification) {
  const openPost =
    notification.detail === 'collaboration' ? openDetail : openThread;
  openPost(navigation, notification);
}

function openOwnProfile(navigation) {
  navigation.popTo('Tabs', { screen: 'Profile' });
}

/**
 * Each value of `ENUMS.NotificationKind`: its tile, and what pressing it opens.
 * With `hasAvatar`, the actor's avatar replaces the tile.
 */
export const NOTIFICATION_KINDS = {
  application_received: { hasAvatar: true, openSubject: openApplicants },
  application_accepted: {
    icon: 'party-popper',
    tone: 'success',
    openSubject: openWorkspace,
  },
  application_declined: {
    icon: 'email-remove-outline',
    tone: 'neutral',
    openSubject: openDetail,
  },
  invited: { hasAvatar: true, openSubject: openDetail },
  removed: { icon: 'account-minus', tone: 'error', openSubject: openDetail },
  member_left: {
    icon: 'account-arrow-right',
    tone: 'neutral',
    openSubject: openDetail,
  },
  task_assigned: { hasAvatar: true, openSubject: openWorkspace },
  collaboration_started: {
    icon: 'play-circle',
    tone: 'primary',
    openSubject: openWorkspace,
  },
  collaboration_completed: {
    icon: 'trophy',
    tone: 'success',
    openSubject: openScreen('Completed'),
  },
  collaboration_cancelled: {
    icon: 'cancel',
    tone: 'error',
    openSubject: openDetail,
  },
  answer_posted: { hasAvatar: true, openSubject: openThread },
  answer_accepted: {
    icon: 'check-circle',
    tone: 'success',
    openSubject: openThread,
  },
  endorsed: {
    icon: 'check-decagram',
    tone: 'accent',
    openSubject: openOwnProfile,
  },
  post_hidden: {
    icon: 'eye-off',
    tone: 'warning',
    openSubject: openHiddenPost,
  },
};

/** Returns the i18next context that selects a variant of the kind's sentence. */
export function getTextContext({ kind, actor, detail }) {
  if (kind === 'post_hidden') {
    return detail;
  }
  return actor ? undefined : 'system';
}
