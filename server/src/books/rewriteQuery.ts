import { getMainTitle, splitWords } from '../catalog/searchText';

const UNITS = 'one two three four five six seven eight nine'.split(' ');
const TEENS =
  'ten eleven twelve thirteen fourteen fifteen sixteen seventeen eighteen nineteen'.split(' ');
const TENS = 'twenty thirty forty fifty sixty seventy eighty ninety'.split(' ');
const ORDINALS =
  'first second third fourth fifth sixth seventh eighth ninth tenth eleventh twelfth thirteenth'.split(
    ' ',
  );
/** The names of 1 to 99. */
const CARDINALS = [
  ...UNITS,
  ...TEENS,
  ...TENS.flatMap((ten) => [ten, ...UNITS.map((unit) => `${ten} ${unit}`)]),
];

/** Maps a number in digits to its English name, and the name to the digits. */
const NUMBER_SPELLINGS = new Map<string, string>();
function addSpellings(digits: string, name: string): void {
  NUMBER_SPELLINGS.set(digits, name).set(name, digits);
}
CARDINALS.forEach((name, index) => {
  addSpellings(`${index + 1}`, name);
  if (index < UNITS.length) addSpellings(`${index + 1}00`, `${name} hundred`);
  // splitWords() turns "20,000" into two words.
  addSpellings(`${index + 1} 000`, `${name} thousand`);
  addSpellings(`${index + 1}000`, `${name} thousand`);
});
ORDINALS.forEach((name, index) =>
  addSpellings(`${index + 1}${['st', 'nd', 'rd'][index] ?? 'th'}`, name),
);

const NUMBER_PATTERN = new RegExp(
  String.raw`(?<!\S)(?:${[...NUMBER_SPELLINGS.keys()].sort((left, right) => right.length - left.length).join('|')})(?!\S)`,
  'g',
);
const DESCRIPTOR_PATTERN =
  /^(?:books?|novels?) by | (?:(?:audio|e)?books?|novels?|series|trilogy|vol|volume)(?: \d+)?$/g;

/** Writes numbers in digits as words, and numbers in words as digits. */
export function respellNumbers(words: string[]): string[] {
  return words
    .join(' ')
    .replace(NUMBER_PATTERN, (spelling) => NUMBER_SPELLINGS.get(spelling) ?? spelling)
    .split(' ');
}

/** Returns the words of `query` without a subtitle, a series in brackets, "books by" or "book 2". */
export function listCoreWords(query: string): string[] {
  return splitWords(getMainTitle(query)).join(' ').replace(DESCRIPTOR_PATTERN, '').split(' ');
}
