const ISBN_13_PATTERN = /^97[89]\d{10}$/;
const ISBN_10_PATTERN = /^\d{9}[\dX]$/;
const LABEL_PATTERN = /^\s*ISBN(?:[- ]?1[03](?=[:\s]))?:?/;
const SEPARATOR_PATTERN = /[\s\u200b-\u2015\u2212-]/g;

function computeIsbn13CheckDigit(digits: string): string {
  let sum = 0;
  for (let index = 0; index < 12; index++) sum += Number(digits[index]) * (index % 2 ? 3 : 1);
  return String((10 - (sum % 10)) % 10);
}

function computeIsbn10CheckDigit(digits: string): string {
  let sum = 0;
  for (let index = 0; index < 9; index++) sum += Number(digits[index]) * (index + 1);
  return '0123456789X'.charAt(sum % 11);
}

function isValidIsbn10(value: string): boolean {
  return ISBN_10_PATTERN.test(value) && computeIsbn10CheckDigit(value) === value[9];
}

/** Whether `value` is exactly 13 digits with a Bookland prefix and a correct check digit. */
export function isValidIsbn13(value: string): boolean {
  return ISBN_13_PATTERN.test(value) && computeIsbn13CheckDigit(value) === value[12];
}

/**
 * Converts an ISBN-10 or ISBN-13, with optional "ISBN" label, spaces and hyphens, to 13 digits.
 * Returns null if `text` is not a valid ISBN.
 */
export function parseIsbn(text: string): string | null {
  const value = text
    .normalize('NFKC')
    .toUpperCase()
    .replace(LABEL_PATTERN, '')
    .replace(SEPARATOR_PATTERN, '');
  if (isValidIsbn13(value)) return value;
  if (!isValidIsbn10(value)) return null;
  const prefix = `978${value.slice(0, 9)}`;
  return prefix + computeIsbn13CheckDigit(prefix);
}

/** Returns null if `isbn13` does not start with 978, the only prefix that has an ISBN-10 form. */
export function toIsbn10(isbn13: string): string | null {
  if (!isbn13.startsWith('978')) return null;
  const digits = isbn13.slice(3, 12);
  return digits + computeIsbn10CheckDigit(digits);
}
