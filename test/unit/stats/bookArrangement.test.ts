import { describe, expect, test } from 'vitest';
import { arrangeShelves, arrangeStacks, ARTWORK_AREA } from '@/domain/share/bookArrangement';
import { MAX_SHARED_BOOKS } from '@/domain/share/shareImage';

const TOLERANCE = 1e-6;

const createBook = (title, index = 0) => ({
  id: `book-${index}`,
  title,
  authors: ['Jane Austen'],
  spineColor: '#8a2b3a',
  pageCount: (index * 397) % 1_500 || null,
  audioMinutes: null,
});

describe.each([
  { name: 'shelves', arrangeBooks: arrangeShelves, isHorizontal: false },
  { name: 'stacks', arrangeBooks: arrangeStacks, isHorizontal: true },
])('$name', ({ arrangeBooks, isHorizontal }) => {
  test.each([1, 2, 7, 12, 13, 57, 200, MAX_SHARED_BOOKS])(
    'hold %i books in order, inside the image and with no overlap',
    (bookCount) => {
      const titles = Array.from({ length: bookCount }, (_, index) => `Emma ${index}`);
      const { scale, spines, boardTops, boardHeight } = arrangeBooks(titles.map(createBook));
      expect(spines.map((spine) => spine.title)).toEqual(titles);
      expect((boardTops.at(-1) + boardHeight) * scale).toBeLessThan(
        ARTWORK_AREA.height + TOLERANCE,
      );

      const frames = spines.map(({ x, y, width, height }) => ({
        x,
        y,
        right: x + (isHorizontal ? height : width),
        bottom: y + (isHorizontal ? width : height),
      }));
      const isOutside = ({ x, y, right, bottom }) =>
        x < 0 || y < 0 || right * scale > ARTWORK_AREA.width || bottom > boardTops.at(-1);
      const hasOverlap = (frame) =>
        frames.some(
          (other) =>
            other !== frame &&
            other.x < frame.right &&
            frame.x < other.right &&
            other.y < frame.bottom &&
            frame.y < other.bottom,
        );
      expect(frames.filter((frame) => isOutside(frame) || hasOverlap(frame))).toEqual([]);
    },
  );

  test.each([
    'The Life and Strange Surprizing Adventures of Robinson Crusoe of York who lived all alone',
    '吾輩は猫である名前はまだ無いどこで生れたかとんと見当がつかぬ何でも薄暗い所で',
  ])('truncate “%s” with an ellipsis and omit the author', (title) => {
    const [spine] = arrangeBooks([createBook(title)]).spines;
    expect(spine).toMatchObject({ title: expect.stringMatching(/^.{10,}…$/), surname: '' });
    expect(title).toContain(spine.title.slice(0, -1));
  });
});
