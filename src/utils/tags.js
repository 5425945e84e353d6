import { collapseWhitespace, normalizeKey } from './text';

export const TAG_SEPARATORS = /[,;\n，、]/;

export function includesTag(tags, name) {
  return tags.some(tag => normalizeKey(tag) === normalizeKey(name));
}

/** Returns `tags` plus each new, non-blank name in the comma-separated `text`. */
export function appendTags(tags, text) {
  const result = [...tags];
  for (const name of text.split(TAG_SEPARATORS).map(collapseWhitespace)) {
    if (name && !includesTag(result, name)) {
      result.push(name);
    }
  }
  return result;
}
