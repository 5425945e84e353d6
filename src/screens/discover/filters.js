/** Each key is a query parameter of `GET /collaborations`. */
export const NO_FILTERS = {
  type: [],
  model: [],
  skill: [],
  remote: false,
  city: '',
  saved: false,
};

function isActive(value) {
  return Array.isArray(value) ? value.length > 0 : Boolean(value);
}

export function countActiveFilters(filters) {
  return Object.values(filters).flat().filter(Boolean).length;
}

/** Returns only the active parameters, so that the unfiltered list has one cache key. */
export function buildQueryParams(filters, q) {
  return Object.fromEntries(
    Object.entries({ ...filters, q }).filter(([, value]) => isActive(value)),
  );
}
