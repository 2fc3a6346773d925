const MIN_OVERLAP_LENGTH = 20;

/** Returns the UTF-16 length of the first 20 code points of `text`, or Infinity if it has fewer. */
function getMinOverlapLength(text: string): number {
  let length = 0;
  for (let count = 0; count < MIN_OVERLAP_LENGTH; count++) {
    const codePoint = text.codePointAt(length);
    if (codePoint === undefined) return Infinity;
    length += codePoint > 0xffff ? 2 : 1;
  }
  return length;
}

/** Whether `text` contains `other` or ends with its first 20 or more code points. */
function containsStartOf(text: string, other: string): boolean {
  const head = other.slice(0, getMinOverlapLength(other));
  for (let index = text.indexOf(head); index >= 0; index = text.indexOf(head, index + 1)) {
    const overlap = text.slice(index, index + other.length);
    if (overlap === other.slice(0, overlap.length)) return true;
  }
  return false;
}

export function doTextsOverlap(left: string, right: string): boolean {
  return containsStartOf(left, right) || containsStartOf(right, left);
}

/**
 * Returns a search for those of `texts` that `containsStartOf` accepts for a given text. It narrows
 * a sorted list for each suffix, so its cost is logarithmic in the number of texts.
 */
export function createOverlapSearch(texts: Iterable<string>): (text: string) => Set<string> {
  const sortedTexts = [...texts].sort();

  function findLowerBound(low: number, high: number, depth: number, code: number): number {
    while (low < high) {
      const middle = (low + high) >>> 1;
      if ((sortedTexts[middle] ?? '').charCodeAt(depth) < code) low = middle + 1;
      else high = middle;
    }
    return low;
  }

  return (text) => {
    const matches = new Set<string>();
    for (let offset = 0; offset < text.length; offset++) {
      // The texts from `low` to `high` start with the `depth` characters at `offset`.
      for (let depth = 0, low = 0, high = sortedTexts.length; low < high; depth++) {
        const shortest = sortedTexts[low];
        if (shortest?.length === depth) {
          matches.add(shortest);
          low++;
        }
        if (offset + depth === text.length) {
          if (depth < getMinOverlapLength(text.slice(offset))) break;
          sortedTexts.slice(low, high).forEach((match) => matches.add(match));
          break;
        }
        const code = text.charCodeAt(offset + depth);
        low = findLowerBound(low, high, depth, code);
        high = findLowerBound(low, high, depth, code + 1);
      }
    }
    return matches;
  };
}
