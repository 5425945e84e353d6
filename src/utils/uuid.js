/** Returns a version 4 UUID for use as a client id. It is not a secret. */
export function createUuid() {
  const pickCharacter = characters =>
    characters[Math.floor(Math.random() * characters.length)];
  return 'xxxxxxxx-xxxx-4xxx-yxxx-xxxxxxxxxxxx'
    .replace(/x/g, () => pickCharacter('0123456789abcdef'))
    .replace('y', () => pickCharacter('89ab'));
}
