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

export function getFirstName(name) {
  return name.split(' ')[0];
}
