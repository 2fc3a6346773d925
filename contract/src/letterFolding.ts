/** Letters that NFKD does not decompose, and letter variants that typists interchange. */
const LETTER_REPLACEMENTS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ð: 'd',
  þ: 'th',
  ħ: 'h',
  ı: 'i',
  ς: 'σ',
  '\u0649': '\u064a', // alef maksura to yeh
  '\u06cc': '\u064a', // Farsi yeh to yeh
  '\u06a9': '\u0643', // keheh to kaf
  '\u0629': '\u0647', // teh marbuta to heh
  '\u0671': '\u0627', // alef wasla to alef
  '\u0901': '\u0902', // candrabindu to anusvara
  '&': ' and ',
};
const REPLACED_LETTER_PATTERN = new RegExp(Object.keys(LETTER_REPLACEMENTS).join('|'), 'g');

/**
 * Folds the letter variants of lowercase, NFKD-normalized `text`. The catalogue and the app's search
 * keys store its output, so a change needs a catalogue import and a database migration.
 */
export function foldLetters(text: string): string {
  return text.replace(REPLACED_LETTER_PATTERN, (letter) => LETTER_REPLACEMENTS[letter] ?? letter);
}
