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
