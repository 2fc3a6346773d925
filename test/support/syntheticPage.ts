const IMAGE_SIZE = 4000;
const TEXT_HEIGHT = 30;
const LINE_HEIGHT = 40;

/** Returns the image position of a point of the unrotated page. */
export function toImagePosition(x, y, degrees) {
  const radians = (degrees * Math.PI) / 180;
  return {
    x: IMAGE_SIZE / 2 + x * Math.cos(radians) - y * Math.sin(radians),
    y: IMAGE_SIZE / 2 + x * Math.sin(radians) + y * Math.cos(radians),
  };
}

/**
 * Lays out monospaced `lines` as a recognizer reports them. A printed line is split at each run of
 * spaces and where `isSplit` says so. `getSortKey` orders the parts; `getOffsetY` distorts the page.
 */
export function createSyntheticPage(
  lines,
  {
    degrees = 0,
    characterWidth = 15,
    isRightToLeft = false,
    isSplit = (_wordIndex) => false,
    getSortKey = (fragmentIndex) => fragmentIndex,
    getOffsetY = (_x, _wordIndex) => 0,
  } = {},
) {
  const cosine = Math.abs(Math.cos((degrees * Math.PI) / 180));
  const sine = Math.abs(Math.sin((degrees * Math.PI) / 180));
  const fragments = [];
  let wordIndex = 0;
  lines.forEach((line, row) => {
    let previousEnd = -Infinity;
    for (const { 0: text, index } of line.matchAll(/\S+/g)) {
      if (index - previousEnd > 1 || isSplit(wordIndex)) {
        fragments.push({ sortKey: getSortKey(fragments.length), words: [] });
      }
      previousEnd = index + text.length;
      const length = text.length * characterWidth;
      const x = (index * characterWidth + length / 2) * (isRightToLeft ? -1 : 1);
      const center = toImagePosition(x, row * LINE_HEIGHT + getOffsetY(x, wordIndex++), degrees);
      const width = length * cosine + TEXT_HEIGHT * sine;
      const height = length * sine + TEXT_HEIGHT * cosine;
      fragments.at(-1).words.push({
        text,
        x: (center.x - width / 2) / IMAGE_SIZE,
        y: (center.y - height / 2) / IMAGE_SIZE,
        width: width / IMAGE_SIZE,
        height: height / IMAGE_SIZE,
      });
    }
  });
  const words = fragments
    .sort((first, second) => first.sortKey - second.sortKey)
    .flatMap((fragment, lineIndex) => fragment.words.map((word) => ({ ...word, lineIndex })));
  return { width: IMAGE_SIZE, height: IMAGE_SIZE, words };
}
