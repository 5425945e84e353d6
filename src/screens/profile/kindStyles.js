/** The icon and tone of each `TrustEventKind`. */
export const KIND_STYLES = {
  collab_completed: { icon: 'flag-checkered', tone: 'primary' },
  task_done: { icon: 'checkbox-marked-outline', tone: 'primary' },
  answer_accepted: { icon: 'check-circle', tone: 'success' },
  upvote_received: { icon: 'arrow-up-bold', tone: 'warning' },
  endorsement: { icon: 'check-decagram', tone: 'accent' },
  report_upheld: { icon: 'flag', tone: 'error' },
};
