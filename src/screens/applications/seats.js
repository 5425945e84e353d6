export function isRoleFull({ filled, seats }) {
  return filled >= seats;
}

export function isRecruiting({ status }) {
  return status === 'open' || status === 'in_progress';
}
