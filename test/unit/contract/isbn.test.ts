import { parseIsbn } from '@hushleaf/contract/isbn';
import { expect, test } from 'vitest';

test.each([
  ['9780141439518', '9780141439518'],
  ['978-0-14-143951-8', '9780141439518'],
  [' 0 14 143951 3 ', '9780141439518'],
  ['ISBN-10: 0141439513', '9780141439518'],
  ['isbn 978\u20110141439518', '9780141439518'],
  ['９７８０１４１４３９５１８', '9780141439518'],
  ['080442957x', '9780804429573'],
  ['9780141439519', null],
  ['0141439514', null],
  ['4006381333931', null],
  ['', null],
])('parseIsbn(%j) returns %j', (text, expected) => {
  expect(parseIsbn(text)).toBe(expected);
});
