export function isRoleFull({ filled, seats }) {
  return filled >= seats;
}
