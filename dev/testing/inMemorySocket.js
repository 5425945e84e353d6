export function createInMemorySocket() {
  return {};
}
