// The icon and tone of each enum value. The labels are in locales/en/common.json.

export const TYPE_STYLES = {
  project: { icon: 'widgets', tone: 'primary' },
  business: { icon: 'rocket-launch', tone: 'accent' },
  career_growth: { icon: 'trending-up', tone: 'success' },
  research: { icon: 'flask-empty', tone: 'warning' },
};

export const MODEL_STYLES = {
  equity: { icon: 'chart-pie', tone: 'accent' },
  paid: { icon: 'cash-multiple', tone: 'primary' },
  revenue_share: { icon: 'chart-line-variant', tone: 'success' },
  volunteer: { icon: 'hand-heart', tone: 'error' },
  learning: { icon: 'school', tone: 'warning' },
};

export const STATUS_TONES = {
  draft: 'neutral',
  open: 'success',
  in_progress: 'primary',
  completed: 'accent',
  cancelled: 'error',
};
