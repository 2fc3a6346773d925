import { isWithinOneEdit } from '@hushleaf/server/books/isWithinOneEdit';
import fc from 'fast-check';
import { expect, it } from 'vitest';

it('isWithinOneEdit agrees with an enumeration of edits', () => {
  const word = fc.string({ unit: fc.constantFrom('a', 'b'), maxLength: 4 });
  fc.assert(
    fc.property(word, word, (left, right) => {
      const edits = [...`${left} `].flatMap((_, index) => {
        const [head, tail] = [left.slice(0, index), left.slice(index)];
        return ['', 'a', 'b']
          .flatMap((letter) => [head + letter + tail, head + letter + tail.slice(1)])
          .concat(head + tail.charAt(1) + tail.charAt(0) + tail.slice(2));
      });
      expect(isWithinOneEdit(left, right)).toBe(edits.includes(right));
    }),
    { seed: 1, numRuns: 1000 },
  );
});
