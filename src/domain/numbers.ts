export function clamp(value: number, min: number, max: number): number {
  return Math.min(max, Math.max(min, value));
}

const DIGIT_ZERO_CODES = [0x0660, 0x06f0, 0x0966];
const NON_LATIN_DIGIT_PATTERN = /[\u0660-\u0669\u06f0-\u06f9\u0966-\u096f]/g;

/** Converts full-width, Arabic-Indic, Persian and Devanagari digits to ASCII, and trims. */
export function normalizeDigits(text: string): string {
  return text
    .normalize('NFKC')
    .replace(NON_LATIN_DIGIT_PATTERN, (digit) => {
      const code = digit.charCodeAt(0);
      return String(code - Math.max(...DIGIT_ZERO_CODES.filter((zeroCode) => zeroCode <= code)));
    })
    .trim();
}

/** Parses a typed non-negative integer, with optional thousands separators. Returns null otherwise. */
export function parseWholeNumber(text: string): number | null {
  const digits = normalizeDigits(text);
  return /^(\d{1,9}|[1-9]\d{0,2}([,.'’ ]\d{3}){1,2})$/.test(digits)
    ? Number(digits.replace(/\D/g, ''))
    : null;
}

export function sumValues(values: number[]): number {
  return values.reduce((sum, value) => sum + value, 0);
}
