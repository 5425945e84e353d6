/** Counts code points, as the server does. `String.length` counts UTF-16 units. */
export function countCharacters(text) {
  return [...text].length;
}

export function collapseWhitespace(text) {
  return text.trim().replace(/\s+/g, ' ');
}

/** Approximates the server's tag key, to catch duplicates before they are sent. */
export function normalizeKey(text) {
  return collapseWhitespace(text)
    .normalize('NFKD')
    .toLowerCase()
    .replace(/([a-z])[\u0300-\u036f]+/g, '$1');
}

export function getInitials(name) {
  const words = collapseWhitespace(name).split(' ');
  const outerWords =
    words.length > 1 ? [words[0], words[words.length - 1]] : words;
  return outerWords
    .map(word => [...word][0])
    .join('')
    .toUpperCase();
}

/** Returns the member's first name, or the whole placeholder name of a deleted member. */
export function getShortName({ displayName, isDeleted }) {
  return isDeleted ? displayName : displayName.split(' ')[0];
}
