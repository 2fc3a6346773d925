import { AppError } from '../appError';

/**
 * Decodes strict UTF-8 and removes every byte order mark.
 * @throws AppError `notUtf8`
 */
export function decodeText(bytes: Uint8Array): string {
  let text: string;
  try {
    text = new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch (cause) {
    throw new AppError('notUtf8', {}, { cause });
  }
  if (text.includes('\0')) throw new AppError('notUtf8');
  return text.replace(/\ufeff/g, '');
}

/** Converts CRLF and CR to LF. */
export function normalizeLineEnds(text: string): string {
  return text.includes('\r') ? text.replace(/\r\n?/g, '\n') : text;
}

/** Returns `text` with only LF and CRLF line ends. It is copied only if it has a lone CR. */
export function convertLoneCarriageReturns(text: string): string {
  for (let index = text.indexOf('\r'); index >= 0; index = text.indexOf('\r', index + 2)) {
    if (text[index + 1] !== '\n') return normalizeLineEnds(text);
  }
  return text;
}

/** Returns the index of the first `terminator` from `offset`, or the length of `text`. */
export function findEnd(text: string, terminator: string, offset: number): number {
  const index = text.indexOf(terminator, offset);
  return index < 0 ? text.length : index;
}
