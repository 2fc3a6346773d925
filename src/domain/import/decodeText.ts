import { AppError } from '../appError';

/**
 * Decodes strict UTF-8, removes every byte order mark and converts line ends to LF.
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
  return normalizeText(text);
}

export function normalizeText(text: string): string {
  return text.replace(/\ufeff/g, '').replace(/\r\n?/g, '\n');
}
