export function collapseWhitespace(text: string): string {
  // A single space is not matched, so text that is already collapsed is not copied.
  return text.replace(/\s{2,}|[^\S ]/g, ' ').trim();
}

/** Removes the high surrogate that ends `text` if truncation has split a surrogate pair. */
export function removeSplitSurrogate(text: string): string {
  return text.replace(/[\ud800-\udbff]$/, '');
}

/**
 * Returns at most `maxLength` UTF-16 code units of `text` from `start`, with an ellipsis at each
 * cut. It never splits a surrogate pair.
 */
export function sliceExcerpt(text: string, start: number, maxLength: number): string {
  const rest = start > 0 ? `…${text.slice(start).replace(/^[\udc00-\udfff]?\s*/, '')}` : text;
  if (rest.length <= maxLength) return rest;
  return `${removeSplitSurrogate(rest.slice(0, maxLength - 1))}…`;
}

/** 32-bit FNV-1a hash of the UTF-16 code units of `text`. */
export function hashText(text: string): number {
  let hash = 0x811c9dc5;
  for (let index = 0; index < text.length; index++) {
    hash = Math.imul(hash ^ text.charCodeAt(index), 0x01000193);
  }
  return hash >>> 0;
}
